import { homeRoutes, MINUTE, SECOND } from '@modem/core';
import type { Feature } from '../../platform';
import { changeRoom, drawRoom, movePin, readPlan, saveReading } from './floor-plan';
import { readManagedWifi, setManagedWifi } from './managed';
import { optimiseNightly } from './nightly';
import { readSchedule, sendReminders, setSchedule } from './reminders';

export const homeFeature: Feature = (api, services) => {
  const { db, clock, jobs } = services;

  api.handle(homeRoutes.plan, ({ line }) => readPlan(db, line.id));
  api.handle(homeRoutes.drawRoom, ({ line, body }) => drawRoom(db, line.id, body));
  api.handle(homeRoutes.changeRoom, ({ line, params, body }) =>
    changeRoom(db, line.id, params.roomId, body),
  );
  api.handle(homeRoutes.movePin, ({ line, body }) => movePin(db, line.id, body));
  api.handle(homeRoutes.saveReading, ({ line, params, body }) =>
    saveReading(db, line.id, params.roomId, body, clock.now()),
  );

  api.handle(homeRoutes.managedWifi, ({ line }) => readManagedWifi(db, line.id));
  api.handle(homeRoutes.setManagedWifi, ({ line, body }) =>
    setManagedWifi(services, line, body.enabled),
  );
  jobs.every('optimise-wifi', 30 * SECOND, () => optimiseNightly(services));

  api.handle(homeRoutes.checkupSchedule, ({ line }) => readSchedule(db, line.id));
  api.handle(homeRoutes.setCheckupSchedule, ({ line, body }) =>
    setSchedule(services, line, body.frequency),
  );
  jobs.every('checkup-reminders', MINUTE, () => sendReminders(services));
};
