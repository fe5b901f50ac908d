import { radioNow, radioShows, type ModemSettings, type RadioEdit } from '@modem/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RadioChange } from '@/hooks/modem-settings/useRadioChange';
import { useOperations } from '@/hooks/operations/useOperations';
import { describeRadioValue } from '@/utils/operation-words';
import { Button } from '../Button';
import { Group } from '../Group';
import { Row } from '../Row';
import { RadioComparison } from './RadioComparison';
import { RadioSheet } from './RadioSheet';

const ICONS = {
  'network-mode': 'network-cell',
  'band-lock': 'tune',
  antenna: 'settings-input-antenna',
} as const;

interface Props {
  settings: ModemSettings;
  change: RadioChange;
}

/** Network mode, bands and antenna, and what the last change to them did. */
export function RadioSettings({ settings, change }: Props): ReactElement | null {
  const { t } = useTranslation(['modem-settings', 'operations']);
  const [editing, setEditing] = useState<RadioEdit>();
  const last = useOperations().find(({ request }) => request.kind === 'radio');
  const present = (Object.keys(ICONS) as RadioEdit['type'][]).flatMap(
    (type) => radioNow(settings, type) ?? [],
  );
  if (present.length === 0) return null;

  const holds =
    last?.request.kind === 'radio' &&
    last.state !== 'running' &&
    radioShows(settings, last.request.edit);
  const was = holds && last.result.radio?.was;
  return (
    <>
      {holds && last.state === 'done' && <RadioComparison operation={last} speed={change.speed} />}
      {was && settings.features.includes(was.type) && (
        <Button
          variant="secondary"
          icon="undo"
          label={t('radio.goBack')}
          disabled={change.busy}
          onPress={() => setEditing(was)}
        />
      )}
      <Group>
        {present.map((now) => (
          <Row
            key={now.type}
            icon={ICONS[now.type]}
            title={t(`operations:radio.${now.type}`)}
            value={change.task.running ? undefined : describeRadioValue(now)}
            disabled={change.busy}
            onPress={settings.features.includes(now.type) ? () => setEditing(now) : undefined}
          />
        ))}
      </Group>
      {editing && (
        <RadioSheet
          first={editing}
          {...{ settings, change }}
          onClose={() => setEditing(undefined)}
        />
      )}
    </>
  );
}
