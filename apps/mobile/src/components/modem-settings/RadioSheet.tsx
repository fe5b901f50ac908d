import {
  OPERATION_LIMIT_MS,
  radioShows,
  SECOND,
  type ModemSettings,
  type RadioEdit,
} from '@modem/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RadioChange } from '@/hooks/modem-settings/useRadioChange';
import { useSnapshot } from '@/hooks/modem/useSnapshot';
import { describeRadioValue } from '@/utils/operation-words';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Chips } from '../Chips';
import { Group } from '../Group';
import { Sheet } from '../Sheet';
import { SwitchRow } from '../SwitchRow';
import { Text } from '../Text';
import { BandChoice } from './BandChoice';

interface Props {
  /** The choice that it opens with. */
  first: RadioEdit;
  settings: ModemSettings;
  change: RadioChange;
  onClose(): void;
}

const choicesOf = (
  type: 'antenna' | 'network-mode',
  { networkMode }: ModemSettings,
): RadioEdit[] =>
  type === 'antenna'
    ? (['auto', 'internal', 'external'] as const).map((value) => ({ type, value }))
    : (networkMode?.choices ?? []).map((value) => ({ type, value }));

export function RadioSheet({ first, settings, change, onClose }: Props): ReactElement {
  const { t } = useTranslation(['modem-settings', 'operations']);
  const [edit, setEdit] = useState(first);
  const [measures, setMeasures] = useState(true);
  const isDown = useSnapshot().present.line?.online === false;
  const canMeasure = !isDown && change.speed.places.includes('phone');
  const choices = edit.type === 'band-lock' ? [] : choicesOf(edit.type, settings);

  function start(): void {
    void change.start(edit, canMeasure && measures);
    onClose();
  }

  return (
    <Sheet
      visible
      title={t(`operations:radio.${edit.type}`)}
      onClose={onClose}
      footer={
        <Button label={t('radio.try')} disabled={!!radioShows(settings, edit)} onPress={start} />
      }
    >
      <Banner
        tone="warn"
        message={
          isDown
            ? t('radio.willStay')
            : t('radio.willUndo', { seconds: OPERATION_LIMIT_MS.radio / SECOND })
        }
      />
      {canMeasure && (
        <Group>
          <SwitchRow
            title={t('radio.measure')}
            subtitle={t('radio.measureCost')}
            value={measures}
            onChange={setMeasures}
          />
        </Group>
      )}
      <Text muted>{t(`radio.about.${edit.type}`)}</Text>
      {edit.type === 'band-lock' ? (
        <BandChoice
          choices={settings.bandLock?.choices ?? []}
          value={edit.value}
          onChange={(value) => setEdit({ ...edit, value })}
        />
      ) : (
        <Chips
          label={t(`operations:radio.${edit.type}`)}
          options={choices.map((choice, value) => ({ value, label: describeRadioValue(choice) }))}
          value={choices.findIndex(({ value }) => String(value) === String(edit.value))}
          onChange={(at) => setEdit(choices[at]!)}
        />
      )}
    </Sheet>
  );
}
