import {
  ApiError,
  hasFullSupport,
  SECOND,
  supportedServices,
  supportRoutes,
  type AccountKind,
  type LineService,
} from '@modem/core';
import type { Feature } from '../../platform';
import { batched } from '../../platform/batch';
import type { LineRecord } from '../../platform/customers/schema';
import { residentialOnly } from '../../platform/guard';
import { checkedId } from '../content';
import { createAssistant } from './assistant/answer';
import {
  announceOutage,
  chooseOutageSms,
  endOutage,
  listOutages,
  readOutageStatuses,
} from './outages';
import { sendDueSms } from './sms';
import { listTickets, listTicketsForTechnicians, moveTicket, openTicket } from './tickets';
import { listTvModels, saveTvModel, withdrawTvModel } from './tv-models';

const SMS_SWEEP_MS = 30 * SECOND;

function requireService(kind: AccountKind, line: LineRecord, service: LineService): void {
  if (supportedServices(kind, line).includes(service)) return;
  throw hasFullSupport(kind)
    ? new ApiError('unsupported', 'this line has no TV service', { reason: 'no-tv' })
    : residentialOnly();
}

export const supportFeature: Feature = (api, services) => {
  const { db, jobs, webhooks } = services;
  const sendSms = (): Promise<void> => sendDueSms(services);
  const answer = createAssistant(services);

  api.handle(supportRoutes.tickets, ({ line }) => listTickets(db, line.id));
  api.handle(supportRoutes.openTicket, ({ caller, line, body }) => {
    requireService(caller.kind, line, body.service);
    return openTicket(services, line, body);
  });
  api.handle(supportRoutes.allTickets, ({ query }) => listTicketsForTechnicians(db, query));
  api.handle(supportRoutes.moveTicket, ({ params, body }) =>
    moveTicket(services, params.ticketId, body),
  );

  // A whole area's phones ask within seconds of an alert.
  const readOutage = batched((lineIds: string[]) => readOutageStatuses(services, lineIds));
  api.handle(supportRoutes.outage, ({ line }) => readOutage(line.id));
  api.handle(supportRoutes.chooseOutageSms, ({ line, body }) =>
    chooseOutageSms(services, line, body),
  );
  api.handle(supportRoutes.allOutages, () => listOutages(db));
  api.handle(supportRoutes.declareOutage, ({ params, body: { expectedFix } }) =>
    announceOutage(services, params.area, expectedFix ? new Date(expectedFix) : null),
  );
  api.handle(supportRoutes.resolveOutage, async ({ params }) => {
    await endOutage(services, params.area);
    jobs.spawn('send-sms', sendSms);
  });
  if (webhooks.sms) jobs.every('send-sms', SMS_SWEEP_MS, sendSms);

  api.handle(supportRoutes.lineTvModels, ({ caller, line }) => {
    requireService(caller.kind, line, 'tv');
    return listTvModels(db);
  });
  api.handle(supportRoutes.tvModels, () => listTvModels(db));
  api.handle(supportRoutes.saveTvModel, ({ params, body }) =>
    saveTvModel(db, { ...body, id: checkedId(params.modelId) }),
  );
  api.handle(supportRoutes.withdrawTvModel, ({ params }) => withdrawTvModel(db, params.modelId));

  api.handle(supportRoutes.ask, ({ line, body }) => answer(line, body.question));
};
