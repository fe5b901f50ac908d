import { route } from '../api';
import { checkupScheduleSchema } from './schedule';

export const checkupRoutes = {
  checkupSchedule: route({
    method: 'GET',
    path: '/lines/:id/checkup-schedule',
    summary: 'How often the customer is reminded to run a check-up',
    response: checkupScheduleSchema,
  }),
  setCheckupSchedule: route({
    method: 'PUT',
    path: '/lines/:id/checkup-schedule',
    summary: 'Set the check-up reminder, counted from today',
    body: checkupScheduleSchema.pick({ frequency: true }),
  }),
};
