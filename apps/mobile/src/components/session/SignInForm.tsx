import { zodResolver } from '@hookform/resolvers/zod';
import { signInSchema, type SignIn } from '@modem/core';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Segmented } from '@/components/Segmented';
import { useErrorText } from '@/hooks/useErrorText';
import { refusedAs } from '@/services/backend/failures';
import { signIn } from '@/services/account/session';
import { useSessionStore } from '@/stores/session.store';
import { AccountField, refused } from './AccountField';

export function SignInForm(): ReactNode {
  const { t } = useTranslation(['shell', 'common']);
  const errorText = useErrorText();
  const expired = useSessionStore((state) => state.account);
  const kind = expired && expired.kind !== 'residential' ? 'business' : 'residential';
  const { control, handleSubmit, setError, setFocus, getValues } = useForm<SignIn>({
    resolver: zodResolver(signInSchema),
    defaultValues: { kind, username: '', password: '' },
  });
  const isWrong = (error: unknown) => refusedAs(error, 'wrong-credentials', 'unauthenticated');
  const { mutate, error, isPending } = useMutation({
    mutationFn: signIn,
    gcTime: 0,
    onError: (failure) => isWrong(failure) && setError('password', refused(t('signIn.wrong'))),
  });
  const submit = handleSubmit((credentials) => mutate(credentials));
  const recover = (): void =>
    router.navigate({ pathname: '/sign-in/recover', params: { username: getValues('username') } });

  return (
    <Card>
      {expired && !error && <Banner message={t('signIn.expired')} />}
      {error && !isWrong(error) && (
        <Banner
          tone="bad"
          message={errorText(error)}
          action={{ label: t('common:retry'), onPress: submit }}
        />
      )}
      <Controller
        control={control}
        name="kind"
        render={({ field }) => (
          <Segmented<SignIn['kind']>
            label={t('signIn.kind')}
            value={field.value}
            onChange={field.onChange}
            options={[
              { value: 'residential', label: t('signIn.residential') },
              { value: 'business', label: t('signIn.business') },
            ]}
          />
        )}
      />
      <AccountField
        control={control}
        name="username"
        kind="username"
        onSubmitEditing={() => setFocus('password')}
      />
      <AccountField
        control={control}
        name="password"
        kind="password"
        returnKeyType="go"
        onSubmitEditing={() => submit()}
      />
      <Button label={t('signIn.submit')} busy={isPending} onPress={submit} />
      <Button compact variant="ghost" label={t('signIn.help')} onPress={recover} />
    </Card>
  );
}
