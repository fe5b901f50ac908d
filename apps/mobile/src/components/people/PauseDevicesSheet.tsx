import type { DeviceEntry } from '@modem/core';
import type { ReactElement } from 'react';
import { Sheet } from '@/components/Sheet';
import type { HouseholdState } from '@/hooks/people/useHousehold';
import { usePeopleChanges } from '@/hooks/people/usePeopleChanges';
import { Cautions } from './Cautions';
import { PauseChoices } from './PauseChoices';

interface PauseDevicesSheetProps {
  title: string;
  entries: DeviceEntry[];
  home: HouseholdState;
  onDone?(): void;
  onClose(): void;
}

export function PauseDevicesSheet({
  title,
  entries,
  home,
  onDone,
  onClose,
}: PauseDevicesSheetProps): ReactElement {
  const { busy, setDevices, showError } = usePeopleChanges();
  const macs = entries.map(({ mac }) => mac);
  return (
    <Sheet visible title={title} onClose={onClose}>
      <Cautions entries={entries} home={home} />
      <PauseChoices
        home={home}
        disabled={busy}
        onChoose={(pause) => void setDevices({ macs, pause }).then(onClose).then(onDone, showError)}
      />
    </Sheet>
  );
}
