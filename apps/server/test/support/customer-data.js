import { randomUUID } from 'node:crypto';
import {
  checkupRoutes,
  deviceRoutes,
  floorPlanRoutes,
  lineRoutes,
  lineTestRoutes,
  managedWifiRoutes,
  MINUTE,
  operationRoutes,
  peopleRoutes,
  pushRoutes,
  SECOND,
  supportRoutes,
  toInstant,
  wifiRoutes,
} from '@modem/core';

export const WIFI_PASSWORD = 'a-new-wifi-secret-4471';

/**
 * Has a customer use every feature that stores something. Gives the ids of what they made, by the
 * name that routes have for each, and a mark that their own texts carry.
 */
export async function useEveryFeature(server, phone) {
  const mark = `Mark-${phone.lineId}`;
  await phone.call(pushRoutes.register, { params: { token: mark } });
  await server.advance(6 * MINUTE);
  const { modem, networks, devices } = await phone.call(lineRoutes.snapshot, {
    query: { wake: 'now' },
  });
  const [{ mac }, { mac: alias }] = devices;

  const room = await phone.call(deviceRoutes.addRoom, { body: { name: mark } });
  const ids = {
    mac,
    alias,
    roomId: room.id,
    backupId: 'first-backup',
    operationId: 'first-change',
    testId: randomUUID(),
    personId: randomUUID(),
  };
  const params = ids;
  await phone.call(deviceRoutes.label, { params, body: { name: mark, roomId: room.id } });
  await phone.call(deviceRoutes.merge, { params, body: { mac: alias } });
  await phone.call(peopleRoutes.save, { params, body: { name: mark, macs: [mac], schedules: [] } });

  const changes = [{ band: '2.4', ssid: mark, password: WIFI_PASSWORD }];
  await phone.call(operationRoutes.submit, { params, body: { kind: 'wifi', changes } });
  while ((await phone.call(operationRoutes.get, { params })).state === 'running') {
    await server.advance(SECOND);
  }

  const state = {
    at: toInstant(server.clock.now()),
    model: modem.model,
    serial: modem.serial,
    networks,
  };
  await phone.call(wifiRoutes.createBackup, {
    params,
    body: { ...state, passwords: { 2.4: WIFI_PASSWORD } },
  });

  const drawn = { name: `${mark} 2`, x: 0, y: 0, w: 4, h: 3 };
  await phone.call(floorPlanRoutes.drawRoom, { body: drawn });
  const pin = { kind: 'modem', id: '', from: null, to: { x: 1, y: 1 } };
  await phone.call(floorPlanRoutes.movePin, { body: pin });
  await phone.call(managedWifiRoutes.setManagedWifi, { body: { enabled: true } });
  await phone.call(checkupRoutes.setCheckupSchedule, { body: { frequency: 'weekly' } });

  await phone.call(lineTestRoutes.startOnModem, { params, body: { kind: 'reach' } });
  while ((await phone.call(lineTestRoutes.onModem, { params })).state === 'running') {
    await server.advance(SECOND);
  }

  const report = { service: 'internet', description: `${mark} has no Internet`, slot: 'any' };
  await phone.call(supportRoutes.openTicket, { body: report });
  await server.flip(phone.lineId, 'outage', 'on');
  await phone.call(supportRoutes.chooseOutageSms, { body: { wanted: true } });
  return { ids, mark };
}
