import {
  compareSignal,
  hasRoomForSpot,
  MAX_SIGNAL_SPOTS,
  MAX_TEST_NAME_LENGTH,
  signalGainDb,
  STEADY_READINGS,
  type SignalSpot,
} from '@modem/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SignalTest } from '@/hooks/line-tests/useSignalTest';
import { useFormat } from '@/hooks/useFormat';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Steps } from '@/components/Steps';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { SpotList } from './SpotList';

function Standing({ spots: [best, next] }: { spots: SignalSpot[] }): ReactElement {
  const { t } = useTranslation('line-tests');
  const format = useFormat();
  if (!best || !next)
    return <Text muted>{t(best ? 'signal.spots.one' : 'signal.spots.none')}</Text>;
  const gap = format.unit(signalGainDb(best, next), 'dB', 0);
  const key = compareSignal(best, next) === 'better' ? 'winner' : 'tie';
  const message = t(`signal.spots.${key}`, { best: best.name, next: next.name, gap });
  return <Banner tone="good" icon="emoji-events" message={message} />;
}

export function SpotsCard({ test: { survey, level, send } }: { test: SignalTest }): ReactElement {
  const { t } = useTranslation(['line-tests', 'common']);
  const [typed, setTyped] = useState('');
  const { spots, measuring } = survey;

  const numbered = (number: number): string => {
    const name = t('signal.spots.numbered', { number });
    return spots.some((spot) => spot.name === name) ? numbered(number + 1) : name;
  };
  const name = typed.trim() || numbered(spots.length + 1);
  const full = !hasRoomForSpot(survey, name);

  function measure(): void {
    if (!level || full) return;
    send({ type: 'measure', name });
    setTyped('');
  }

  return (
    <Card title={t('signal.spots.title')} icon="place">
      <Standing spots={spots} />
      <SpotList spots={spots} onForget={(spot) => send({ type: 'forget-spot', name: spot })} />
      {measuring ? (
        <>
          <Steps
            steps={[
              {
                state: 'active',
                label: t('signal.spots.measuring', { name: measuring.name }),
                detail: t('signal.spots.readings', {
                  done: measuring.levels.length,
                  total: STEADY_READINGS,
                }),
              },
            ]}
          />
          <Button
            variant="secondary"
            label={t('common:cancel')}
            onPress={() => {
              setTyped(measuring.name);
              send({ type: 'stop-measuring' });
            }}
          />
        </>
      ) : (
        <>
          <TextField
            label={t('signal.spots.name')}
            placeholder={t('signal.spots.example')}
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={measure}
            maxLength={MAX_TEST_NAME_LENGTH}
            returnKeyType="go"
            error={full ? t('signal.spots.full', { most: MAX_SIGNAL_SPOTS }) : undefined}
          />
          <Button
            icon="add-location-alt"
            label={t('signal.spots.measure')}
            disabled={!level || full}
            onPress={measure}
          />
        </>
      )}
    </Card>
  );
}
