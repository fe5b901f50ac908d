import { useQuery } from '@tanstack/react-query';
import { openSettings } from 'expo-linking';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button, ButtonRow } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { useSnapshot } from '@/hooks/modem/useSnapshot';
import { useLine } from '@/hooks/session/useLine';
import { recallLan, rememberLan } from '@/services/line/lan-memory';
import { claimModem, probeAgain } from '@/services/line/lan-link';
import { requestLanPermission } from '@/services/platform/network';
import { useModeStore } from '@/stores/mode.store';
import { ModemLoginForm } from './ModemLoginForm';

const askPermission = async () => ((await requestLanPermission()) ? probeAgain() : openSettings());

/** Asks for whatever stands between the phone and a modem that may be right here. */
export function LanPrompt(): ReactNode {
  const { t } = useTranslation('shell');
  const { id, managed } = useLine();
  const { lan, backend } = useModeStore();
  const { facts } = useSnapshot();
  const [asking, setAsking] = useState(false);
  const declined = useQuery({
    queryKey: ['lan-declined', id],
    queryFn: async () => (await recallLan(id)).declined,
  });
  const decline = () => rememberLan(id, () => ({ declined: true })).then(() => declined.refetch());

  if (lan.status === 'no-permission') {
    const action = { label: t('lan.allow'), onPress: askPermission };
    return <Banner icon="wifi" message={t('lan.noPermission')} action={action} />;
  }
  // While the backend can reach the modem, a box that we cannot place is not worth a question.
  const onlyRoute = backend === 'down' || !managed || facts?.contact === 'silent';
  if (lan.status === 'unsure' && onlyRoute) {
    const action = { label: t('lan.claim'), onPress: () => void claimModem() };
    return <Banner icon="router" message={t('lan.unsure')} action={action} />;
  }
  if (lan.status !== 'no-login' || (declined.data !== false && !onlyRoute)) return null;

  const needsPassword = lan.cause === 'login-required' || lan.cause === 'login-refused';
  return (
    <Banner
      icon="key"
      message={needsPassword ? t('lan.login.ask') : t(`errors.modem.${lan.cause}`)}
    >
      <ButtonRow>
        {!onlyRoute && <Button compact variant="ghost" label={t('lan.notNow')} onPress={decline} />}
        <Button
          compact
          variant="secondary"
          label={t(needsPassword ? 'lan.login.enter' : 'lan.lookAgain')}
          onPress={needsPassword ? () => setAsking(true) : probeAgain}
        />
      </ButtonRow>
      <Sheet visible={asking} title={t('lan.login.title')} onClose={() => setAsking(false)}>
        <ModemLoginForm onDone={() => setAsking(false)} />
      </Sheet>
    </Banner>
  );
}
