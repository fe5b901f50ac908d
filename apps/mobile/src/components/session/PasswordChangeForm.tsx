import { zodResolver } from '@hookform/resolvers/zod';
import { passwordChangeSchema, type PasswordChange } from '@modem/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePasswordChange } from '@/hooks/session/usePasswords';
import { useErrorText } from '@/hooks/useErrorText';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { refusalReason } from '@/services/backend/failures';
import { toast } from '@/stores/toast.store';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Card } from '../Card';
import { Text } from '../Text';
import { AccountField, refused } from './AccountField';

const isWrong = (error: unknown): boolean => !!refusalReason(error, ['wrong-password']);

export function PasswordChangeForm(): ReactElement {
  const { t } = useTranslation('shell');
  const errorText = useErrorText();
  const { control, handleSubmit, setError, setFocus, formState } = useForm<PasswordChange>({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', password: '' },
  });
  const allowLeaving = useLeaveGuard(formState.isDirty);
  const { mutate, error, isPending } = usePasswordChange();
  const submit = handleSubmit((form) => {
    if (isPending) return;
    mutate(form, {
      onError: (failure) =>
        isWrong(failure) && setError('currentPassword', refused(t('password.wrong'))),
      onSuccess() {
        toast(t('password.done'), 'good');
        allowLeaving();
        router.dismissTo('/more/settings');
      },
    });
  });

  return (
    <Card>
      <Text>{t('password.about')}</Text>
      <AccountField
        control={control}
        name="currentPassword"
        kind="password"
        label={t('password.current')}
        onSubmitEditing={() => setFocus('password')}
      />
      <AccountField
        control={control}
        name="password"
        kind="newPassword"
        returnKeyType="go"
        onSubmitEditing={() => submit()}
      />
      {error && !isWrong(error) && <Banner tone="bad" message={errorText(error)} />}
      <Button label={t('password.submit')} busy={isPending} onPress={submit} />
    </Card>
  );
}
