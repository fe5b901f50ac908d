import { ALL_PARTS, DAY, MINUTE, SECOND } from '@modem/core';
import { CAPABILITY_PATHS } from './mapping/capabilities';
import { pathsOf, WHOLE_TABLES } from './mapping/paths';
import type { Nbi } from './nbi';
import { stemOf } from './projection';
import { TR098, TR181 } from './tree';

export const PRESET_NAME = 'modem-manager';
export const INFORM_INTERVAL_MS = 5 * MINUTE;

/** All that the mapping reads. Passphrases are not among them, so none is collected. */
export const COLLECTED_PATHS = [...new Set([...pathsOf(ALL_PARTS), ...CAPABILITY_PATHS])];

/** Deep enough for a schedule in a row of the list of blocked devices. */
const TABLE_DEPTH = 4;

function pathsByStem(): Record<string, string[]> {
  const groups: Record<string, string[]> = {};
  for (const path of COLLECTED_PATHS) {
    const stem = stemOf(path);
    const depth = WHOLE_TABLES.includes(path) ? TABLE_DEPTH : 0;
    for (let level = 0; level <= depth; level += 1) {
      (groups[stem] ??= []).push(path.slice(stem.length) + '.*'.repeat(level));
    }
  }
  return groups;
}

/**
 * Runs in GenieACS's sandbox. Asking for a path that a modem lacks makes it list all its
 * parameters, so which stems it has is checked only once a day.
 */
const provision = (): string => `const now = Date.now();
const daily = Date.now(${DAY});
for (const root of ${JSON.stringify([TR181, TR098])}) {
  const inform = root + '.ManagementServer.PeriodicInform';
  declare(inform + 'Enable', { value: daily }, { value: true });
  declare(inform + 'Interval', { value: daily }, { value: ${INFORM_INTERVAL_MS / SECOND} });
}
const paths = ${JSON.stringify(pathsByStem(), null, 2)};
const stems = Object.keys(paths).map((stem) => [stem, declare(stem, { path: daily })]);
for (const [stem] of stems.filter(([, found]) => found.size)) {
  for (const rest of paths[stem]) {
    declare(stem + rest, { path: rest ? now : daily, object: 1, writable: 1, value: now });
  }
}
`;

export async function installPreset(nbi: Nbi): Promise<void> {
  const put = (collection: string, body: string, type: string): Promise<unknown> =>
    nbi.call({
      method: 'PUT',
      path: `/${collection}/${PRESET_NAME}`,
      headers: { 'Content-Type': type },
      body,
      accept: [200],
    });
  const preset = {
    weight: 0,
    channel: PRESET_NAME,
    // A modem that we wake is read only for what its task asks.
    events: { '6 CONNECTION REQUEST': false },
    configurations: [{ type: 'provision', name: PRESET_NAME }],
  };
  await put('provisions', provision(), 'text/plain');
  await put('presets', JSON.stringify(preset), 'application/json');
}
