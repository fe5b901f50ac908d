import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { PartState } from '@/components/connection/PartState';
import { VoiceLine } from '@/components/voice/VoiceLine';
import { Screen } from '@/components/Screen';
import { useSnapshot } from '@/hooks/modem/useSnapshot';
import { useLine } from '@/hooks/session/useLine';

export default function VoiceScreen(): ReactElement {
  const { t } = useTranslation('voice');
  const { hasVoip } = useLine();
  const state = useSnapshot({ voice: 'current' });
  const none = (
    <EmptyState
      icon="phone-disabled"
      title={t('none')}
      message={t(hasVoip ? 'notSetUp' : 'notInPlan')}
    />
  );
  return (
    <Screen title={t('title')} onRefresh={state.refresh}>
      {hasVoip || state.snapshot?.voice?.length ? (
        <PartState state={state} part="voice">
          {(accounts) =>
            accounts.length === 0
              ? none
              : accounts.map((account, index) => <VoiceLine key={index} account={account} />)
          }
        </PartState>
      ) : (
        none
      )}
    </Screen>
  );
}
