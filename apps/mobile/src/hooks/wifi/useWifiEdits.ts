import {
  editsIn,
  networksIn,
  planEdits,
  withEdit,
  type DraftPlan,
  type EditScope,
  type Network,
  type WifiBand,
  type WifiChange,
  type WifiDraft,
  type WifiEdits,
} from '@modem/core';
import { useState } from 'react';
import type { Wifi } from './useWifi';

/** The edit form's state. `targets`, `edits` and `errors` are those of the open tab. */
export interface WifiEditing {
  scope: EditScope;
  targets: Network[];
  edits: Partial<WifiDraft>;
  errors: DraftPlan['errors'];
  /** Under every tab. */
  changes: WifiChange[];
  valid: boolean;
  /** Bands with edits that the open tab does not show. */
  elsewhere: { band: WifiBand; valid: boolean }[];
  open(scope: EditScope): void;
  edit(edit: Partial<WifiDraft>): void;
  /** Gives the open band's edits to all bands. */
  widen(): void;
}

const isValid = ({ errors }: DraftPlan): boolean => !errors.ssid && !errors.password;

export function useWifiEdits({ networks: read, passwords }: Wifi, first?: string): WifiEditing {
  const networks = read ?? [];
  const [chosen, open] = useState(first);
  const [all, setAll] = useState<WifiEdits>({});
  const scope = networks.find(({ band }) => band === chosen)?.band ?? 'all';
  const targets = networksIn(scope, networks);
  const edits = editsIn(scope, all, networks, passwords);

  const plans = planEdits(all, networks, passwords);
  const isShown = ({ band }: { band: WifiBand }): boolean =>
    scope === 'all' ? Object.keys(all[band] ?? {}).length === 0 : band === scope;
  const shown = plans.filter(isShown).map(({ errors }) => errors);
  return {
    scope,
    targets,
    edits,
    errors: {
      ssid: shown.find(({ ssid }) => ssid)?.ssid,
      password: shown.find(({ password }) => password)?.password,
    },
    changes: plans.flatMap(({ changes }) => changes),
    valid: plans.every(isValid),
    elsewhere: plans
      .filter((plan) => !isShown(plan) && plan.changes.length > 0)
      .map((plan) => ({ band: plan.band, valid: isValid(plan) })),
    open,
    edit: (edit) => setAll((before) => withEdit(before, scope, edit, networks)),
    widen() {
      const { channel, ...shared } = edits;
      setAll(withEdit(all, 'all', shared));
      open('all');
    },
  };
}
