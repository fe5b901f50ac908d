import { securityStrength, type Network } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Shortcut, ShortcutGrid } from '@/components/Shortcut';
import { Lead } from '@/components/Lead';
import { Text } from '@/components/Text';
import { useConnection } from '@/hooks/modem/useConnection';
import { usePast } from '@/hooks/modem/usePast';
import { useOperationAbility } from '@/hooks/operations/useOperationAbility';
import type { WifiChangeControl } from '@/hooks/wifi/useWifiChange';
import { useWifiWords } from '@/hooks/wifi/useWifiWords';
import { liveValue } from '@/services/line/claims';

interface Props {
  change: WifiChangeControl;
  networks: Network[];
}

/** How the Wi-Fi stands, in a sentence, and the things most often done with it. */
export function WifiSummary({ change, networks }: Props): ReactElement {
  const { t } = useTranslation('wifi');
  const words = useWifiWords();
  const time = usePast();
  const offline = useConnection().mode === 'offline';
  const edit = useOperationAbility({ kind: 'wifi', changes: [{ band: '2.4', enabled: true }] });
  const optimise = useOperationAbility({ kind: 'optimise' });

  const bands = networks.filter(({ band }) => band !== 'guest');
  const off = bands.filter(({ enabled }) => enabled === false);
  const allOff = off.length === bands.length;
  const state = allOff ? 'off' : bands.some(({ enabled }) => enabled) ? 'on' : 'unknown';
  const unsafe = bands.filter(
    ({ enabled, security }) =>
      enabled && security && securityStrength(security) < securityStrength('WPA2'),
  );
  const crowded = liveValue(change.wifi.claims.verdict)?.nextStep === 'optimise-wifi';
  const named = (list: Network[]) => ({ bands: words.bands(list.map(({ band }) => band)) });
  const detail =
    state === 'on' && crowded
      ? t('summary.crowded')
      : state === 'on' && off.length > 0
        ? t('summary.someOff', named(off))
        : t(`summary.${state}.detail`, named(bands));

  return (
    <Card>
      <Lead
        title={t(`summary.${state}.${time ? 'past' : 'title'}`, { time })}
        detail={time ? undefined : detail}
      />
      {unsafe.length > 0 && <Banner tone="warn" message={t('summary.unsafe', named(unsafe))} />}
      <ShortcutGrid>
        <Shortcut
          across={4}
          icon="qr-code-2"
          label={t('actions.qr')}
          href="/modem/qr"
          disabled={allOff}
        />
        <Shortcut
          across={4}
          icon="key"
          label={t('actions.edit')}
          href="/modem/wifi-edit"
          disabled={!edit.allowed}
        />
        <Shortcut
          across={4}
          icon="auto-awesome"
          label={t('actions.optimise')}
          disabled={!optimise.allowed || allOff}
          onPress={() => change.propose({ kind: 'optimise' })}
        />
        <Shortcut
          across={4}
          icon="settings-backup-restore"
          label={t('actions.backups')}
          href="/modem/backups"
        />
      </ShortcutGrid>
      {!offline && !change.running && !!(edit.reason ?? optimise.reason) && (
        <Text variant="caption" muted>
          {edit.reason ?? t('summary.noOptimise')}
        </Text>
      )}
    </Card>
  );
}
