import type { DeviceEntry } from '@modem/core';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CheckRow } from '@/components/CheckRow';
import { NameSheet } from '@/components/devices/NameSheet';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import type { HouseholdState } from '@/hooks/people/useHousehold';
import { usePeopleChanges } from '@/hooks/people/usePeopleChanges';

interface OwnerSheetProps {
  entries: DeviceEntry[];
  home: HouseholdState;
  onDone?(): void;
  onClose(): void;
}

/** Gives devices to a person, who can be added on the spot, or to nobody. */
export function OwnerSheet({ entries, home, onDone, onClose }: OwnerSheetProps): ReactElement {
  const { t } = useTranslation('people');
  const { busy, save, setDevices, showError } = usePeopleChanges();
  const [newId, setNewId] = useState<string>();
  const macs = entries.map(({ mac }) => mac);
  const choices = [...home.people, { id: null, name: t('owner.nobody') }];

  if (newId) {
    return (
      <NameSheet
        title={t('add')}
        onSave={(name) => save(newId, { name, macs, schedules: [] }).then(onDone)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet visible title={t('owner.title')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('owner.title')}>
        {choices.map(({ id, name }) => (
          <CheckRow
            key={id}
            role="radio"
            title={name}
            checked={entries.every((entry) => (home.ownerOf(entry)?.id ?? null) === id)}
            disabled={busy}
            onPress={() =>
              void setDevices({ macs, personId: id }).then(onClose).then(onDone, showError)
            }
          />
        ))}
      </View>
      <Row icon="person-add" title={t('add')} onPress={() => setNewId(randomUUID())} />
    </Sheet>
  );
}
