import { radioNow, radioShows, type ModemSettings, type RadioEdit } from '@modem/core';
import { useState, type ReactElement, type ReactNode } from 'react';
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
  /** When the settings were read. */
  readMs: number;
  /** Shown right under the row that was tapped. */
  progress: ReactNode;
}

/** Network mode, bands and antenna, and what the last change to them did. */
export function RadioSettings({ settings, change, readMs, progress }: Props): ReactElement {
  const { t } = useTranslation(['modem-settings', 'operations']);
  const [editing, setEditing] = useState<RadioEdit>();
  const last = useOperations().find(({ request }) => request.kind === 'radio');
  const present = (Object.keys(ICONS) as RadioEdit['type'][]).flatMap(
    (type) => radioNow(settings, type) ?? [],
  );
  const isCurrent = last?.state !== 'running' && !(readMs < Date.parse(last?.finishedAt ?? ''));

  const holds =
    last?.request.kind === 'radio' && isCurrent && radioShows(settings, last.request.edit);
  const was = holds && last.result.radio?.was;
  return (
    <>
      {present.length > 0 && (
        <Group>
          {present.map((now) => (
            <Row
              key={now.type}
              icon={ICONS[now.type]}
              title={t(`operations:radio.${now.type}`)}
              value={isCurrent ? describeRadioValue(now) : undefined}
              disabled={change.busy}
              onPress={settings.features.includes(now.type) ? () => setEditing(now) : undefined}
            />
          ))}
        </Group>
      )}
      {progress}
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
