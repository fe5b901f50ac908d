import { isLineOffline, type Verdict } from '@modem/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Stat, StatGrid } from '@/components/Stat';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { latestTraffic } from '@/hooks/line/useLineTraffic';
import { useSnapshot } from '@/hooks/modem/useSnapshot';
import { useModemBusy } from '@/hooks/operations/useModemBusy';
import { useFormat } from '@/hooks/useFormat';
import { liveValue } from '@/services/line/claims';
import { space } from '@/theme';
import { ModeBadge } from './ModeBadge';

const STATES = {
  online: { tone: 'good', icon: 'check-circle' },
  noInternet: { tone: 'bad', icon: 'error' },
  offline: { tone: 'bad', icon: 'power-off' },
  restarting: { tone: 'warn', icon: 'restart-alt' },
  updating: { tone: 'warn', icon: 'system-update-alt' },
} as const;

/** What the verdict knows of a modem whose line cannot be read. */
const UNREAD: Partial<Record<Verdict['code'], keyof typeof STATES>> = {
  'modem-silent': 'offline',
  'modem-cut-off': 'offline',
  'no-internet': 'noInternet',
  restarting: 'restarting',
};

export function ModemCard(): ReactNode {
  const { t } = useTranslation(['shell', 'common']);
  const format = useFormat();
  const busy = useModemBusy();
  const { snapshot, present, facts, claims } = useSnapshot();
  const modem = snapshot?.modem;

  const reported = present.line && (isLineOffline(present.line) ? 'noInternet' : 'online');
  const verdict = liveValue(claims.verdict);
  const state = busy ?? (verdict && UNREAD[verdict.code]) ?? reported;
  const latest = latestTraffic(present, present.line && facts.load);
  const rates = latest.now;
  const when = rates && !latest.live ? 'lately' : 'now';

  return (
    <Card>
      <Touchable role="link" style={styles.identity} onPress={() => router.push('/modem/details')}>
        <IconTile icon="router" size={48} />
        <View style={styles.names}>
          <Text variant="heading" role="heading" aria-level={2}>
            {modem?.model ?? t('home.unknownModel')}
          </Text>
          <Text variant="caption" muted>
            {t('home.firmware', { version: modem?.firmware ?? t('common:unknown') })}
          </Text>
        </View>
        <Icon name="chevron-right" />
      </Touchable>
      <View style={styles.badges}>
        {state && <Badge label={t(`home.state.${state}`)} {...STATES[state]} />}
        <ModeBadge />
      </View>
      {!busy && (
        <StatGrid>
          <Stat
            icon="arrow-downward"
            label={t(`home.down.${when}`)}
            value={format.rate(rates?.downKbps)}
          />
          <Stat
            icon="arrow-upward"
            label={t(`home.up.${when}`)}
            value={format.rate(rates?.upKbps)}
          />
        </StatGrid>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
  names: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
