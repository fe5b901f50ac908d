import { deviceRoutes, peopleRoutes } from '@modem/core';
import type { PersonDraft, RouteBody } from '@modem/core';
import { toast } from '@/stores/toast.store';
import { useOpenLine } from '../session/useLine';
import { useErrorText } from '../useErrorText';
import { useLineMutation } from '../useLineQuery';

/** A device that gets an owner is no longer new. */
const OWNERS = { refreshes: [deviceRoutes.directory] };

export interface PeopleChanges {
  busy: boolean;
  save(personId: string, draft: PersonDraft): Promise<void>;
  remove(personId: string): Promise<void>;
  pause(personId: string, change: RouteBody<typeof peopleRoutes.pause>): Promise<void>;
  setDevices(change: RouteBody<typeof peopleRoutes.setDevices>): Promise<void>;
  /** For a change with no form of its own to show the failure in. */
  showError(error: unknown): void;
}

export function usePeopleChanges(): PeopleChanges {
  const errorText = useErrorText();
  const { take, refresh } = useOpenLine().household;
  const save = useLineMutation(peopleRoutes.save, OWNERS);
  const remove = useLineMutation(peopleRoutes.remove);
  const pause = useLineMutation(peopleRoutes.pause);
  const setDevices = useLineMutation(peopleRoutes.setDevices, OWNERS);
  return {
    busy: [save, remove, pause, setDevices].some(({ isPending }) => isPending),
    save: (personId, { name, macs, schedules }) =>
      save.mutateAsync({ params: { personId }, body: { name, macs, schedules } }).then(take),
    remove: (personId) => remove.mutateAsync({ params: { personId } }).then(refresh),
    pause: (personId, body) => pause.mutateAsync({ params: { personId }, body }).then(take),
    setDevices: (body) => setDevices.mutateAsync({ body }).then(take),
    showError: (error) => toast(errorText(error), 'bad'),
  };
}
