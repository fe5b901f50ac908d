import { cellLegs, gradeSignalLevel, isLinkLost, signalBars, signalLevelOf } from '@modem/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSnapshot } from '@/hooks/modem/useSnapshot';
import { space, TARGET } from '@/theme';
import { GRADE_TONES } from '../GradeBadge';
import { SignalBars } from '../SignalBars';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** A mobile modem's signal right now. It leads to the mobile settings. */
export function CellBars(): ReactElement | null {
  const { t } = useTranslation(['modem-settings', 'common']);
  const { line } = useSnapshot().present;
  const level = signalLevelOf(line);
  if (!line || !level || isLinkLost(line)) return null;
  const grade = gradeSignalLevel(level);
  const word = t(grade === 'unknown' ? 'common:unknown' : `common:grade.${grade}`);
  return (
    <Touchable role="link" style={styles.bars} onPress={() => router.push('/modem/mobile')}>
      <SignalBars
        level={signalBars(level)}
        tone={GRADE_TONES[grade]}
        label={t('mobile.bars', { grade: word })}
      />
      <Text variant="label">{cellLegs(line)[0]?.generation}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bars: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: TARGET,
    minWidth: TARGET,
  },
});
