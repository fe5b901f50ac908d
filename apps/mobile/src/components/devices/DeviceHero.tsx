import type { DeviceAdvice, DeviceEntry, Finding } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/Card';
import { ScoreRing } from '@/components/charts/ScoreRing';
import { GRADE_TONES } from '@/components/GradeBadge';
import { Text } from '@/components/Text';
import { useDeviceWords } from '@/hooks/devices/useDeviceWords';
import { usePast } from '@/hooks/modem/usePast';
import { space } from '@/theme';
import { AdviceRow } from './AdviceRow';
import { CommonCauseRow } from './CommonCauseRow';
import { DeviceBadges } from './DeviceBadges';
import { DeviceIcon } from './DeviceIcon';

interface DeviceHeroProps {
  entry: DeviceEntry;
  isThisPhone: boolean;
  advice: DeviceAdvice[];
  cause: Finding | null;
}

type Status = 'blocked' | 'away' | 'cable' | 'unknown' | 'good' | 'fair' | 'poor';

function statusOf({ blocked, online, reading, quality }: DeviceEntry): Status {
  if (blocked) return 'blocked';
  if (!online) return 'away';
  return reading?.link === 'cable' ? 'cable' : (quality?.grade ?? 'unknown');
}

export function DeviceHero({ entry, isThisPhone, advice, cause }: DeviceHeroProps): ReactElement {
  const { t } = useTranslation('devices');
  const words = useDeviceWords();
  const { quality } = entry;
  const { fontScale } = useWindowDimensions();
  const time = usePast();
  const status = statusOf(entry);
  const heldBack = status === 'good' && advice.some(({ code }) => code === 'weak-backhaul');
  const meaning = heldBack ? 'goodToRepeater' : status;
  return (
    <Card>
      <View style={styles.hero}>
        {quality && !entry.blocked ? (
          <ScoreRing
            label={t('quality.title')}
            score={quality.score}
            tone={GRADE_TONES[quality.grade]}
            size={80}
          />
        ) : (
          <DeviceIcon
            type={entry.type}
            tone={entry.online && !entry.blocked ? 'accent' : 'neutral'}
            size={64}
          />
        )}
        <View style={[styles.words, { flexBasis: 150 * fontScale }]}>
          <Text variant="lead">
            {time
              ? t('statusThen', { time, status: t(`status.${status}`) })
              : t(`status.${status}`)}
          </Text>
          {!time && (
            <Text muted>
              {meaning === 'away' ? words.lastSeen(entry) : t(`meaning.${meaning}`)}
            </Text>
          )}
          <View style={styles.badges}>
            <DeviceBadges entry={entry} isThisPhone={isThisPhone} />
          </View>
        </View>
      </View>
      {cause && <CommonCauseRow cause={cause} entry={entry} />}
      {!time && advice.map((each) => <AdviceRow key={each.code} advice={each} room={entry.room} />)}
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
  words: { flexGrow: 1, flexShrink: 1, gap: space.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
