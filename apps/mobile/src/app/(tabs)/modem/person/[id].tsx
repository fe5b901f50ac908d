import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Claimed } from '@/components/connection/Claimed';
import { NameSheet } from '@/components/devices/NameSheet';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { PersonDetail } from '@/components/people/PersonDetail';
import { WithHousehold } from '@/components/people/WithHousehold';
import { Screen } from '@/components/Screen';
import { useDevices } from '@/hooks/devices/useDevices';
import { useHousehold } from '@/hooks/people/useHousehold';
import { usePeopleChanges } from '@/hooks/people/usePeopleChanges';

export default function PersonScreen(): ReactElement {
  const { t } = useTranslation(['people', 'devices']);
  const { id } = useLocalSearchParams<{ id: string }>();
  const { entries, claims, refresh } = useDevices({ live: true });
  const home = useHousehold();
  const { save } = usePeopleChanges();
  const [renaming, setRenaming] = useState(false);
  const person = home.people.find((one) => one.id === id);
  const rename = t('devices:edit.rename');
  return (
    <Screen
      title={person?.name ?? t('title')}
      actions={
        person && (
          <IconButton
            icon="edit"
            label={rename}
            disabled={!home.current}
            onPress={() => setRenaming(true)}
          />
        )
      }
      onRefresh={() => Promise.all([refresh(), home.refresh()])}
    >
      <Claimed claim={claims.devices}>
        <WithHousehold home={home}>
          {() =>
            person ? (
              <PersonDetail person={person} entries={entries ?? []} home={home} />
            ) : (
              <EmptyState
                icon="person-off"
                title={t('missing')}
                action={{ label: t('showAll'), onPress: () => router.replace('/modem/people') }}
              />
            )
          }
        </WithHousehold>
      </Claimed>
      {person && renaming && (
        <NameSheet
          title={rename}
          initial={person.name}
          onSave={(name) => save(person.id, { ...person, name })}
          onClose={() => setRenaming(false)}
        />
      )}
    </Screen>
  );
}
