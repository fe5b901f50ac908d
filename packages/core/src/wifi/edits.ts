// The edit form has a tab for all bands and one for each. Nothing typed under one is lost by another.
import type { Network, WifiBand } from '../modem';
import { draftOf, planDraft, type DraftPlan, type KnownPasswords, type WifiDraft } from './draft';
import { sharingWith } from './rules';

export type EditScope = WifiBand | 'all';

/** What was typed under each tab. A band's own edits lie over those for all. */
export type WifiEdits = Partial<Record<EditScope, Partial<WifiDraft>>>;

export const networksIn = (scope: EditScope, networks: readonly Network[]): Network[] =>
  networks.filter(({ band }) => (scope === 'all' ? band !== 'guest' : band === scope));

const without = (draft: Partial<WifiDraft>, drop: (field: keyof WifiDraft) => boolean) =>
  Object.fromEntries(Object.entries(draft).filter(([field]) => !drop(field as keyof WifiDraft)));

/**
 * An edit for all bands replaces what each had in that field. One for a single band also goes to
 * those that share the field with it.
 */
export function withEdit(
  edits: WifiEdits,
  scope: EditScope,
  edit: Partial<WifiDraft>,
  networks: readonly Network[] = [],
): WifiEdits {
  const next: WifiEdits = Object.fromEntries(
    Object.entries(edits).map(([tab, draft]) => [
      tab,
      without(draft, (field) => scope === 'all' && field in edit),
    ]),
  );
  for (const [field, value] of Object.entries(edit)) {
    const tabs = scope === 'all' ? [scope] : sharingWith(networks, scope, field);
    for (const tab of tabs) next[tab] = { ...next[tab], [field]: value };
  }
  return next;
}

/** The edits that a tab shows. */
export function editsIn(
  scope: EditScope,
  edits: WifiEdits,
  networks: readonly Network[],
  passwords: KnownPasswords,
): Partial<WifiDraft> {
  const { all = {}, [scope]: own = {} } = edits;
  if (scope === 'all' || scope === 'guest') return own;
  // A field left as it was shown, which is empty where the bands differ, changes none of them.
  const shown = draftOf(networksIn('all', networks), passwords);
  return { ...without(all, (field) => all[field] === shown[field]), ...own };
}

/** What the edits under every tab come to, for each band. */
export const planEdits = (
  edits: WifiEdits,
  networks: readonly Network[],
  passwords: KnownPasswords,
): (DraftPlan & { band: WifiBand })[] =>
  networks.map((network) => ({
    band: network.band,
    ...planDraft(editsIn(network.band, edits, networks, passwords), [network], passwords),
  }));
