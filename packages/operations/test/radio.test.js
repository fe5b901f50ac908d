import { DAY, MINUTE } from '@modem/core';
import { describe, expect, test } from 'vitest';
import { createRig, FAMILIES } from './rig.js';

const radio = (type, value) => ({ kind: 'radio', edit: { type, value } });
const DONE = { state: 'done', problem: null };
const UNDONE = { state: 'failed', problem: 'undone' };
const DEAD_BAND = radio('band-lock', [28]);
const isWrite = ({ method, path }) => method === 'POST' && /net-mode|antenna/.test(path);

test.each(Object.keys(FAMILIES).filter((family) => family !== 'hilink'))(
  '%s refuses unsent',
  async (family) => {
    const rig = await createRig(family);
    expect(await rig.run(DEAD_BAND)).toMatchObject({ problem: 'unsupported', sentAt: null });
  },
);

describe.each(['new', 'old'])('HiLink, %s firmware', (firmware) => {
  const setUp = () => createRig('hilink', { hilink: { firmware } });

  test('each setting leaves the others, and tells the signal before and after', async () => {
    const rig = await setUp();
    const untuned = rig.home.tuning();
    rig.home.setAntenna('external');
    expect(await rig.run(radio('network-mode', ['4G']))).toMatchObject(DONE);
    const { before, after } = (await rig.run(radio('band-lock', [20, 38]))).result.radio;
    expect([before.band, after.band]).toEqual(['B3', 'B20']);
    expect(after.rsrp).toBeGreaterThan(before.rsrp + 5);
    expect(await rig.run(radio('antenna', 'internal'))).toMatchObject(DONE);
    expect(rig.home.tuning()).toEqual({ mode: '4G', bands: [20, 38], antenna: 'internal' });
    for (const request of [
      radio('network-mode', []),
      radio('band-lock', []),
      radio('antenna', 'auto'),
    ]) {
      expect(await rig.run(request)).toMatchObject(DONE);
    }
    expect(rig.home.tuning()).toEqual(untuned);
  });

  test.each([
    DEAD_BAND,
    radio('antenna', 'external'),
    radio('network-mode', [firmware === 'new' ? '5G' : '3G']),
  ])('a $edit.type that leaves no network is undone', async (request) => {
    const rig = await setUp();
    await rig.run(radio('band-lock', [3, 7]));
    const before = rig.home.tuning();
    expect(await rig.run(request)).toMatchObject(UNDONE);
    expect([rig.home.tuning(), rig.home.line().online]).toEqual([before, true]);
  });
});

test('killed at any save and opened a day later, it leaves the line online', async () => {
  for (let fatal = 1, died = true; died; fatal += fatal < 4 || fatal > 16 ? 1 : 6) {
    const rig = await createRig('hilink');
    const before = rig.home.tuning();
    let saves = 0;
    const save = (job) => (++saves === fatal ? Promise.reject(new Error('killed')) : rig.save(job));
    died = await rig.run(DEAD_BAND, { save }).then(
      () => saves >= fatal,
      () => true,
    );
    await rig.clock.advance(DAY);
    expect((await rig.resume()).state, `save ${fatal}`).toBe('failed');
    expect([rig.home.tuning(), rig.home.line().online], `save ${fatal}`).toEqual([before, true]);
  }
});

test.each([
  [1, 'request'],
  [1, 'reply'],
  [2, 'request'],
  [2, 'reply'],
])('it is undone though write %i loses its %s', async (nth, lost) => {
  const rig = await createRig('hilink');
  let writes = 0;
  rig.link.drop = (request) => isWrite(request) && ++writes === nth && lost;
  expect(await rig.run(DEAD_BAND)).toMatchObject(UNDONE);
  expect(rig.home.line().online).toBe(true);
});

test('a phone that leaves the Wi-Fi undoes it on its return', async () => {
  const rig = await createRig('hilink');
  const { sentAt } = await rig.run(DEAD_BAND, { until: (operation) => operation.sentAt });
  rig.home.setFault('phone-away');
  await rig.resume({ until: () => rig.clock.now() > Date.parse(sentAt) + 10 * MINUTE });
  rig.home.setFault('phone-away', false);
  expect(await rig.resume()).toMatchObject(UNDONE);
});

test('a modem that ignores the change, or the undoing, is not believed', async () => {
  const rig = await createRig('hilink');
  await rig.run(DEAD_BAND, { until: ({ sentAt }) => sentAt });
  rig.home.setFault('ignores-changes');
  expect((await rig.resume()).problem).toBe('undo-failed');
  expect((await rig.run(radio('band-lock', []))).problem).toBe('not-applied');
});

test('on a line that two settings keep down, mending the first is kept', async () => {
  const rig = await createRig('hilink');
  rig.home.tune({ mode: '5G', bands: [28] });
  expect(await rig.run(radio('network-mode', []))).toMatchObject(DONE);
  expect(await rig.run(radio('band-lock', []))).toMatchObject(DONE);
  expect(rig.home.line().online).toBe(true);
});

test('a band or mode that the modem does not list is refused unsent', async () => {
  const rig = await createRig('hilink');
  for (const request of [radio('band-lock', [3, 71]), radio('network-mode', ['2G'])]) {
    expect(await rig.run(request)).toMatchObject({ problem: 'rejected', sentAt: null });
  }
});
