import { belongsTo, type UsageWindow } from '@modem/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PeriodChoice } from '@/components/devices/PeriodChoice';
import { Group } from '@/components/Group';
import { Row } from '@/components/Row';
import { useDeviceWords } from '@/hooks/devices/useDeviceWords';
import { useAccessWords } from '@/hooks/people/useAccessWords';
import { openPerson } from './open-person';
import type { PeopleProps, PersonProps } from './PersonStanding';

function PersonRow({
  person,
  entries,
  home,
  window,
}: PersonProps & { window: UsageWindow }): ReactElement {
  const { sentence, tone } = useAccessWords(home).ofPerson(person, entries);
  const own = entries.filter((entry) => belongsTo(entry, person));
  return (
    <Row
      icon={person.hold ? 'pause-circle' : 'person'}
      tone={tone === 'warn' ? tone : undefined}
      title={person.name}
      subtitle={sentence}
      value={useDeviceWords().jointTraffic(own, window)}
      onPress={() => openPerson(person.id)}
    />
  );
}

/** Each person, with how they stand and what they use. */
export function PeopleList({ entries, home }: PeopleProps): ReactElement {
  const { t } = useTranslation('people');
  const [window, setWindow] = useState<UsageWindow>('today');
  const unowned = entries.filter((entry) => !home.ownerOf(entry));
  const rest = useDeviceWords().jointTraffic(unowned, window);
  return (
    <>
      {entries.some(({ record }) => record?.today) && (
        <PeriodChoice value={window} onChange={setWindow} />
      )}
      <Group>
        {home.people.map((person) => (
          <PersonRow
            key={person.id}
            person={person}
            entries={entries}
            home={home}
            window={window}
          />
        ))}
        {unowned.length > 0 && (
          <Row
            icon="devices-other"
            tone="neutral"
            title={t('others', { count: unowned.length })}
            value={rest}
          />
        )}
      </Group>
    </>
  );
}
