import { gradeRsrp, presentSignal, type SignalSetup } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SignalTest } from '@/hooks/line-tests/useSignalTest';
import { useTheme } from '@/theme';
import { Card } from '@/components/Card';
import { Gauge } from '@/components/charts/Gauge';
import { GRADE_TONES } from '@/components/GradeBadge';
import { Text } from '@/components/Text';
import { Conclusion } from '../Conclusion';
import { AimFeedback } from './AimFeedback';
import { SignalAdvice } from './SignalAdvice';
import { SignalFigures } from './SignalFigures';

const RSRP_STOPS = [-125, -115, -105, -95, -85, -75, -65];

const PAUSES = {
  waiting: { tone: 'accent', icon: 'cell-tower' },
  silent: { tone: 'neutral', icon: 'power' },
  unreachable: { tone: 'neutral', icon: 'wifi-off' },
  'no-signal': { tone: 'bad', icon: 'signal-cellular-off' },
} as const;

export function LiveSignalCard({
  test,
  setup,
}: {
  test: SignalTest;
  setup: SignalSetup;
}): ReactElement {
  const { t } = useTranslation('line-tests');
  const { colors } = useTheme();
  const { level, survey, feed } = test;
  const pause = feed === 'none' || survey.state === 'live' ? 'unreachable' : survey.state;
  const present = level && presentSignal(survey.levels);

  return (
    <Card testID="live-signal">
      {present ? (
        <SignalAdvice level={present} setup={setup} />
      ) : (
        <Conclusion
          {...PAUSES[pause]}
          headline={t(`signal.pause.${pause}.title`)}
          detail={t(`signal.pause.${pause}.message`)}
        />
      )}
      <Gauge
        label="RSRP"
        unit="dBm"
        size={220}
        stops={RSRP_STOPS}
        value={level && level.rsrp}
        color={colors[GRADE_TONES[gradeRsrp(level && level.rsrp)]].fill}
      />
      {setup === 'antenna' && level && <AimFeedback test={test} level={level} />}
      {level && <SignalFigures {...level} />}
      {feed !== 'none' && (
        <Text variant="caption" muted center>
          {t(`signal.feed.${feed}`)}
        </Text>
      )}
    </Card>
  );
}
