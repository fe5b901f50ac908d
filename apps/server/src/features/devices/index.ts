import { deviceRoutes, macSchema, MINUTE, SECOND } from '@modem/core';
import { checked, type Feature } from '../../platform';
import { createDirectoryReader } from './directory';
import { deviceActivity, deviceHistory } from './history';
import { labelDevice, mergeDevices, unmergeDevice } from './labels';
import { forgetCounters } from './record';
import { expireDeviceHistory } from './retention';
import { addRoom, deleteRoom, listRooms } from './rooms';
import { announceStrangers } from './strangers';

export { recordDevices } from './record';

const checkedMac = (text: string): string =>
  checked(macSchema, text, 'a MAC address is written as aa:bb:cc:dd:ee:ff');

export const devicesFeature: Feature = (api, services) => {
  const { db, clock, jobs, onModemReplaced } = services;
  const readDirectory = createDirectoryReader(services);

  api.handle(deviceRoutes.directory, ({ line }) => readDirectory(line.id));
  api.handle(deviceRoutes.history, ({ line, params, query }) =>
    deviceHistory(db, line, checkedMac(params.mac), query.span, clock.now()),
  );
  api.handle(deviceRoutes.activity, ({ line, params }) =>
    deviceActivity(db, line, checkedMac(params.mac), clock.now()),
  );

  api.handle(deviceRoutes.label, ({ line, params, body }) =>
    labelDevice(db, line.id, checkedMac(params.mac), body),
  );
  api.handle(deviceRoutes.merge, ({ line, params, body }) =>
    mergeDevices(services, line.id, checkedMac(params.mac), body.mac),
  );
  api.handle(deviceRoutes.unmerge, ({ line, params }) =>
    unmergeDevice(services, line.id, checkedMac(params.mac), checkedMac(params.alias)),
  );

  api.handle(deviceRoutes.rooms, ({ line }) => listRooms(db, line.id));
  api.handle(deviceRoutes.addRoom, ({ line, body }) => addRoom(db, line.id, body.name));
  api.handle(deviceRoutes.deleteRoom, ({ line, params, query }) =>
    deleteRoom(db, line.id, params.roomId, query.revision),
  );

  onModemReplaced.push(forgetCounters);
  jobs.every('announce-strangers', 15 * SECOND, () => announceStrangers(services));
  jobs.every('expire-device-history', 10 * MINUTE, () => expireDeviceHistory(db, clock.now()));
};
