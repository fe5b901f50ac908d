// What the random sequences cannot ask for: that the app says the right thing, and cheaply.
import { historyRoutes } from '@modem/core';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createPhone } from './support/phone';
import { useWorld } from './support/play';
import { openScene } from './support/scene';

const world = useWorld();

async function onHome(options) {
  const scene = await openScene(world, options);
  onTestFinished(() => scene.close());
  await scene.wait(20);
  return scene;
}

const said = (scene) => {
  const { standing, value } = scene.picture().claims.verdict;
  return `${standing} ${value?.code}`;
};

describe.each([true, false])('on a line whose `managed` is %s', (managed) => {
  test.each([
    ['fibre', 'powered-off', 'modem-silent'],
    ['FWA', 'powered-off', 'modem-silent'],
    ['FWA', 'line-cut', 'no-cell'],
    ['VDSL', 'line-cut', 'link-down'],
    ['ADSL', 'line-cut', 'no-internet'],
  ])('%s with %s reads as %s within 15 s', async (kind, fault, code) => {
    const scene = await onHome({ kind, managed, clings: true });
    scene.home.setFault(fault);
    await scene.wait(15);
    expect(said(scene)).toBe(`live ${code}`);
  });

  test('a drop that the phone watched is in the history at once, and counts once', async () => {
    const scene = await onHome({ kind: 'VDSL', managed });
    const input = { params: { id: scene.line.id }, query: { range: '24h' } };
    const drops = async () =>
      (await scene.until(world.customer.call(historyRoutes.history, input))).drops;
    scene.home.setFault('line-cut');
    await scene.wait(30);
    scene.home.setFault('line-cut', false);
    const blamed = new Set();
    await scene.wait(120, () => {
      blamed.add(scene.picture().claims.verdict.value.culprit);
      return scene.home.line().online;
    });
    await scene.wait(20);
    expect(blamed).not.toContain('operator');
    expect(await drops()).toHaveLength(1);
    await scene.wait(330);
    await scene.sweep();
    expect(await drops()).toHaveLength(1);
  });
});

test('with the line cut and no backend, a fresh start says that the Internet seems down', async () => {
  const scene = await onHome({ kind: 'ADSL' });
  scene.phone.close();
  scene.home.setFault('line-cut');
  await scene.wait(5);
  scene.reload();
  expect(said(scene)).toMatch(/^old /);
  await scene.wait(5);
  expect(said(scene)).toBe('live no-internet');
});

test('when only the backend fails, the fault is ours', async () => {
  const scene = await onHome({ kind: 'ADSL' });
  scene.phone.backend = 'unreachable';
  await scene.wait(35);
  expect(said(scene)).toMatch(/^old /);
  expect(scene.picture().faultIsOurs).toBe(true);
});

test("a phone that finds HiLink's one seat taken logs in once it is free", async () => {
  const scene = await onHome({ kind: 'FWA' });
  const other = createPhone(world, scene.line);
  onTestFinished(other.close);
  const { routes } = other.open();
  await scene.wait(5);
  expect(routes.getState().mode.lan.cause).toBe('login-taken');
  scene.phone.close();
  await scene.wait(120);
  expect(routes.getState().mode.lan.status).toBe('local');
});

test("a probe's brief reading keeps HiLink's offer of firmware", async () => {
  const scene = await onHome({ kind: 'FWA', managed: false });
  const offer = () => scene.picture().snapshot.modem.offeredFirmware;
  const offered = offer();
  expect(offered).toEqual(expect.any(String));
  await scene.until(scene.phone.line.lan.probe());
  expect(offer()).toBe(offered);
});

test.each(['fibre', 'FWA', 'ADSL'])(
  '%s costs at most 34 requests a minute on Home, and none unwatched',
  async (kind) => {
    const scene = await onHome({ kind });
    const { requests } = scene.phone;
    await scene.wait(40);
    requests.length = 0;
    await scene.wait(240);
    expect(requests.length / 4).toBeLessThanOrEqual(34);

    scene.phone.setForeground(false);
    await scene.wait(15);
    requests.length = 0;
    await scene.wait(120);
    expect(requests).toEqual([]);
  },
);
