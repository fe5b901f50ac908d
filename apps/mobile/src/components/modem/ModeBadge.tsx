import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useConnection } from '@/hooks/modem/useConnection';
import { useOpenLine } from '@/hooks/session/useLine';
import { TARGET } from '@/theme';
import { ModemLoginForm } from './ModemLoginForm';

const LOOKS = {
  connecting: { tone: 'neutral', icon: 'sync' },
  local: { tone: 'accent', icon: 'wifi' },
  remote: { tone: 'accent', icon: 'cloud' },
  offline: { tone: 'warn', icon: 'cloud-off' },
} as const;

const target = { minHeight: TARGET, marginVertical: -10, justifyContent: 'center' } as const;

/** The connection mode. A tap explains it, and offers what would make it Local. */
export function ModeBadge(): ReactNode {
  const { t } = useTranslation('shell');
  const [open, setOpen] = useState(false);
  const link = useOpenLine().lan;
  const { mode, lan } = useConnection();
  const { status } = lan;
  const unrecognised = status === 'stranger' || status === 'unsure';

  return (
    <>
      <Touchable testID="mode" style={target} onPress={() => setOpen(true)}>
        <Badge label={t(`mode.${mode}.name`)} {...LOOKS[mode]} />
      </Touchable>
      <Sheet visible={open} title={t(`mode.${mode}.title`)} onClose={() => setOpen(false)}>
        <Text>{t(`mode.${mode}.explanation`)}</Text>
        {unrecognised && <Text>{t(`lan.${status}`)}</Text>}
        {unrecognised && (
          <Button variant="secondary" label={t('lan.claim')} onPress={() => void link.claim()} />
        )}
        {status === 'no-login' && <ModemLoginForm onDone={() => setOpen(false)} />}
        {status === 'away' && (
          <Button
            variant="secondary"
            label={t('lan.lookAgain')}
            onPress={() => void link.probe()}
          />
        )}
      </Sheet>
    </>
  );
}
