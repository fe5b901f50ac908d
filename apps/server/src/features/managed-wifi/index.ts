import { managedWifiRoutes, SECOND } from '@modem/core';
import type { Feature } from '../../platform';
import { optimiseNightly } from './nightly';
import { readManagedWifi, setManagedWifi } from './state';

export const managedWifiFeature: Feature = (api, services) => {
  const { db, jobs } = services;

  api.handle(managedWifiRoutes.managedWifi, ({ line }) => readManagedWifi(db, line.id));
  api.handle(managedWifiRoutes.setManagedWifi, ({ line, body }) =>
    setManagedWifi(services, line, body.enabled),
  );
  jobs.every('optimise-wifi', 30 * SECOND, () => optimiseNightly(services));
};
