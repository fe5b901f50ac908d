import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '@/components/Banner';
import { Button, ButtonRow } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { useRouteFacts } from '@/hooks/modem/useConnection';
import { useSnapshot } from '@/hooks/modem/useSnapshot';
import { useOpenLine } from '@/hooks/session/useLine';
import { ModemLoginForm } from './ModemLoginForm';

/** Asks for whatever stands between the phone and a modem that may be right here. */
export function LanPrompt(): ReactNode {
  const { t } = useTranslation('shell');
  const { record, lan: link } = useOpenLine();
  const { lan, backend } = useRouteFacts().mode;
  const { facts } = useSnapshot();
  const [asking, setAsking] = useState(false);
  const declined = useStore(link.memory, (memory) => memory?.declined);

  // While the backend can reach the modem, a box that we cannot place is not worth a question.
  const onlyRoute = backend === 'down' || !record.managed || facts.contact === 'silent';
  if (lan.status === 'unsure' && onlyRoute) {
    const action = { label: t('lan.claim'), onPress: () => void link.claim() };
    return <Banner icon="router" message={t('lan.unsure')} action={action} />;
  }
  if (lan.status !== 'no-login' || (declined !== false && !onlyRoute)) return null;

  const needsPassword = lan.cause === 'login-required' || lan.cause === 'login-refused';
  return (
    <Banner
      icon="key"
      message={needsPassword ? t('lan.login.ask') : t(`errors.modem.${lan.cause}`)}
    >
      <ButtonRow>
        {!onlyRoute && (
          <Button compact variant="ghost" label={t('lan.notNow')} onPress={link.decline} />
        )}
        <Button
          compact
          variant="secondary"
          label={t(needsPassword ? 'lan.login.enter' : 'lan.lookAgain')}
          onPress={needsPassword ? () => setAsking(true) : link.probe}
        />
      </ButtonRow>
      <Sheet visible={asking} title={t('lan.login.title')} onClose={() => setAsking(false)}>
        <ModemLoginForm onDone={() => setAsking(false)} />
      </Sheet>
    </Banner>
  );
}
