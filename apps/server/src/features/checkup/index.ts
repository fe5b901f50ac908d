import { checkupRoutes, MINUTE } from '@modem/core';
import type { Feature } from '../../platform';
import { readSchedule, sendReminders, setSchedule } from './reminders';

export const checkupFeature: Feature = (api, services) => {
  const { db, jobs } = services;

  api.handle(checkupRoutes.checkupSchedule, ({ line }) => readSchedule(db, line.id));
  api.handle(checkupRoutes.setCheckupSchedule, ({ line, body }) =>
    setSchedule(services, line, body.frequency),
  );
  jobs.every('checkup-reminders', MINUTE, () => sendReminders(services));
};
