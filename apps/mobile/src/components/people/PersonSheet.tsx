import { belongsTo } from '@modem/core';
import type { ReactElement, ReactNode } from 'react';
import { Sheet } from '@/components/Sheet';
import { usePeopleChanges } from '@/hooks/people/usePeopleChanges';
import { Cautions } from './Cautions';
import { PauseChoices } from './PauseChoices';
import { PersonStanding, type PersonProps } from './PersonStanding';

interface PersonSheetProps extends PersonProps {
  footer?: ReactNode;
  onClose(): void;
}

/** Pauses or resumes a person in one more tap. */
export function PersonSheet({ footer, onClose, ...props }: PersonSheetProps): ReactElement {
  const { person, entries, home } = props;
  const { busy, pause, showError } = usePeopleChanges();
  return (
    <Sheet visible title={person.name} footer={footer} onClose={onClose}>
      <PersonStanding {...props} onDone={onClose} />
      {!home.household?.obstacle && person.macs.length > 0 && (
        <>
          <Cautions entries={entries.filter((entry) => belongsTo(entry, person))} home={home} />
          <PauseChoices
            home={home}
            disabled={busy || !home.current}
            onChoose={(length) => void pause(person.id, { pause: length }).then(onClose, showError)}
          />
        </>
      )}
    </Sheet>
  );
}
