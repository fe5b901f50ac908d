import { zodResolver } from '@hookform/resolvers/zod';
import { signInSchema, type SignIn } from '@modem/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormField } from '@/components/FormField';
import { Segmented } from '@/components/Segmented';
import { useErrorText } from '@/hooks/useErrorText';
import { refusedAs } from '@/services/backend/failures';
import { signIn } from '@/services/account/session';
import { useSessionStore } from '@/stores/session.store';

export function SignInForm(): ReactNode {
  const { t } = useTranslation(['shell', 'common']);
  const errorText = useErrorText();
  const expired = useSessionStore((state) => state.account);
  const kind = expired && expired.kind !== 'residential' ? 'business' : 'residential';
  const { control, handleSubmit, setError, setFocus } = useForm<SignIn>({
    resolver: zodResolver(signInSchema),
    defaultValues: { kind, username: '', password: '' },
  });
  const isWrong = (error: unknown) => refusedAs(error, 'wrong-credentials', 'unauthenticated');
  const { mutate, error, isPending } = useMutation({
    mutationFn: signIn,
    gcTime: 0,
    onError: (failure) => isWrong(failure) && setError('password', { message: 'wrong' }),
  });
  const submit = handleSubmit((credentials) => mutate(credentials));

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
      <FormField
        control={control}
        name="username"
        label={t('signIn.username')}
        wordError={() => t('signIn.usernameMissing')}
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormField
        secret
        control={control}
        name="password"
        label={t('signIn.password')}
        wordError={(code) => t(code === 'wrong' ? 'signIn.wrong' : 'signIn.passwordMissing')}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => submit()}
      />
      <Button label={t('signIn.submit')} busy={isPending} onPress={submit} />
    </Card>
  );
}
