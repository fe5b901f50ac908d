// A modem behind carrier NAT reports every 5 minutes, and cannot be asked in between.
import { REPORT_INTERVAL_MS, SECOND, SILENT_AFTER_MS } from '@modem/core';
import { expect, onTestFinished, test } from 'vitest';
import { falseClaims } from './support/claims';
import { useWorld } from './support/play';
import { openScene } from './support/scene';
import { STEPS } from './support/steps';

const world = useWorld();
const REPORT_S = REPORT_INTERVAL_MS / SECOND;
/** The app's next poll, and the backend's try at the modem. */
const POLL_S = 35;

const secondsToReport = () => Math.ceil(REPORT_S - ((world.clock.now() / SECOND) % REPORT_S));

/** The app opens away from home, so long before a report. */
async function openAway(beforeReportS = REPORT_S - 20) {
  await world.clock.pass((secondsToReport() + REPORT_S - beforeReportS) * SECOND);
  const scene = await openScene(world, { kind: 'fibre' });
  onTestFinished(scene.close);
  scene.home.setFault('cannot-be-woken');
  STEPS.move.take(scene, 'mobile');
  const verdict = () => scene.picture().claims.verdict;
  /** Every claim must hold each second. Gives the verdicts that were shown, live or old. */
  async function watch(seconds) {
    const shown = new Set();
    await scene.wait(seconds, () => {
      expect([...falseClaims(scene), ...scene.phone.errors]).toEqual([]);
      if (verdict().value) shown.add(verdict().value.code);
    });
    return [...shown];
  }
  return Object.assign(scene, { verdict, watch });
}

test.each([1, 2, 3, 4, 150])(
  'it is never called dead, with a report %i s after the app opens',
  async (seconds) => {
    const { watch } = await openAway(seconds);
    expect(await watch(seconds + 2 * POLL_S)).toEqual(['healthy']);
  },
);

test('its last report is shown with its time, also after a reload', async () => {
  const { watch, verdict, reload, phone, until, wait } = await openAway();
  await watch(5);
  await wait(120, () => void expect(verdict().checking).toBe(false));
  const { atMs } = verdict();
  expect(world.clock.now() - atMs).toBeGreaterThanOrEqual(120 * SECOND);
  reload();
  await watch(5);
  expect(verdict()).toMatchObject({ standing: 'old', atMs, checking: false });
  expect(await until(phone.line.checks.examine())).toBeNull();
});

test('the backend is asked once in each poll, since asking again brings nothing newer', async () => {
  const { watch, phone } = await openAway();
  await watch(10);
  phone.requests.length = 0;
  await watch(120);
  expect(phone.requests.filter(({ what }) => what.endsWith('/snapshot'))).toHaveLength(4);
});

test('a fault, and its end, each show with the next report', async () => {
  const { watch, verdict, home } = await openAway();
  for (const code of ['repeater-offline', 'healthy']) {
    home.setFault('repeater-offline', code !== 'healthy');
    await watch(secondsToReport() + POLL_S);
    expect(verdict()).toMatchObject({ standing: 'live', value: { code } });
  }
});

test('it is silent 12 minutes after its last report, until its next one', async () => {
  const { watch, verdict, home } = await openAway();
  await watch(5);
  home.setFault('powered-off');
  expect(await watch(SILENT_AFTER_MS / SECOND - 10)).toEqual(['healthy']);
  expect(verdict().standing).toBe('old');
  await watch(5 + POLL_S);
  expect(verdict()).toMatchObject({ standing: 'live', value: { code: 'modem-silent' } });
  home.setFault('powered-off', false);
  await watch(REPORT_S);
  expect(await watch(2 * POLL_S)).not.toContain('modem-silent');
});

test('it is live at home, and not called dead when the phone leaves', async () => {
  const scene = await openAway();
  await scene.watch(5);
  STEPS.move.take(scene, 'home');
  await scene.watch(70);
  expect(scene.verdict()).toMatchObject({ standing: 'live', source: 'local' });
  STEPS.move.take(scene, 'mobile');
  expect(await scene.watch(70)).toEqual(['healthy']);
  expect(scene.verdict().standing).toBe('old');
});
