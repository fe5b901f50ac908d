import type { Operation, OperationKind, OperationState } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { useRowFrame } from '@/components/Group';
import { TONE_ICONS, type IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { useOperationWords } from '@/hooks/operations/useOperationWords';
import { useFormat } from '@/hooks/useFormat';
import { space, type Tone } from '@/theme';
import { CancelQueued } from './CancelQueued';

const ICONS: Record<OperationKind, IconName> = {
  wifi: 'wifi',
  restore: 'settings-backup-restore',
  optimise: 'auto-fix-high',
  settings: 'tune',
  reconnect: 'sync',
  radio: 'cell-tower',
  restart: 'restart-alt',
  firmware: 'system-update-alt',
  block: 'block',
};
const TONES: Record<OperationState, Tone> = {
  running: 'accent',
  done: 'good',
  failed: 'bad',
  unknown: 'warn',
};

export function ActivityEntry({ operation }: { operation: Operation }): ReactElement {
  const { t } = useTranslation('operations');
  const words = useOperationWords();
  const format = useFormat();
  const { request, state, origin, route, startedAt } = operation;
  const from = t(`activity.from.${origin === 'customer' ? route : origin}`);
  const queued = state === 'running' && operation.stage === 'queued';
  const cancelled = state === 'failed' && operation.problem === 'cancelled';
  const tone = cancelled ? 'neutral' : TONES[state];

  return (
    <View style={[styles.entry, useRowFrame()]} testID="activity-entry">
      <IconTile icon={ICONS[request.kind]} />
      <View style={styles.words}>
        <View style={styles.heading}>
          <Text variant="label" style={styles.title}>
            {words.title(operation)}
          </Text>
          <Badge
            label={t(cancelled ? 'byReport.cancelled' : `activity.state.${state}`)}
            tone={tone}
            icon={TONE_ICONS[tone]}
          />
        </View>
        {words.details(operation).map((line) => (
          <Text key={line}>{line}</Text>
        ))}
        {(queued || operation.problem) && <Text muted>{words.outcome(operation).message}</Text>}
        {queued && <CancelQueued operation={operation} />}
        <Text variant="caption" muted>
          {format.time(startedAt)} · {from}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.gap,
    paddingVertical: space.gap,
  },
  words: { flex: 1, gap: 2 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
  },
  title: { flexShrink: 1 },
});
