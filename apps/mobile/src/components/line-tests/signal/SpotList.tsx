import { gradeSignalLevel, type SignalSpot } from '@modem/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTestWords } from '@/hooks/line-tests/useTestWords';
import { GRADE_TONES } from '@/components/GradeBadge';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';

interface SpotListProps {
  /** The best first. */
  spots: SignalSpot[];
  onForget?(name: string): void;
}

export function SpotList({ spots, onForget }: SpotListProps): ReactNode {
  const { t } = useTranslation(['line-tests', 'common']);
  const words = useTestWords();
  if (spots.length === 0) return null;
  const oneBand = new Set(spots.map(({ band }) => band)).size === 1;
  return (
    <View>
      {spots.map((spot, index) => {
        const grade = gradeSignalLevel(spot);
        const rating = grade === 'unknown' ? t('common:unknown') : t(`common:grade.${grade}`);
        return (
          <Row
            key={spot.name}
            testID="spot"
            icon={index === 0 && spots.length > 1 ? 'emoji-events' : 'place'}
            tone={GRADE_TONES[grade]}
            title={spot.name}
            subtitle={`${rating} · ${words.level(oneBand ? { ...spot, band: null } : spot)}`}
            trailing={
              onForget && (
                <IconButton
                  icon="close"
                  label={t('signal.spots.forget', { name: spot.name })}
                  onPress={() => onForget(spot.name)}
                />
              )
            }
          />
        );
      })}
    </View>
  );
}
