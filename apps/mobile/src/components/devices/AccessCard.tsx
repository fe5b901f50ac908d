import type { DeviceEntry } from '@modem/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '@/components/Button';
import { Card } from '@/components/Card';
import { OperationProgress } from '@/components/operations/OperationProgress';
import { OwnerSheet } from '@/components/people/OwnerSheet';
import { PauseDevicesSheet } from '@/components/people/PauseDevicesSheet';
import { PersonSheet } from '@/components/people/PersonSheet';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import type { DeviceAccess } from '@/hooks/devices/useDeviceAccess';
import { usePast } from '@/hooks/modem/usePast';
import { useAccessWords } from '@/hooks/people/useAccessWords';
import type { HouseholdState } from '@/hooks/people/useHousehold';

interface AccessCardProps {
  entry: DeviceEntry;
  entries: DeviceEntry[];
  home: HouseholdState;
  access: DeviceAccess;
}

/** Whether a device has the Internet and why, whose it is, and the ways to change either. */
export function AccessCard({ entry, entries, home, access }: AccessCardProps): ReactElement {
  const { t } = useTranslation(['devices', 'people']);
  const words = useAccessWords(home);
  const time = usePast();
  const [sheet, setSheet] = useState<'pause' | 'owner' | 'person'>();
  const close = (): void => setSheet(undefined);
  const { task } = access;
  const [status, hold, owner] = [home.statusOf(entry), home.holdOf(entry), home.ownerOf(entry)];
  const standing = status && words.standing(status);
  const barred = hold ? hold.reason === 'block' : !status && (entry.blocked || entry.partlyBlocked);
  // With no rule in sight, a block may still be a pause that the backend is timing.
  const blocked = t(home.household?.obstacle ? 'access.blocked' : 'access.onModem');
  const shown = entry.blocked ? blocked : t(entry.partlyBlocked ? 'access.partly' : 'access.open');
  const note = task.error ?? access.refusal;

  return (
    <Card title={t('access.title')} icon="public">
      <Text tone={standing?.tone === 'warn' ? 'warn' : undefined} aria-live="polite">
        {standing?.sentence ?? (time ? t('statusThen', { time, status: shown }) : shown)}
      </Text>
      {task.operation && (
        <OperationProgress
          operation={task.operation}
          onRetry={task.retry}
          onDismiss={task.dismiss}
        />
      )}
      <ButtonRow>
        {barred && (
          <Button
            icon="play-arrow"
            label={t('access.unblock')}
            disabled={!access.canUnblock}
            onPress={access.unblock}
          />
        )}
        {hold?.reason === 'pause' && !hold.personId && (
          <Button
            icon="play-arrow"
            label={t('people:pause.resume')}
            disabled={!access.canPause}
            onPress={access.resume}
          />
        )}
        {owner && hold?.personId && (
          <Button
            label={t('access.changeFor', { name: owner.name })}
            onPress={() => setSheet('person')}
          />
        )}
        {!hold && !entry.blocked && (
          <Button
            variant="secondary"
            icon="pause"
            label={t('access.pause')}
            disabled={!access.canPause}
            onPress={() => setSheet('pause')}
          />
        )}
        {(!barred || entry.partlyBlocked) && (
          <Button
            variant="secondary"
            icon="block"
            label={t('access.block')}
            disabled={!access.canBlock}
            onPress={() => void access.block()}
          />
        )}
      </ButtonRow>
      {note && (
        <Text variant="caption" muted tone={task.error ? 'bad' : undefined} aria-live="polite">
          {note}
        </Text>
      )}
      {home.household && (
        <Row
          icon="person"
          title={t('people:owner.label')}
          value={owner?.name ?? t('people:owner.none')}
          disabled={!home.current}
          onPress={() => setSheet('owner')}
        />
      )}
      {sheet === 'pause' && (
        <PauseDevicesSheet title={access.name} entries={[entry]} home={home} onClose={close} />
      )}
      {sheet === 'owner' && <OwnerSheet entries={[entry]} home={home} onClose={close} />}
      {sheet === 'person' && owner && (
        <PersonSheet person={owner} entries={entries} home={home} onClose={close} />
      )}
    </Card>
  );
}
