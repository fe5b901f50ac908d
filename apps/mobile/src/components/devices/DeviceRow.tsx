import { gradeDeviceSignal, signalScore, type DeviceEntry } from '@modem/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { useCardSurface } from '@/components/Card';
import { GRADE_TONES } from '@/components/GradeBadge';
import { SignalBars } from '@/components/SignalBars';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useDeviceWords } from '@/hooks/devices/useDeviceWords';
import { space } from '@/theme';
import { DeviceBadges } from './DeviceBadges';
import { DeviceIcon } from './DeviceIcon';
import { openDevice } from './open-device';

interface DeviceRowProps {
  entry: DeviceEntry;
  isThisPhone: boolean;
}

export const DeviceRow = memo(function DeviceRow({
  entry,
  isThisPhone,
}: DeviceRowProps): ReactElement {
  const { t } = useTranslation(['devices', 'common']);
  const words = useDeviceWords();
  const reading = entry.online ? entry.reading : null;
  const strength = reading && signalScore(reading);
  const grade = reading ? gradeDeviceSignal(reading) : 'unknown';
  const facts = reading ? [words.signal(reading), words.link(reading)] : [words.lastSeen(entry)];
  const [today, rate] = [words.traffic(entry, 'today'), words.traffic(entry, 'now')];

  return (
    <Touchable
      testID="device-row"
      onPress={() => openDevice(entry.mac)}
      style={[useCardSurface(), styles.row]}
    >
      <DeviceIcon type={entry.type} tone={entry.online ? 'accent' : 'neutral'} />
      <View style={styles.body}>
        <View style={styles.line}>
          <Text style={styles.name} muted={!entry.online}>
            {words.name(entry)}
          </Text>
          {entry.quality?.grade === 'poor' && <Badge label={t('badge.weak')} tone="bad" />}
          <DeviceBadges entry={entry} isThisPhone={isThisPhone} />
        </View>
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
            {[...facts, entry.room?.name].filter(Boolean).join(' · ') || t('online')}
          </Text>
        </View>
        {today !== null && (
          <View style={[styles.line, styles.traffic]}>
            <Text variant="caption" style={styles.figure}>
              {t('usedToday', { amount: today })}
            </Text>
            {rate !== null && (
              <Text variant="caption" muted style={styles.figure}>
                {t('usingNow', { amount: rate })}
              </Text>
            )}
          </View>
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    padding: space.gap,
    marginBottom: space.sm,
  },
  body: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  name: { flexShrink: 1, fontSize: 17, lineHeight: 24, fontWeight: '600' },
  facts: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  traffic: { justifyContent: 'space-between' },
  shrink: { flexShrink: 1 },
  figure: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
