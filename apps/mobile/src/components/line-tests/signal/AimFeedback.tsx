import { compareSignal, signalGainDb, signalTrend, type SignalLevel } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SignalTest } from '@/hooks/line-tests/useSignalTest';
import { useTestWords } from '@/hooks/line-tests/useTestWords';
import { useFormat } from '@/hooks/useFormat';
import { radius, space, useTheme } from '@/theme';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';

const LOOKS = {
  better: { tone: 'good', icon: 'trending-up' },
  worse: { tone: 'bad', icon: 'trending-down' },
  same: { tone: 'neutral', icon: 'trending-flat' },
} as const;

/** Large enough to read at arm's length, with a hand on the antenna. */
export function AimFeedback({
  test,
  level,
}: {
  test: SignalTest;
  level: SignalLevel;
}): ReactElement {
  const { t } = useTranslation('line-tests');
  const { colors } = useTheme();
  const format = useFormat();
  const words = useTestWords();
  const { levels, best } = test.survey;
  const trend = signalTrend(levels) ?? 'same';
  const { tone, icon } = LOOKS[trend];
  const gap = best && compareSignal(level, best) === 'worse' && signalGainDb(best, level);

  return (
    <>
      <View aria-live="polite" style={[styles.trend, { backgroundColor: colors[tone].tint }]}>
        <Icon name={icon} tone={tone} size={40} />
        <View style={styles.words}>
          <Text variant="title" tone={tone} maxFontSizeMultiplier={1.3}>
            {t(`signal.trend.${trend}`)}
          </Text>
          {best && (
            <Text variant="caption">
              {gap ? t('signal.belowBest', { gap: format.unit(gap, 'dB', 0) }) : t('signal.atBest')}
            </Text>
          )}
        </View>
      </View>
      {best && (
        <Row
          testID="best-signal"
          icon="emoji-events"
          title={t('signal.best')}
          subtitle={words.level(best)}
          trailing={
            <IconButton
              icon="restart-alt"
              label={t('signal.forgetBest')}
              onPress={() => test.send({ type: 'forget-best' })}
            />
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  trend: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.gap,
    borderRadius: radius.md,
  },
  words: { flex: 1 },
});
