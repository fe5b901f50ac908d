import { zodResolver } from '@hookform/resolvers/zod';
import { recoverySchema, type Recovery } from '@modem/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRecovery } from '@/hooks/session/usePasswords';
import { useErrorText } from '@/hooks/useErrorText';
import { refusalReason } from '@/services/backend/failures';
import { toast } from '@/stores/toast.store';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Card } from '../Card';
import { Text } from '../Text';
import { AccountField, refused } from './AccountField';

const isWrong = (error: unknown): boolean => !!refusalReason(error, ['wrong-code']);

interface Props {
  username: string;
  onNoCode(): void;
}

export function RecoveryForm({ username, onNoCode }: Props): ReactElement {
  const { t } = useTranslation('shell');
  const errorText = useErrorText();
  const { control, handleSubmit, setError, setFocus } = useForm<Recovery>({
    resolver: zodResolver(recoverySchema),
    defaultValues: { username, code: '', password: '' },
  });
  const { mutate, error, isPending } = useRecovery();
  const submit = handleSubmit((form) => {
    if (isPending) return;
    mutate(form, {
      onError: (failure) => isWrong(failure) && setError('code', refused(t('recover.wrongCode'))),
      onSuccess() {
        toast(t('recover.done'), 'good');
        router.dismissTo('/sign-in');
      },
    });
  });

  return (
    <Card>
      <Text>{t('recover.sent', { username })}</Text>
      <AccountField
        control={control}
        name="code"
        kind="code"
        onSubmitEditing={() => setFocus('password')}
      />
      <AccountField
        control={control}
        name="password"
        kind="newPassword"
        returnKeyType="go"
        onSubmitEditing={() => submit()}
      />
      <Text variant="caption" muted>
        {t('recover.effect')}
      </Text>
      {error && !isWrong(error) && <Banner tone="bad" message={errorText(error)} />}
      <Button label={t('recover.submit')} busy={isPending} onPress={submit} />
      <Button compact variant="ghost" label={t('recover.again')} onPress={onNoCode} />
    </Card>
  );
}
