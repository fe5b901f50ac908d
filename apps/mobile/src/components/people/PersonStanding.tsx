import { EXTRA_MINUTES, type DeviceEntry, type Member } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '@/components/Button';
import { Lead } from '@/components/Lead';
import { useAccessWords } from '@/hooks/people/useAccessWords';
import type { HouseholdState } from '@/hooks/people/useHousehold';
import { usePeopleChanges } from '@/hooks/people/usePeopleChanges';

export interface PeopleProps {
  /** All the line's devices. */
  entries: DeviceEntry[];
  home: HouseholdState;
}

export interface PersonProps extends PeopleProps {
  person: Member;
}

const isDaytime = (time: string): boolean => time >= '06:00' && time < '18:00';

/** How a person's rules stand, with the ways to end or put off a pause. */
export function PersonStanding({
  person,
  entries,
  home,
  onDone,
}: PersonProps & { onDone?(): void }): ReactElement {
  const { t } = useTranslation('people');
  const words = useAccessWords(home);
  const { busy, pause, showError } = usePeopleChanges();
  const { hold, bedtime, excusedUntil, macs } = person;

  const actions: [label: string, change: Parameters<typeof pause>[1]][] = [];
  if (hold?.reason === 'pause') actions.push([t('pause.resume'), { pause: null }]);
  else if (bedtime && words.isSoon(bedtime.from) && macs.length > 0) {
    const skip = isDaytime(words.when(bedtime.from)) ? 'skipDaytime' : 'skip';
    actions.push(
      [t('pause.more', { minutes: EXTRA_MINUTES }), { excuse: 'more-time' }],
      [t(`pause.${skip}`), { excuse: 'skip' }],
    );
  }
  if (excusedUntil && home.household && excusedUntil > home.household.at) {
    actions.push([t('pause.restore'), { excuse: 'none' }]);
  }

  return (
    <>
      <Lead title={words.ofPerson(person, entries).sentence} detail={words.obstacle ?? undefined} />
      {actions.length > 0 && (
        <ButtonRow>
          {actions.map(([label, change]) => (
            <Button
              key={label}
              variant="secondary"
              label={label}
              disabled={!!words.obstacle || busy}
              onPress={() => void pause(person.id, change).then(onDone, showError)}
            />
          ))}
        </ButtonRow>
      )}
    </>
  );
}
