import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { PasswordChangeForm } from '@/components/session/PasswordChangeForm';
import { Text } from '@/components/Text';

export default function PasswordScreen(): ReactElement {
  const { t } = useTranslation('shell');
  return (
    <Screen title={t('password.title')}>
      <PasswordChangeForm />
      <Text variant="caption" muted center>
        {t('password.forgotten', { button: t('signIn.help') })}
      </Text>
    </Screen>
  );
}
