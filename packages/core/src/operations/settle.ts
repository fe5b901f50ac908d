// Only its owner sends an operation's commands, but anyone who reads the modem may settle it.
import { partObservedMs, serialsDiffer, type Reading, type WifiBand } from '../modem';
import { radioShows, settingsShow } from '../settings';
import { HOUR, MINUTE, SECOND, toInstant } from '../time';
import { mainNetwork } from '../wifi';
import type { BandResult, Operation, OperationOutcome } from './operation';
import { passwordTaken, type Evidence } from './password-evidence';
import { blockAddresses, changedFields, networkShows, type BlockRequest } from './request';
import { isConclusive, OPERATION_LIMIT_MS, requestsOverlap, takesModemDown } from './rules';

/** A start later than this after the command is some other restart, such as a power cut. */
export const OWN_RESTART_WITHIN_MS = HOUR;
/** Some modems restart twice in an update, so the old version counts only after this long up. */
export const STABLE_UPTIME_MS = 5 * MINUTE;
/** The sender's clock and the reader's differ, and readings take time to arrive. */
const SLACK_MS = 20 * SECOND;
/** With no word of when it was sent, it may have waited this long for the modem's report. */
const SENT_WITHIN_MS = 15 * MINUTE;

type Verdict = boolean | null;

/** Only its owner can judge what may yet be sent: a running setting, or anything that is queued. */
export const awaitsEvidence = (operation: Operation): boolean =>
  !isConclusive(operation) &&
  operation.problem !== 'superseded' &&
  (operation.state !== 'running' ||
    (takesModemDown(operation.request) && operation.stage !== 'queued'));

export const sentOrStartedMs = ({ sentAt, startedAt }: Operation): number =>
  Date.parse(sentAt ?? startedAt);

/** From when a modem that does not show the change never will. */
function lastChanceMs(operation: Operation): number {
  const { request, problem, sentAt, finishedAt } = operation;
  const ownerHeard = problem !== 'phone-silent' && problem !== 'backend-silent';
  if (finishedAt && ownerHeard) return Date.parse(finishedAt);
  const limitMs = OPERATION_LIMIT_MS[request.kind] + (sentAt ? 0 : SENT_WITHIN_MS);
  return sentOrStartedMs(operation) + limitMs;
}

function conclude(
  { result }: Operation,
  verdicts: Verdict[],
  tooLate: boolean,
): OperationOutcome | null {
  if (verdicts.length > 0 && verdicts.every(Boolean)) {
    return { state: 'done', problem: null, result };
  }
  if (!tooLate || !verdicts.includes(false)) return null;
  const problem = verdicts.includes(true) ? 'partly-applied' : 'not-applied';
  return { state: 'failed', problem, result };
}

function judgeReboot(operation: Operation, reading: Reading): OperationOutcome | null {
  const { request, result } = operation;
  const [atMs, sentMs] = [partObservedMs(reading, 'modem') ?? 0, sentOrStartedMs(operation)];
  if (!reading.modem || atMs <= sentMs) return null;
  const { uptimeS, firmware: after } = reading.modem;
  const bootMs = uptimeS === null ? null : atMs - uptimeS * SECOND;
  const restarted = bootMs === null ? null : bootMs > sentMs - SLACK_MS;
  const tooLate = atMs >= lastChanceMs(operation);

  if (request.kind !== 'firmware') {
    // A start shortly before the command may be one after it, by a clock that is behind.
    const isNear = bootMs !== null && Math.abs(bootMs - sentMs) <= OWN_RESTART_WITHIN_MS;
    return conclude(operation, [restarted === isNear ? restarted : null], tooLate);
  }
  if (after === null) return null;
  const before = result.firmware?.before ?? null;
  const updated = after === request.version || (before !== null && after !== before);
  const rolledBack = !!restarted && (uptimeS ?? 0) * SECOND > STABLE_UPTIME_MS;
  const read = { ...operation, result: { ...result, firmware: { before, after } } };
  return conclude(read, [updated], tooLate || rolledBack);
}

/** Whether the line is online on a session that began with the command; null if its age is unknown. */
export function hasRedialled(reading: Reading, sentMs: number): boolean | null {
  const { online, sessionUptimeS = null } = reading.line ?? {};
  const atMs = partObservedMs(reading, 'line') ?? 0;
  if (!online || atMs <= sentMs) return false;
  if (sessionUptimeS === null) return null;
  const afterMs = atMs - sessionUptimeS * SECOND - sentMs;
  return afterMs > -2 * SECOND && afterMs <= OPERATION_LIMIT_MS.reconnect;
}

/** Only a session from before the command shows that it failed. A much later one shows nothing. */
function judgeReconnect(operation: Operation, reading: Reading): OperationOutcome | null {
  const [atMs, sentMs] = [partObservedMs(reading, 'line') ?? 0, sentOrStartedMs(operation)];
  const isOld = atMs - (reading.line?.sessionUptimeS ?? 0) * SECOND < sentMs - SLACK_MS;
  const verdict = hasRedialled(reading, sentMs) || (isOld ? false : null);
  return conclude(operation, [verdict], atMs >= lastChanceMs(operation));
}

