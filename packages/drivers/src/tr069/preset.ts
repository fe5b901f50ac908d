import { ALL_PARTS, MINUTE, SECOND } from '@modem/core';
import { CAPABILITY_PATHS } from './mapping/capabilities';
import { pathsOf } from './mapping/paths';
import type { Nbi } from './nbi';
import { TR098, TR181 } from './tree';

export const PRESET_NAME = 'modem-manager';
export const INFORM_INTERVAL_MS = 5 * MINUTE;

/** All that the mapping reads. Passphrases are not among them, so none is collected. */
export const COLLECTED_PATHS = [...new Set([...pathsOf(ALL_PARTS), ...CAPABILITY_PATHS])];

// A second inform time in the past spreads the modems' reports over the interval.
const INTERVAL_SCRIPT = `const once = { value: 1 };
for (const root of ${JSON.stringify([TR181, TR098])}) {
  const prefix = root + '.ManagementServer.PeriodicInform';
  declare(prefix + 'Enable', once, { value: true });
  declare(prefix + 'Interval', once, { value: ${INFORM_INTERVAL_MS / SECOND} });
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
    configurations: [
      { type: 'provision', name: PRESET_NAME },
      ...COLLECTED_PATHS.map((name) => ({ type: 'age', name, age: 60 })),
    ],
  };
  await put('provisions', INTERVAL_SCRIPT, 'text/plain');
  await put('presets', JSON.stringify(preset), 'application/json');
}
