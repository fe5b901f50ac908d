import { isLineOffline, readingTimeMs, type LineFacts, type Snapshot } from '@modem/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Stat, StatGrid } from '@/components/Stat';
import { Text } from '@/components/Text';
import { latestTraffic } from '@/hooks/line/useLineTraffic';
import { useConnection } from '@/hooks/modem/useConnection';
import { useFormat } from '@/hooks/useFormat';
import { space } from '@/theme';
import { ModeBadge } from './ModeBadge';

const STATES = {
  online: { tone: 'good', icon: 'check-circle' },
  noInternet: { tone: 'bad', icon: 'error' },
  offline: { tone: 'bad', icon: 'power-off' },
  restarting: { tone: 'warn', icon: 'restart-alt' },
  updating: { tone: 'warn', icon: 'system-update-alt' },
  unknown: { tone: 'neutral', icon: 'help-outline' },
} as const;

interface Props {
  snapshot: Snapshot;
  facts: LineFacts | null;
  busy: 'restarting' | 'updating' | null;
}

export function ModemCard({ snapshot, facts, busy }: Props): ReactNode {
  const { t } = useTranslation(['shell', 'common']);
  const format = useFormat();
  const { mode } = useConnection();
  const { modem, line, parts, verdict } = snapshot;

  const silent =
    verdict.code === 'modem-cut-off' || (mode === 'remote' && facts?.contact === 'silent');
  const answering = !silent && (mode === 'local' || mode === 'remote');
  const current = answering && verdict.code !== 'no-recent-reading';
  const down = line && isLineOffline(line);
  const reported = down ? 'noInternet' : line ? 'online' : 'unknown';
  const unheard = verdict.code === 'restarting' ? 'restarting' : 'offline';
  const state = busy ?? (current ? reported : silent ? unheard : 'unknown');
  const live =
    mode === 'local' && parts.traffic?.source === 'local' && parts.line?.source === 'local';
  const readAt = readingTimeMs(snapshot);
  const latest = latestTraffic(snapshot, facts?.load ?? null);
  const rates = current ? latest.now : null;
  const when = rates && !latest.live ? 'lately' : 'now';

  return (
    <Card>
      <View style={styles.identity}>
        <IconTile icon="router" size={48} />
        <View style={styles.names}>
          <Text variant="heading" role="heading" aria-level={2}>
            {modem?.model ?? t('home.unknownModel')}
          </Text>
          <Text variant="caption" muted>
            {t('home.firmware', { version: modem?.firmware ?? t('common:unknown') })}
          </Text>
        </View>
      </View>
      <View style={styles.badges}>
        {(state !== 'unknown' || current) && (
          <Badge label={t(`home.state.${state}`)} {...STATES[state]} />
        )}
        <ModeBadge />
        <Text variant="caption" muted style={styles.age} testID={live ? 'live' : undefined}>
          {live ? t('home.live') : readAt && t('home.readAt', { time: format.ago(readAt) })}
        </Text>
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
  age: { marginLeft: 'auto' },
});