function judgeBlock(
  operation: Operation,
  request: BlockRequest,
  reading: Reading,
): OperationOutcome | null {
  const atMs = partObservedMs(reading, 'devices') ?? 0;
  if (atMs <= sentOrStartedMs(operation)) return null;
  const verdicts = blockAddresses(request).map((mac) => {
    const blocked = reading.devices?.find((device) => device.mac === mac)?.blocked ?? null;
    return blocked === null ? null : blocked === request.blocked;
  });
  return conclude(operation, verdicts, atMs >= lastChanceMs(operation));
}

function judgeSettings(
  operation: Operation,
  { reading, settings }: Evidence,
): OperationOutcome | null {
  const { request } = operation;
  if (!settings || settings.askedMs <= sentOrStartedMs(operation)) return null;
  const verdicts: Verdict[] =
    request.kind === 'settings'
      ? request.edits.map((edit) => settingsShow(settings.value, edit))
      : [];
  if (request.kind === 'radio') {
    // While the line is away, its owner may yet come back and undo it.
    const isLate = (partObservedMs(reading, 'line') ?? 0) > sentOrStartedMs(operation) + SLACK_MS;
    verdicts.push(
      radioShows(settings.value, request.edit) && ((isLate && reading.line?.online) || null),
    );
  }
  return conclude(operation, verdicts, settings.askedMs >= lastChanceMs(operation));
}

function judgeWifi(operation: Operation, evidence: Evidence): OperationOutcome | null {
  const { request, result } = operation;
  const atMs = partObservedMs(evidence.reading, 'networks') ?? 0;
  if (atMs <= sentOrStartedMs(operation)) return null;
  const now = (band: WifiBand) => mainNetwork(evidence.reading.networks ?? [], band);
  const tooLate = atMs >= lastChanceMs(operation);

  if (!('changes' in request)) {
    const channels = result.channels.map((each) => ({
      ...each,
      after: now(each.band)?.channel ?? null,
    }));
    const bands = result.bands.map((sent) => {
      const {
        method,
        before,
        after = null,
      } = channels.find(({ band }) => band === sent.band) ?? {};
      const moved = method === 'auto' ? now(sent.band)?.autoChannel : after && after !== before;
      return { ...sent, applied: !!moved };
    });
    const read = { ...operation, result: { ...result, channels, bands } };
    return conclude(
      read,
      bands.map(({ applied }) => applied),
      tooLate,
    );
  }

  const judged = request.changes.map(({ newPassword, ...change }) => {
    const { band } = change;
    const earlier = result.bands.find((each) => each.band === band);
    const taken = newPassword ? passwordTaken(operation, band, evidence) : null;
    const verdicts = changedFields(change).map((field) =>
      field === 'password' ? null : networkShows(now(band), change, field),
    );
    if (newPassword) verdicts.push(taken);
    let password: BandResult['password'] = null;
    if (newPassword && taken !== false) password = taken ? 'accepted' : 'unconfirmed';
    return {
      verdicts,
      taken,
      band: { ...earlier, band, applied: verdicts.every(Boolean), password },
    };
  });
  const read = { ...operation, result: { ...result, bands: judged.map(({ band }) => band) } };
  // Its owner saw all the rest, and lacked only the word on the passphrase.
  const answered =
    operation.problem === 'unverifiable' && judged.some(({ taken }) => taken === false);
  return conclude(
    read,
    judged.flatMap(({ verdicts }) => verdicts),
    tooLate || answered,
  );
}

/** Whether what the modem shows now may be the work of a later operation. */
const overwrites = (later: Operation, { request, startedAt }: Operation): boolean =>
  later.startedAt > startedAt &&
  (later.sentAt !== null || !isConclusive(later)) &&
  (requestsOverlap(later.request, request) ||
    (takesModemDown(request) && [request.kind, 'firmware'].includes(later.request.kind)));

/** How an operation ended, if the evidence now says. `others` are the line's other operations. */
export function outcomeShown(
  operation: Operation,
  others: readonly Operation[],
  evidence: Evidence,
): OperationOutcome | null {
  const { request, result } = operation;
  const { reading } = evidence;
  if (!awaitsEvidence(operation) || others.some((other) => overwrites(other, operation)))
    return null;
  if (serialsDiffer(result.serial, reading.modem?.serial)) return null;
  if (takesModemDown(request)) return judgeReboot(operation, reading);
  if (request.kind === 'reconnect') return judgeReconnect(operation, reading);
  if (request.kind === 'settings' || request.kind === 'radio')
    return judgeSettings(operation, evidence);
  if (request.kind === 'block') return judgeBlock(operation, request, reading);
  return judgeWifi(operation, evidence);
}

/** An operation that had ended keeps its time, from which a timer may be running. */
export const withOutcome = (
  operation: Operation,
  outcome: OperationOutcome,
  nowMs: number,
): Operation => ({
  ...operation,
  ...outcome,
  finishedAt: operation.finishedAt ?? toInstant(nowMs),
});
