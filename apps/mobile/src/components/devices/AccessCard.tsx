import type { DeviceEntry } from '@modem/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '@/components/Button';
import { Card } from '@/components/Card';
import { OperationProgress } from '@/components/operations/OperationProgress';
import { PickerSheet } from '@/components/PickerSheet';
import { Text } from '@/components/Text';
import { useDeviceAccess } from '@/hooks/devices/useDeviceAccess';
import { useHousehold } from '@/hooks/people/useHousehold';
import { useFormat } from '@/hooks/useFormat';

const PAUSE_MINUTES = [15, 30, 60, 120, 480];

export function AccessCard({ entry }: { entry: DeviceEntry }): ReactElement {
  const { t } = useTranslation('devices');
  const format = useFormat();
  const access = useDeviceAccess(entry);
  const [pausing, setPausing] = useState(false);
  const { task, refusal, canSwitch, canPause } = access;
  const endsAt = useHousehold().data?.addresses.find(({ mac }) => mac === entry.mac)?.hold?.until;

  const note = task.error ?? refusal;

  return (
    <Card title={t('access.title')} icon="public">
      <Text>
        {!entry.blocked
          ? t(entry.partlyBlocked ? 'access.partly' : 'access.open')
          : endsAt
            ? t('access.paused', { time: format.time(endsAt) })
            : t('access.blocked')}
      </Text>
      {task.operation && (
        <OperationProgress
          operation={task.operation}
          onRetry={task.retry}
          onDismiss={task.dismiss}
        />
      )}
      {(entry.blocked || entry.partlyBlocked) && (
        <Button
          icon="play-arrow"
          label={t(endsAt ? 'access.resume' : 'access.unblock')}
          disabled={!canSwitch}
          onPress={access.unblock}
        />
      )}
      {!entry.blocked && (
        <ButtonRow>
          <Button
            variant="secondary"
            icon="pause"
            label={t('access.pause')}
            disabled={!canPause}
            onPress={() => setPausing(true)}
          />
          <Button
            variant="secondary"
            icon="block"
            label={t('access.block')}
            disabled={!canSwitch}
            onPress={access.block}
          />
        </ButtonRow>
      )}
      {note && (
        <Text variant="caption" muted tone={task.error ? 'bad' : undefined} aria-live="polite">
          {note}
        </Text>
      )}
      <PickerSheet
        visible={pausing}
        title={t('access.pauseFor')}
        options={PAUSE_MINUTES.map((value) => ({ value, label: format.duration(value * 60) }))}
        value={null}
        onChange={access.block}
        onClose={() => setPausing(false)}
      />
    </Card>
  );
}
