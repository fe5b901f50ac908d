import { ALERT_KINDS, USUAL_QUIET_HOURS, type AlertSettings } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { wordHour } from '@/hooks/timeline/useTimelineWords';
import { Group } from '../Group';
import { PickerRow } from '../PickerRow';
import { SwitchRow } from '../SwitchRow';

const ICONS = { down: 'link-off', back: 'link', unsteady: 'trending-down' } as const;

const hoursBut = (taken: number): { value: number; label: string }[] =>
  Array.from({ length: 24 }, (_, value) => ({ value, label: wordHour(value) })).filter(
    ({ value }) => value !== taken,
  );

interface AlertRowsProps {
  settings: AlertSettings;
  onChange(settings: AlertSettings): void;
}

export function AlertRows({ settings, onChange }: AlertRowsProps): ReactElement {
  const { t } = useTranslation('timeline');
  const { quiet } = settings;
  const change = (changes: Partial<AlertSettings>): void => onChange({ ...settings, ...changes });
  return (
    <>
      <Group title={t('alerts.when')} footer={t('alerts.once')}>
        {ALERT_KINDS.map((kind) => (
          <SwitchRow
            key={kind}
            icon={ICONS[kind]}
            title={t(`alerts.${kind}.title`)}
            subtitle={t(`alerts.${kind}.about`)}
            value={settings[kind]}
            onChange={(on) => change({ [kind]: on })}
          />
        ))}
      </Group>
      <Group footer={t('alerts.quietAbout')}>
        <SwitchRow
          icon="bedtime"
          title={t('alerts.quiet')}
          value={quiet !== null}
          onChange={(on) => change({ quiet: on ? USUAL_QUIET_HOURS : null })}
        />
        {quiet && (
          <>
            <PickerRow
              title={t('alerts.from')}
              options={hoursBut(quiet.toHour)}
              value={quiet.fromHour}
              onChange={(fromHour) => change({ quiet: { ...quiet, fromHour } })}
            />
            <PickerRow
              title={t('alerts.to')}
              options={hoursBut(quiet.fromHour)}
              value={quiet.toHour}
              onChange={(toHour) => change({ quiet: { ...quiet, toHour } })}
            />
          </>
        )}
      </Group>
    </>
  );
}
