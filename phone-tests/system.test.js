// What only a phone's system brings out.
import { expect } from 'vitest';
import { os, signIn, test } from './support/fixtures.js';

const prompts = (phone, name) => phone.callsTo(`Permission.${name}`).length;

test('a fresh install asks to notify, and hears pushes where sockets are blocked', async ({
  phone,
  demo,
}) => {
  const line = await demo.line('home');
  phone.device.blocksSockets = true;
  await signIn(phone, 'home');
  await phone.until('pushes', () => phone.requests.some(({ url }) => url.endsWith('/messages')));
  for (const state of ['open', 'in_progress', 'scheduled']) await line.flip('ticket', state);

  await phone.skip(10_000);
  await phone.until('both notifications', () => phone.device.tray.size >= 2);
  expect(prompts(phone, 'notifications')).toBe(1);
});

test('Scan asks once for the camera, takes a refusal, and never asks when allowed', async ({
  phone,
}) => {
  const camera = () => phone.views().some(({ type }) => type.includes('ExpoCamera'));
  phone.device.allows = false;
  await signIn(phone, 'home');
  await phone.tap('More', 'Scan modem QR');
  await phone.see('Retry');
  expect([prompts(phone, 'camera'), phone.shows('Open settings')]).toEqual([1, os === 'ios']);

  phone.device.allows = true;
  if (os === 'ios') phone.device.permissions.camera.granted = true;
  await phone.tap('Retry');
  await phone.until('the camera', camera);
  await phone.tap('Back', 'Scan modem QR');
  await phone.until('the camera again', camera);
  expect(prompts(phone, 'camera')).toBe(os === 'ios' ? 1 : 2);
});

// The host itself fails a test in which Modals nest, or come and go together.
test('sheets and questions follow one another in one Modal, in any orientation', async ({
  phone,
}) => {
  const modals = () => phone.views().filter(({ type }) => type.endsWith('ModalHostView'));
  const allClosed = () => phone.until('the sheet to close', () => modals().length === 0);
  await signIn(phone, 'home');

  await phone.openLink('/modem/floor-plan');
  await phone.tap('Add a room');
  if (os === 'ios') expect(modals()[0].props.supportedOrientations).toContain('landscape');
  await phone.type('Name', 'Kitchen');
  await phone.settle();
  // Setting a field's text from JavaScript would move its caret.
  expect(phone.callsTo('Fabric.dispatchCommand').map(({ args }) => args[1])).not.toContain(
    'setTextAndSelection',
  );
  await phone.tap('Close', 'Discard');
  await allClosed();

  await phone.openLink('/modem/devices');
  await phone.tap('Bedroom TV', 'Merge with another entry', 'PlayStation 5', 'Merge');
  await allClosed();
});
