import { ModemError } from '@modem/core';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { useOpenLine } from '@/hooks/session/useLine';
import { useErrorText } from '@/hooks/useErrorText';

/** Asks for the password on the modem's label, and tries it once. */
export function ModemLoginForm({ onDone }: { onDone(): void }): ReactNode {
  const { t } = useTranslation('shell');
  const errorText = useErrorText();
  const link = useOpenLine().lan;
  const [username, setUsername] = useState('');
  const [password, setPassword] = useState('');
  const login = useMutation({
    mutationFn: async () => {
      const lan = await link.claim({ username: username.trim() || null, password });
      if (lan.status === 'no-login') throw new ModemError(lan.cause, 'login', lan.retryAfterS);
      if (lan.status !== 'local') throw new ModemError('unreachable', 'login');
    },
    onSuccess: onDone,
  });

  return (
    <>
      <Text muted>{t('lan.login.where')}</Text>
      <TextField
        secret
        label={t('lan.login.password')}
        value={password}
        onChangeText={setPassword}
        maxLength={128}
        error={login.error ? errorText(login.error) : undefined}
      />
      <TextField
        label={t('lan.login.username')}
        hint={t('lan.login.usernameHint')}
        value={username}
        onChangeText={setUsername}
        maxLength={128}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button
        label={t('lan.login.submit')}
        disabled={!password}
        busy={login.isPending}
        onPress={() => login.mutate()}
      />
    </>
  );
}
