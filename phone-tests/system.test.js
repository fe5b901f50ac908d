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

test('signing out leaves no notification behind, and an expiry no question', async ({
  phone,
  demo,
}) => {
  const line = await demo.line('family', 'FTTC');
  await signIn(phone, 'family', { line: /FTTC/ });
  await phone.tap('Restart');
  await phone.see('Cancel');
  await line.flip('session', 'expire');
  await phone.skip(60_000);
  await phone.see('Sign in');
  await phone.until('the question to go', () => !phone.shows('Cancel'));

  await signIn(phone, 'family');
  for (const state of ['open', 'in_progress']) await line.flip('ticket', state);
  await phone.skip(10_000);
  await phone.until('the notification', () => phone.device.tray.size);
  await phone.tap('More', 'Settings', 'Sign out', 'Sign out');
  await phone.see('Sign in');
  await phone.until('an empty tray', () => phone.device.tray.size === 0);
});

test("network events that change nothing cost no login, on a box with one administrator's seat", async ({
  phone,
}) => {
  const logins = () => phone.requests.filter(({ url }) => /user\/(\w+_)?login$/.test(url)).length;
  await signIn(phone, 'family', { line: /FWA/ });
  const atFirst = logins();
  expect(atFirst).toBeGreaterThan(0);
  for (let events = 0; events < 5; events++) {
    await phone.useNetwork('WIFI');
    await phone.settle();
  }
  expect([logins(), phone.shows('Local')]).toEqual([atFirst, true]);

  // The change takes the Wi-Fi away and back, while Android goes on telling of the signal.
  await phone.openLink('/modem/wifi');
  await phone.tap('Edit, 5 GHz');
  await phone.type('Password', 'a-new-long-password');
  await phone.tap('Save', 'Save changes');
  await phone.until('the change to be confirmed', async () => {
    await phone.useNetwork('WIFI');
    await phone.settle();
    return phone.shows('Wi-Fi saved');
  });
  expect(logins()).toBeLessThanOrEqual(2 * atFirst);

  await phone.tap('Done');
  await phone.openLink('/modem');
  await phone.useNetwork('CELLULAR');
  await phone.see('Remote');
});
