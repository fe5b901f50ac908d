import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequestSchema } from '@modem/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCodeRequest } from '@/hooks/session/usePasswords';
import { useErrorText } from '@/hooks/useErrorText';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Card } from '../Card';
import { Text } from '../Text';
import { AccountField } from './AccountField';

const formSchema = codeRequestSchema.pick({ username: true });

interface Props {
  username: string;
  /** A code for this username is on its way, or the customer has one. */
  onCode(username: string): void;
}

export function CodeRequestForm({ username, onCode }: Props): ReactElement {
  const { t } = useTranslation('shell');
  const errorText = useErrorText();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { username },
  });
  const { mutate, error, isPending } = useCodeRequest();
  const send = handleSubmit((form) => {
    if (!isPending) mutate(form.username, { onSuccess: () => onCode(form.username) });
  });

  return (
    <Card>
      <Text>{t('recover.bySms')}</Text>
      <AccountField
        control={control}
        name="username"
        kind="username"
        returnKeyType="send"
        onSubmitEditing={() => send()}
      />
      {error && <Banner tone="bad" message={errorText(error)} />}
      <Button label={t('recover.send')} busy={isPending} onPress={send} />
      <Button
        compact
        variant="ghost"
        label={t('recover.haveCode')}
        onPress={handleSubmit((form) => onCode(form.username))}
      />
    </Card>
  );
}
