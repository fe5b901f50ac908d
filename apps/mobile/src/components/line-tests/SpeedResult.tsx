import { delayUnderLoad, type TestResultOf } from '@modem/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTestWords } from '@/hooks/line-tests/useTestWords';
import { Figure } from '../Figure';
import { Conclusion } from './Conclusion';
import { STATUS_TONES } from './looks';
import { MinimumNote } from './MinimumNote';
import { SpeedChart } from './SpeedChart';
import { SpeedStats } from './SpeedStats';

interface SpeedResultProps {
  result: TestResultOf<'speed'>;
  /** Goes under the headline figures. */
  children?: ReactNode;
}

export function SpeedResult({
  result: { data, status },
  children,
}: SpeedResultProps): ReactElement {
  const { t } = useTranslation('line-tests');
  const { ms, speed } = useTestWords();
  const delay = delayUnderLoad(data);
  const figure = (id: 'ping' | 'jitter' | 'delay', value: string) => ({
    label: t(`speed.figure.${id}.label`),
    explanation: t(`speed.figure.${id}.about`),
    value,
  });
  return (
    <>
      <Conclusion tone={STATUS_TONES[status]} {...speed(data)} />
      <SpeedStats {...data} />
      <MinimumNote data={data} />
      {children}
      {data.downTrace.length > 0 && <SpeedChart download={data.downTrace} upload={data.upTrace} />}
      <View>
        <Figure {...figure('ping', ms(data.pingMs))} />
        {data.jitterMs !== null && <Figure {...figure('jitter', ms(data.jitterMs))} />}
        {delay && (
          <Figure
            {...figure('delay', `+${ms(delay.addedMs)}`)}
            grade={delay.grade}
            gradeLabel={t('speed.letter', { letter: delay.letter })}
          />
        )}
      </View>
    </>
  );
}
