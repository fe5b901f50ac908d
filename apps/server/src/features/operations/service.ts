import {
  ApiError,
  isSwitchedOff,
  type Operation,
  type OperationOrigin,
  type OperationRequest,
} from '@modem/core';
import { createJob } from '@modem/operations';
import type { Services } from '../../platform';
import { firmwareFile } from '../firmware/catalogue';
import { findLine, remoteDriver } from '../lines/records';
import {
  findOperation,
  makeWayFor,
  sealJob,
  withLine,
  writeOperation,
  type LineWork,
} from './records';
import { driveOperation } from './worker';

export interface Submission {
  /** The caller's choice. Submitting an id again returns that operation, and sends nothing. */
  id: string;
  lineId: string;
  request: OperationRequest;
  origin: OperationOrigin;
}

/** As `submitOperation`, inside a transaction that already holds the line. */
export async function enqueueOperation(work: LineWork, submission: Submission): Promise<Operation> {
  const { services, tx, announcements } = work;
  const existing = await findOperation(tx, submission);
  if (existing) return existing.operation;
  const line = await findLine(tx, submission.lineId);
  if (!line) throw new ApiError('not-found', 'no such line');
  remoteDriver(services, line);

  const { request } = submission;
  if (isSwitchedOff(request, services.settings.FEATURES_OFF)) {
    throw new ApiError('unsupported', 'the operator has switched this off');
  }
  const file =
    request.kind === 'firmware' ? await firmwareFile(tx, line.id, request.version) : undefined;
  const job = createJob({ ...submission, file, route: 'remote' }, services.clock.now());
  await makeWayFor(work, job.operation);
  await writeOperation(work, job.operation, {
    dueAt: new Date(job.nextAt),
    sealedJob: sealJob(services, job),
  });
  announcements.push(() => driveOperation(services, job.operation));
  return job.operation;
}

/**
 * Has the server change a line's modem, and returns at once. Throws an `ApiError`: `conflict`
 * while another change is in the way, or `unsupported` if no ACS manages the line.
 */
export function submitOperation(services: Services, submission: Submission): Promise<Operation> {
  return withLine(services, submission.lineId, (work) => enqueueOperation(work, submission));
}
