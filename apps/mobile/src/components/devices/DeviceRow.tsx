import { gradeDeviceSignal, signalScore, type UsageWindow } from '@modem/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { useCardSurface } from '@/components/Card';
import { CheckMark } from '@/components/CheckRow';
import { GRADE_TONES } from '@/components/GradeBadge';
import { SignalBars } from '@/components/SignalBars';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useDeviceWords } from '@/hooks/devices/useDeviceWords';
import { radius, space, useTheme, type Tone } from '@/theme';
import { DeviceBadges, type DeviceBadgesProps } from './DeviceBadges';
import { DeviceIcon } from './DeviceIcon';
import { openDevice } from './open-device';

interface DeviceRowProps extends DeviceBadgesProps {
  owner: string | undefined;
  /** How its pause or block stands, where it has a rule. */
  rule: string | undefined;
  ruleTone: Tone | undefined;
  window: UsageWindow;
  /** Its traffic as a percentage of the heaviest user's. */
  share: number;
  /** Undefined unless devices are being selected. */
  selected: boolean | undefined;
  onToggle(mac: string): void;
}

export const DeviceRow = memo(function DeviceRow({
  owner,
  rule,
  ruleTone,
  window,
  share,
  selected,
  onToggle,
  ...badges
}: DeviceRowProps): ReactElement {
  const { t } = useTranslation(['devices', 'common']);
  const { colors } = useTheme();
  const words = useDeviceWords();
  const { entry } = badges;
  const reading = entry.online ? entry.reading : null;
  const strength = reading && signalScore(reading);
  const grade = reading ? gradeDeviceSignal(reading) : 'unknown';
  const facts = reading ? [words.signal(reading), words.link(reading)] : [words.lastSeen(entry)];
  const amount = words.traffic(entry, window);
  const selecting = selected !== undefined;

  return (
    <Touchable
      testID="device-row"
      {...(selecting && { role: 'checkbox', 'aria-checked': selected })}
      onPress={() => (selecting ? onToggle : openDevice)(entry.mac)}
      onLongPress={() => onToggle(entry.mac)}
      style={[useCardSurface(), styles.row]}
    >
      <DeviceIcon type={entry.type} tone={entry.online ? 'accent' : 'neutral'} />
      <View style={styles.body}>
        <View style={styles.line}>
          <Text style={styles.name} muted={!entry.online}>
            {words.name(entry)}
          </Text>
          {amount !== null && (
            <Text variant="label" style={styles.figure}>
              {amount}
            </Text>
          )}
        </View>
        <View style={styles.line}>
          <View style={styles.facts}>
            {strength !== null && grade !== 'unknown' && (
              <SignalBars
                size={13}
                level={grade === 'good' ? 4 : grade === 'poor' ? 1 : strength >= 65 ? 3 : 2}
                tone={GRADE_TONES[grade]}
                label={`${t('signal')}: ${t(`common:grade.${grade}`)}`}
              />
            )}
            <Text variant="caption" muted style={styles.shrink}>
              {[...facts, owner, entry.room?.name].filter(Boolean).join(' · ') || t('online')}
            </Text>
          </View>
          {entry.quality?.grade === 'poor' && <Badge label={t('badge.weak')} tone="bad" />}
          <DeviceBadges {...badges} />
          {rule ? (
            <Badge label={rule} tone={ruleTone} />
          ) : entry.blocked ? (
            <Badge label={t('badge.blocked')} tone="bad" />
          ) : (
            entry.partlyBlocked && <Badge label={t('badge.partlyBlocked')} tone="warn" />
          )}
        </View>
        <View style={[styles.bar, { width: `${share}%`, backgroundColor: colors.accent.fill }]} />
      </View>
      {selecting && <CheckMark checked={selected} />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingHorizontal: space.gap,
    paddingVertical: space.sm,
    marginBottom: space.sm,
  },
  body: { flex: 1, gap: 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: 2,
  },
  name: { flexGrow: 1, flexShrink: 1, fontSize: 17, lineHeight: 24, fontWeight: '600' },
  facts: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrink: { flexShrink: 1 },
  figure: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  bar: { height: 3, marginTop: 2, borderRadius: radius.pill },
});
