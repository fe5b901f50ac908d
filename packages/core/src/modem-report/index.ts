import { z } from 'zod';
import { lanDriverKindSchema } from '../account';
import { route } from '../api';
import { modemErrorCodeSchema } from '../modem';
import { instantSchema } from '../time';

const recordedReplySchema = z.object({
  /** The method, the path and any SOAP action. */
  request: z.string(),
  at: instantSchema,
  status: z.number().optional(),
  body: z.string().optional(),
  /** In place of a status and a body. */
  failure: modemErrorCodeSchema.optional(),
});
export type RecordedReply = z.infer<typeof recordedReplySchema>;

const format = { modemReport: z.literal(1) };
const deviceReportSchema = z.object({
  ...format,
  driver: z.literal('tr069'),
  device: z.record(z.string(), z.unknown()),
});

/** A modem's raw replies, with every secret and identifier replaced. */
export const modemReportSchema = z.discriminatedUnion('driver', [
  z.object({
    ...format,
    driver: lanDriverKindSchema,
    /** Why the modem could not be read at all. */
    failure: modemErrorCodeSchema.nullable(),
    replies: z.array(recordedReplySchema),
  }),
  deviceReportSchema,
]);
export type ModemReport = z.infer<typeof modemReportSchema>;

export type DeviceReport = z.infer<typeof deviceReportSchema>;

export const formatModemReport = (report: ModemReport): string =>
  `${JSON.stringify(report, null, 1)}\n`;

export const modemReportRoutes = {
  report: route({
    method: 'GET',
    path: '/lines/:id/modem-report',
    summary: 'What the ACS knows of the modem, with every secret and identifier replaced',
    limits: { perMinute: 6 },
    response: deviceReportSchema,
  }),
};
