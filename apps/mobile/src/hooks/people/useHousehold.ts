import { accessStatus, belongsTo } from '@modem/core';
import type { AccessStatus, DeviceEntry, Hold, Household, Member } from '@modem/core';
import { useLayoutEffect } from 'react';
import { useStore } from 'zustand';
import { accessAsOfMs } from '@/services/line/access-claims';
import type { HouseholdView } from '@/services/line/household';
import { useOpenLine } from '../session/useLine';
import { useVisible } from '../useVisible';

export interface HouseholdState extends HouseholdView {
  household: Household | undefined;
  people: Member[];
  ownerOf(entry: DeviceEntry): Member | undefined;
  /** Why the device should have no Internet now. */
  holdOf(entry: DeviceEntry): Hold | null;
  statusOf(entry: DeviceEntry): AccessStatus | null;
  /** Null while the status is live. */
  asOfMs(status: AccessStatus): number | null;
  refresh(): Promise<void>;
}

/** The line's people and rules, kept fresh. A screen calls it once, and passes it down. */
export function useHousehold(): HouseholdState {
  const { household: link, picture } = useOpenLine();
  const visible = useVisible();
  // Before the paint, since an answer does not age while nothing shows it.
  useLayoutEffect(() => (visible ? link.watch() : undefined), [link, visible]);
  const view = useStore(link.view);
  const devices = useStore(picture, ({ claims }) => claims.devices);

  const household = view.answer?.household;
  const people = household?.people ?? [];
  const statusOf = ({ macs }: DeviceEntry): AccessStatus | null =>
    household ? accessStatus(household, macs) : null;
  return {
    ...view,
    household,
    people,
    statusOf,
    ownerOf: (entry) => people.find((person) => belongsTo(entry, person)),
    holdOf(entry) {
      const status = statusOf(entry);
      return status && 'hold' in status ? status.hold : null;
    },
    asOfMs: (status) => accessAsOfMs(status, view, devices),
    refresh: link.refresh,
  };
}
