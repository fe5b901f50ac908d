// Each simulated home lives with its faults for 40 minutes, and is then judged in three ways.
import { ALL_PARTS, judgeLine, lineRoutes, mergeReadings, ModemError } from '@modem/core';
import { adslHome, companyOffice, fttcHome, ftthHome, fwaHome } from '@modem/simulator';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { declareOutage, readLineState } from '../../src/features/line-state';
import { startTestServer } from '../support/server';
import { addLine, pass, readAtHome } from './support';

const HOMES = {
  fibre: ftthHome,
  VDSL: fttcHome,
  ADSL: adslHome,
  FWA: fwaHome,
  office: () => companyOffice(250),
};

// The culprit from the LAN driver's reading alone (null: no LAN driver answers), from the ACS and
// the backend's facts alone, and from both, as the app has it at home.
// prettier-ignore
const SITUATIONS = [
  ['fibre', [], 'none', 'none', 'none'],
  ['VDSL', [], 'none', 'none', 'none'],
  ['ADSL', [], null, 'none', 'none'],
  ['FWA', [], 'none', 'none', 'none'],
  ['office', [], 'none', 'none', 'none'],
  ['fibre', ['device-offline'], 'none', 'none', 'none'],
  ['fibre', ['voice-unregistered'], 'none', 'none', 'none'],
  ['fibre', ['line-cut'], 'line', 'unknown', 'line'],
  ['VDSL', ['line-cut'], 'line', 'unknown', 'line'],
  ['ADSL', ['line-cut'], null, 'unknown', 'unknown'],
  ['FWA', ['line-cut'], 'line', 'unknown', 'line'],
  ['VDSL', ['line-training'], 'line', 'unknown', 'line'],
  ['fibre', ['weak-line'], 'line', 'line', 'line'],
  ['VDSL', ['weak-line'], 'line', 'line', 'line'],
  ['ADSL', ['weak-line'], null, 'line', 'line'],
  ['FWA', ['weak-line'], 'line', 'line', 'line'],
  ['VDSL', ['noisy-line'], 'line', 'line', 'line'],
  ['ADSL', ['noisy-line'], null, 'line', 'line'],
  ['FWA', ['noisy-line'], 'line', 'line', 'line'],
  // Drops show only over time, so one reading between two of them is healthy.
  ['fibre', ['flapping-line'], 'none', 'line', 'line'],
  ['VDSL', ['flapping-line'], 'none', 'line', 'line'],
  ['ADSL', ['flapping-line'], null, 'line', 'line'],
  ['FWA', ['flapping-line'], 'none', 'line', 'line'],
  ['fibre', ['no-session'], 'operator', 'unknown', 'operator'],
  ['VDSL', ['no-session'], 'operator', 'unknown', 'operator'],
  ['FWA', ['no-session'], 'operator', 'unknown', 'operator'],
  ['VDSL', ['dns-failing'], 'none', 'operator', 'operator'],
  ['fibre', ['powered-off'], null, 'unknown', 'unknown'],
  ['fibre', ['outage', 'line-cut'], 'line', 'operator', 'operator'],
  ['ADSL', ['outage', 'no-session'], null, 'operator', 'operator'],
  ['fibre', ['weak-device'], 'wifi', 'wifi', 'wifi'],
  ['ADSL', ['weak-device'], null, 'wifi', 'wifi'],
  ['VDSL', ['wifi-off'], null, 'wifi', 'wifi'],
  ['fibre', ['wifi-off'], null, 'wifi', 'wifi'],
  // Neither LAN protocol reports retries, and HiLink reports no signal for devices.
  ['VDSL', ['crowded-channel'], 'none', 'wifi', 'wifi'],
  ['FWA', ['weak-device'], 'none', 'wifi', 'wifi'],
  ['fibre', ['repeater-offline'], 'repeater', 'repeater', 'repeater'],
  ['fibre', ['weak-backhaul'], 'repeater', 'repeater', 'repeater'],
  // A LAN driver sees a full DSL line but not who fills it.
  ['VDSL', ['saturating-device'], 'unknown', 'device', 'device'],
  ['ADSL', ['saturating-device'], null, 'device', 'device'],
  ['VDSL', ['noisy-line', 'weak-device'], 'line', 'line', 'line'],
  ['VDSL', ['no-session', 'noisy-line'], 'operator', 'unknown', 'operator'],
  ['VDSL', ['weak-device', 'saturating-device'], 'wifi', 'wifi', 'wifi'],
  ['fibre', ['weak-backhaul', 'weak-device'], 'repeater', 'repeater', 'repeater'],
  ['fibre', ['line-cut', 'repeater-offline'], 'line', 'unknown', 'line'],
  ['FWA', ['weak-line', 'saturating-device'], 'line', 'line', 'line'],
].map(([kind, faults, lan, remote, both]) => ({ kind, faults, expected: { lan, remote, both } }));

let server;
const lines = new Map();

beforeAll(async () => {
  server = await startTestServer();
  for (const situation of SITUATIONS) {
    lines.set(situation, await addLine(server, HOMES[situation.kind]()));
  }
  await pass(server, 15);
  for (const [{ faults }, { id, home }] of lines) {
    for (const fault of faults) {
      if (fault === 'outage') await declareOutage(server.services, { area: id });
      else home.setFault(fault);
    }
  }
  await pass(server, 40);
  const phone = await server.signIn('home');
  for (const [{ faults }, { id }] of lines) {
    if (!faults.includes('dns-failing')) continue;
    await phone.call(lineRoutes.checkDns, { params: { id } });
  }
});
afterAll(() => server?.close());

test.each(SITUATIONS)('$kind with $faults', async (situation) => {
  const { id, home } = lines.get(situation);
  const { reading, facts } = await readLineState(server.db, id);
  const local = await readAtHome(home, ALL_PARTS).catch((error) => {
    if (error instanceof ModemError && error.code === 'unreachable') return null;
    throw error;
  });
  const blame = (...seen) => judgeLine(...seen, server.clock.now()).culprit;

  expect({
    lan: local && blame(local, null),
    remote: blame(reading, facts),
    both: blame(mergeReadings(local, reading), facts),
  }).toEqual(situation.expected);
});
