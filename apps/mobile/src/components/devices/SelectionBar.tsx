import { MAX_PERSON_DEVICES, type DeviceEntry } from '@modem/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, ButtonRow } from '@/components/Button';
import { OperationProgress } from '@/components/operations/OperationProgress';
import { OwnerSheet } from '@/components/people/OwnerSheet';
import { PauseDevicesSheet } from '@/components/people/PauseDevicesSheet';
import { Text } from '@/components/Text';
import { useDeviceAccess } from '@/hooks/devices/useDeviceAccess';
import type { HouseholdState } from '@/hooks/people/useHousehold';
import { space } from '@/theme';

interface SelectionBarProps {
  entries: DeviceEntry[];
  home: HouseholdState;
  onSelectAll(): void;
  onDone(): void;
}

/** What can be done to the selected devices together. */
export function SelectionBar({
  entries,
  home,
  onSelectAll,
  onDone,
}: SelectionBarProps): ReactElement {
  const { t } = useTranslation('devices');
  const access = useDeviceAccess(entries, home);
  const [sheet, setSheet] = useState<'owner' | 'pause'>();
  const tooMany = entries.length > MAX_PERSON_DEVICES;
  const ready = entries.length > 0 && !tooMany;
  const allHeld = (test: (entry: DeviceEntry) => boolean): boolean => ready && entries.every(test);
  const paused = allHeld(
    (entry) => home.holdOf(entry)?.reason === 'pause' && !home.holdOf(entry)?.personId,
  );
  const barred = allHeld(
    (entry) => (home.holdOf(entry)?.reason ?? (entry.blocked && 'block')) === 'block',
  );
  const { task } = access;
  const note = tooMany
    ? t('select.tooMany', { max: MAX_PERSON_DEVICES })
    : (task.error ?? access.refusal);
  const sheetProps = { entries, home, onDone, onClose: () => setSheet(undefined) };

  return (
    <View style={styles.bar}>
      <View style={styles.line}>
        <Text variant="label" aria-live="polite">
          {t('select.count', { count: entries.length })}
        </Text>
        <Button compact variant="ghost" label={t('select.all')} onPress={onSelectAll} />
      </View>
      <ButtonRow>
        <Button
          compact
          variant="secondary"
          label={t('select.assign')}
          disabled={!ready || !home.current}
          onPress={() => setSheet('owner')}
        />
        <Button
          compact
          variant="secondary"
          label={t(paused ? 'select.resume' : 'access.pause')}
          disabled={!ready || !access.canPause}
          onPress={paused ? access.resume : () => setSheet('pause')}
        />
        <Button
          compact
          variant="secondary"
          label={t(barred ? 'access.unblock' : 'access.block')}
          disabled={!ready || !(barred ? access.canUnblock : access.canBlock)}
          onPress={barred ? access.unblock : () => void access.block()}
        />
      </ButtonRow>
      {task.operation && (
        <OperationProgress
          operation={task.operation}
          onRetry={task.retry}
          onDismiss={task.dismiss}
        />
      )}
      {note && (
        <Text variant="caption" muted tone={task.error ? 'bad' : undefined}>
          {note}
        </Text>
      )}
      {sheet === 'owner' && <OwnerSheet {...sheetProps} />}
      {sheet === 'pause' && <PauseDevicesSheet title={access.name} {...sheetProps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.xs, paddingHorizontal: space.md, paddingBottom: space.sm },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
