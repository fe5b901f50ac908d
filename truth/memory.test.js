// What a phone at home adds to the line's memory.
import { lineRoutes, lineTestRoutes, timelineRoutes } from '@modem/core';
import { expect, onTestFinished, test } from 'vitest';
import { useWorld } from './support/play';
import { openScene } from './support/scene';

const world = useWorld();

async function open(options) {
  const scene = await openScene(world, { kind: 'VDSL', ...options });
  onTestFinished(async () => {
    await scene.close();
    expect(scene.phone.errors).toEqual([]);
  });
  scene.phone.socket.setState({ connected: true });
  const params = { id: scene.line.id };
  const sent = ({ path }) =>
    scene.phone.requests.filter(({ what }) => what === path.replace(':id', params.id)).length;
  const call = (route, query = {}) => scene.until(world.customer.call(route, { params, query }));
  return { scene, sent, call };
}

const findingsOf = (scene) => scene.picture().snapshot.verdict.findings.map(({ code }) => code);

test('delay is measured every two minutes on Home, and two poor rounds are noted', async () => {
  const { scene, call } = await open({ managed: false });
  await scene.wait(30);
  const { facts } = await call(lineRoutes.snapshot);
  expect(facts.pings).toMatchObject([{ by: 'phone', lost: 0, ms: scene.home.line().delayMs }]);

  scene.home.setFault('lossy-line');
  await scene.wait(170);
  expect(findingsOf(scene)).toEqual([]);
  await scene.wait(130);
  expect(findingsOf(scene)).toEqual(['phone-lag']);
});

test('nothing is measured away from home, on a socket opened there, or from another screen', async () => {
  const { scene, sent } = await open();
  const { phone } = scene;
  const reconnect = () => phone.socket.setState({ connected: true });
  for (const step of [
    () => (phone.place = 'mobile'),
    reconnect,
    () => (phone.place = 'home'),
    () => (scene.show('wifi'), reconnect()),
  ]) {
    step();
    await scene.wait(70);
  }
  expect(sent({ path: 'echo' })).toBe(0);

  scene.show('home');
  await scene.wait(20);
  expect(sent(lineTestRoutes.savePings)).toBe(1);
});

test('a fault that a phone sees for a minute is on the timeline of a line with no ACS', async () => {
  const { scene, sent, call } = await open({ managed: false });
  scene.home.setFault('noisy-line');
  scene.reload();
  scene.phone.requests.length = 0;
  await scene.wait(60);
  expect(await call(timelineRoutes.timeline)).toMatchObject([{ code: 'low-margin', to: null }]);

  scene.home.setFault('noisy-line', false);
  await scene.wait(90);
  const episodes = await call(timelineRoutes.timeline);
  expect(episodes.find(({ code }) => code === 'low-margin').to).not.toBeNull();
  expect(sent(lineRoutes.upload)).toBeLessThanOrEqual(4);
});

test('so is one between two reports to the ACS, and a sound line sends no reading', async () => {
  const { scene, sent, call } = await open();
  await scene.wait(10);
  expect(sent(lineRoutes.upload)).toBe(0);

  scene.home.setFault('cannot-be-woken');
  scene.home.setFault('noisy-line');
  scene.reload();
  await scene.wait(60);
  expect(await call(timelineRoutes.timeline)).toMatchObject([{ code: 'low-margin', to: null }]);
});

test('an accepted warning stays accepted after a reload with no backend', async () => {
  const { scene } = await open();
  scene.home.setFault('weak-device');
  await scene.wait(10);
  const [{ code, subject }] = scene.picture().snapshot.verdict.findings;
  await scene.until(scene.phone.line.setWarningAccepted({ code, subject }, true));
  expect(scene.picture().snapshot.verdict.culprit).toBe('none');

  scene.phone.backend = 'unreachable';
  scene.reload();
  await scene.wait(15);
  expect(scene.picture().claims.verdict).toMatchObject({
    standing: 'live',
    value: { culprit: 'none', findings: [{ code: 'weak-wifi', accepted: true }] },
  });
});
