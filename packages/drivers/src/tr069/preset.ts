// What we have GenieACS do in the sessions of the modems that carry our tag.
import { DAY, REPORT_INTERVAL_MS, SECOND } from '@modem/core';
import { CHANGING_TABLES, COLLECTED_PATHS, DEVICE_TABLES, isLasting } from './collected';
import { BLOCK_TABLES } from './mapping/block-lists';
import { PASSPHRASE_PATHS } from './mapping/networks';
import { SIGNAL_NAME } from './mapping/units';
import { pathSegment, type Nbi } from './nbi';
import { stemOf } from './projection';
import { TR098, TR181 } from './tree';

export const PRESET_NAME = 'modem-manager';
export const TAG = 'modem-manager';

/** Of two presets that set one value, the heavier wins. */
const WEIGHT = 1000;
/** Each new row costs a call. Past this many, GenieACS is led to list them all in one. */
const FEW_ROWS = 16;

type Frequency = 'report' | 'daily' | 'never';

/** When each leaf's value is read, by the leaf's stem and the rest of its path. */
function leavesByStem(): Record<string, Record<string, Frequency>> {
  const stems: Record<string, Record<string, Frequency>> = {};
  const add = (path: string, frequency: Frequency): void => {
    const stem = stemOf(path);
    (stems[stem] ??= {})[path.slice(stem.length)] = frequency;
  };
  for (const path of COLLECTED_PATHS) {
    if (!CHANGING_TABLES.includes(path)) add(path, isLasting(path) ? 'daily' : 'report');
  }
  // A change for a modem that cannot be woken is worked out from the cache, which must name these.
  for (const path of PASSPHRASE_PATHS) add(path, 'never');
  return stems;
}

const rowLeaves = (table: string): string[] =>
  DEVICE_TABLES.get(table) ?? (BLOCK_TABLES.includes(table) ? ['*'] : []);

// The scripts run in GenieACS's sandbox. `declare(path, { path: time, value: time })` asks the modem
// for whatever the ACS learnt before that time, at every level of the path, so 1 means "only once".
// Reading a result runs the script again from its top, so results are read in as few rounds as can be.

const intervalScript = (): string => `const daily = Date.now(${DAY});
for (const root of ${JSON.stringify([TR181, TR098])}) {
  const inform = root + '.ManagementServer.PeriodicInform';
  declare(inform + 'Enable', { value: daily }, { value: true });
  declare(inform + 'Interval', { value: daily }, { value: ${REPORT_INTERVAL_MS / SECOND} });
}
`;

const reportScript = (): string => `const now = Date.now();
const boot = declare('Events.1_BOOT', { value: 1 });
const leavesByStem = ${JSON.stringify(leavesByStem(), null, 2)};
const leavesByTable = ${JSON.stringify(CHANGING_TABLES.map((table) => [table, rowLeaves(table)]))};

// Where much is unknown, GenieACS lists all that is below a path in one call, and not row by row.
// No table has a row 0, so asking for its depths counts only while the table was never listed.
const DEPTHS = '.*.*.*.*.*.*';
const known = leavesByTable
  .map(([pattern, leaves]) => {
    if (leaves.length) declare(pattern + '.0' + DEPTHS, { path: 1 });
    return [declare(pattern, { path: 1 }), leaves];
  })
  .flatMap(([found, leaves]) => Array.from(found, ({ path }) => ({ path, leaves })))
  .map((table) => ({ ...table, rows: declare(table.path + '.*', { path: 1 }) }))
  .map((table) => ({ ...table, had: table.rows.size || 0, hadFirst: table.rows.path }));
const beside = (path, name) => path.replace(/[^.]+$/, name);

// A network that is off, and had no station, has none now.
const off = known
  .filter(({ path, had }) => !had && path.endsWith('.AssociatedDevice'))
  .map(({ path }) => [path, declare(beside(path, 'Enable'), { value: now })])
  .filter(([, { value }]) => value && value[0] === false)
  .map(([path]) => path);

const tables = known
  .filter(({ path }) => !off.includes(path))
  .map((table) => ({ ...table, rows: declare(table.path + '.*', { path: now }) }))
  .filter(({ rows, leaves }) => rows.size && leaves.length)
  .map((table) => ({ ...table, size: table.rows.size, first: table.rows.path }));
// Those that have grown, or may have been numbered afresh.
const crowded = tables
  .filter(({ size, first, had, hadFirst }) => size - (first === hadFirst ? had : 0) > ${FEW_ROWS})
  .map(({ path, rows }) => [path, Array.from(rows, (row) => row.path)]);
for (const { path } of tables) declare(path + '.*' + DEPTHS, { path: 1 });
for (const [path, rows] of crowded) {
  declare(beside(path, '*'), { path: now });
  for (const row of rows) declare(row + '.*', { path: 1 });
}

const daily = Math.max(Date.now(${DAY}), boot.value ? boot.value[0] : 0);
const times = { report: now, daily, never: 0 };
const firstRows = tables.map(({ first }) => declare(first + '.*', { path: 1 }));
// Asking for a path that a modem lacks makes it list all its parameters, so stems come first.
const stems = Object.keys(leavesByStem)
  .map((stem) => [stem, declare(stem, { path: daily })])
  .filter(([, found]) => found.size);
const signals = firstRows
  .map((found) => Array.from(found, ({ path }) => path.split('.').pop()))
  .map((names) => names.filter((name) => ${SIGNAL_NAME}.test(name)));

for (const [stem] of stems) {
  for (const [rest, frequency] of Object.entries(leavesByStem[stem])) {
    declare(stem + rest, { path: daily, object: 1, writable: 1, value: times[frequency] });
  }
}
tables.forEach(({ path, leaves }, index) => {
  for (const leaf of leaves.concat(signals[index])) declare(path + '.*.' + leaf, { value: now });
});
`;

const PRESETS = [
  {
    name: PRESET_NAME,
    script: reportScript,
    // A modem that we wake, or that ends a test, is read only for what its tasks ask.
    events: { '6 CONNECTION REQUEST': false, '8 DIAGNOSTICS COMPLETE': false },
  },
  // In every session, or the operator's own presets would set their interval in the others.
  { name: `${PRESET_NAME}-interval`, script: intervalScript, events: {} },
];

export async function installPreset(nbi: Nbi): Promise<void> {
  const put = (path: string, body: string, type: string): Promise<unknown> =>
    nbi.call({ method: 'PUT', path, headers: { 'Content-Type': type }, body, accept: [200] });
  for (const { name, script, events } of PRESETS) {
    const preset = {
      weight: WEIGHT,
      channel: name,
      precondition: `Tags.${TAG} IS NOT NULL`,
      events,
      configurations: [{ type: 'provision', name }],
    };
    await put(`/provisions/${name}`, script(), 'text/plain');
    await put(`/presets/${name}`, JSON.stringify(preset), 'application/json');
  }
}

/** A modem that the ACS does not know yet is left as it is. */
export async function setTagged(nbi: Nbi, id: string, tagged: boolean): Promise<void> {
  const path = `/devices/${pathSegment(id)}/tags/${TAG}`;
  await nbi.call({ method: tagged ? 'POST' : 'DELETE', path, accept: [200, 404] });
}
