import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { CodeRequestForm } from '@/components/session/CodeRequestForm';
import { RecoveryForm } from '@/components/session/RecoveryForm';
import { SkeletonCard } from '@/components/Skeleton';
import { CallOperator } from '@/components/support/CallOperator';
import { Text } from '@/components/Text';
import { useRecoveryOffer } from '@/hooks/session/usePasswords';
import { useErrorText } from '@/hooks/useErrorText';

export default function RecoverScreen(): ReactElement {
  const { t } = useTranslation(['shell', 'common']);
  const errorText = useErrorText();
  const { username = '', step } = useLocalSearchParams<{ username?: string; step?: string }>();
  const { data: offer, error, isPending, refetch } = useRecoveryOffer();
  const retry = { label: t('common:retry'), onPress: () => void refetch() };

  return (
    <Screen tabBar={false} title={t('recover.title')}>
      {isPending && <SkeletonCard rows={3} />}
      {error && !offer && <Banner tone="bad" message={errorText(error)} action={retry} />}
      {offer?.bySms &&
        (username && step === 'code' ? (
          <RecoveryForm username={username} onNoCode={() => router.setParams({ step: 'ask' })} />
        ) : (
          <CodeRequestForm
            username={username}
            onCode={(name) => router.setParams({ username: name, step: 'code' })}
          />
        ))}
      <Card>
        <Text>{t(offer?.bySms ? 'recover.orCall' : 'recover.call')}</Text>
        <CallOperator />
      </Card>
    </Screen>
  );
}
