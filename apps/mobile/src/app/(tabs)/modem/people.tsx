import { MAX_PEOPLE } from '@modem/core';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Claimed } from '@/components/connection/Claimed';
import { NameSheet } from '@/components/devices/NameSheet';
import { EmptyState } from '@/components/EmptyState';
import { openPerson } from '@/components/people/open-person';
import { PeopleList } from '@/components/people/PeopleList';
import { WithHousehold } from '@/components/people/WithHousehold';
import { Screen } from '@/components/Screen';
import { useDevices } from '@/hooks/devices/useDevices';
import { useHousehold } from '@/hooks/people/useHousehold';
import { usePeopleChanges } from '@/hooks/people/usePeopleChanges';

export default function PeopleScreen(): ReactElement {
  const { t } = useTranslation('people');
  const { entries, claims, refresh } = useDevices({ live: true });
  const home = useHousehold();
  const { save } = usePeopleChanges();
  const [newId, setNewId] = useState<string>();
  return (
    <Screen title={t('title')} onRefresh={() => Promise.all([refresh(), home.refresh()])}>
      <Claimed claim={claims.devices}>
        <WithHousehold home={home}>
          {({ people, obstacle }) => (
            <>
              {people.length > 0 ? (
                <PeopleList entries={entries ?? []} home={home} />
              ) : (
                <EmptyState
                  icon="groups"
                  title={t('empty.title')}
                  message={t(obstacle ? 'empty.useOnly' : 'empty.message')}
                />
              )}
              <Button
                icon="person-add"
                label={t('add')}
                disabled={!home.current || people.length >= MAX_PEOPLE}
                onPress={() => setNewId(randomUUID())}
              />
              {obstacle && <Banner tone="neutral" message={t(`obstacle.${obstacle}`)} />}
            </>
          )}
        </WithHousehold>
      </Claimed>
      {newId && (
        <NameSheet
          title={t('add')}
          onSave={(name) =>
            save(newId, { name, macs: [], schedules: [] }).then(() => openPerson(newId))
          }
          onClose={() => setNewId(undefined)}
        />
      )}
    </Screen>
  );
}
