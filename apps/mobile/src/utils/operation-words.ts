import {
  modemErrorCodeSchema,
  portLabel,
  REPORT_WAIT_MS,
  type ChannelResult,
  type Operation,
  type RadioEdit,
  type RequestSummary,
  type SettingEdit,
  type WifiBand,
  type Language,
} from '@modem/core';
import { i18n } from '@/i18n';
import type { Tone } from '@/theme';
import { formats } from './format';

export interface Outcome {
  tone: Tone;
  title: string;
  message: string;
}

type Change = Extract<RequestSummary, { kind: 'wifi' }>['changes'][number];

const t = i18n.getFixedT(null, 'operations');

const bandName = (band: WifiBand): string =>
  band === 'guest' ? t('guest') : formats[i18n.language as Language].band(band);
const bandNames = (bands: { band: WifiBand }[]): string =>
  bands.map(({ band }) => bandName(band)).join(', ');
const sentences = (...all: (string | false | undefined)[]): string => all.filter(Boolean).join(' ');

export const subjectOf = ({
  kind,
}: RequestSummary): 'restart' | 'firmware' | 'reconnect' | 'radio' | 'settings' =>
  kind === 'restart' || kind === 'firmware' || kind === 'reconnect' || kind === 'radio'
    ? kind
    : 'settings';

const verbOf = (
  request: Extract<RequestSummary, { kind: 'block' }>,
): 'pause' | 'block' | 'unblock' =>
  request.pauseMinutes ? 'pause' : request.blocked ? 'block' : 'unblock';

export function describeRequest({ request }: Operation): string {
  if (request.kind === 'block') {
    return t(`title.${verbOf(request)}`, { name: request.name ?? request.mac });
  }
  const guestOnly = request.kind === 'wifi' && request.changes.every((c) => c.band === 'guest');
  return t(`title.${guestOnly ? 'guest' : request.kind}`);
}

function describeChange(change: Change): string {
  const { band, ssid, newPassword, security, enabled, hidden, channel, limitHours } = change;
  const parts = [
    enabled !== undefined && t(enabled ? 'change.on' : 'change.off'),
    ssid !== undefined && t('change.ssid', { ssid }),
    hidden !== undefined && t(hidden ? 'change.hidden' : 'change.visible'),
    newPassword && t('change.password'),
    security === 'mixed' ? 'WPA2 + WPA3' : security,
    channel === 'auto' ? t('change.auto') : channel && t('change.channel', { channel }),
    limitHours !== undefined &&
      (limitHours ? t('change.limit', { count: limitHours }) : t('change.noLimit')),
  ];
  return `${bandName(band)}: ${parts.filter(Boolean).join(', ')}`;
}

function describeChannel({ band, before, after, method }: ChannelResult): string {
  if (before === null || after === null) return `${bandName(band)}: ${t('change.auto')}`;
  const key = before !== after ? 'moved' : method === 'scan' ? 'best' : 'kept';
  return t(`channel.${key}`, { band: bandName(band), before, after });
}

function describeEdit(edit: SettingEdit, device: string | undefined): string[] {
  if (edit.type === 'dns') {
    return [
      t(edit.servers.length ? 'edit.dns' : 'edit.autoDns', { servers: edit.servers.join(', ') }),
    ];
  }
  if (edit.type === 'mobile-data') return [t(edit.enabled ? 'edit.dataOn' : 'edit.dataOff')];
  if (edit.type === 'fixed-address') {
    return [t(edit.ip ? 'edit.fixed' : 'edit.freed', { ip: edit.ip, name: device ?? edit.mac })];
  }
  const { add, remove } = edit;
  const gone =
    remove && (!add || portLabel(add) !== portLabel(remove))
      ? [t('edit.removed', { ports: portLabel(remove) })]
      : [];
  if (!add) return gone;
  return [
    ...gone,
    t(add.enabled ? 'edit.added' : 'edit.paused', {
      ports: portLabel(add),
      to: device ?? add.internalClient,
    }),
  ];
}

/** A mobile modem's setting, as a choice among others: "4G only". */
export function describeRadioValue(edit: RadioEdit): string {
  if (edit.type === 'antenna') return t(`radio.antennas.${edit.value}`);
  if (edit.type === 'band-lock')
    return edit.value.map((band) => `B${band}`).join(', ') || t('radio.allBands');
  if (edit.value.length === 1) return t('radio.only', { generation: edit.value[0] });
  return edit.value.join(' / ') || t('radio.anyNetwork');
}

const describeRadio = (edit: RadioEdit, was?: RadioEdit): string =>
  `${t(`radio.${edit.type}`)}: ${[was ?? [], edit].flat().map(describeRadioValue).join(' → ')}`;

export function describeChanges({ request, result, state }: Operation): string[] {
  switch (request.kind) {
    case 'wifi': {
      const limit = request.guestHours ? [t('change.hours', { count: request.guestHours })] : [];
      return [...request.changes.map(describeChange), ...limit];
    }
    case 'restore': {
      const skipped = request.skipped.map((band) => t('change.skipped', { band: bandName(band) }));
      return [...request.changes.map(describeChange), ...skipped];
    }
    case 'optimise':
      return state === 'done' ? result.channels.map(describeChannel) : [];
    case 'firmware': {
      if (state !== 'done') {
        const key = state === 'failed' ? 'notInstalled' : 'toVersion';
        return [t(`change.${key}`, { version: request.version })];
      }
      const version = result.firmware?.after ?? request.version;
      const before = result.firmware?.before;
      return [before && before !== version ? `${before} → ${version}` : version];
    }
    case 'block':
      return request.pauseMinutes ? [t('change.minutes', { count: request.pauseMinutes })] : [];
    case 'settings':
      return request.edits.flatMap((edit) => describeEdit(edit, request.name));
    case 'radio':
      return [describeRadio(request.edit, result.radio?.was)];
    case 'restart':
    case 'reconnect':
      return [];
  }
}

function describeSuccess({ request, result }: Operation): Omit<Outcome, 'tone'> {
  if (request.kind === 'block') {
    const message = t(result.unaddressed?.length ? 'done.unaddressed' : 'done.readBack');
    return { title: t(`done.${verbOf(request)}`), message };
  }
  if (request.kind === 'optimise') {
    const scanned = result.channels.some(({ method }) => method === 'scan');
    const key = result.unchanged ? (scanned ? 'best' : 'alreadyAuto') : 'optimise';
    const message = result.channels.map((each) => `${describeChannel(each)}.`).join('\n');
    return { title: t(`done.${key}`), message };
  }
  if (request.kind === 'firmware') {
    const message = t('done.version', { version: result.firmware?.after ?? request.version });
    return { title: t(result.unchanged ? 'done.current' : 'done.firmware'), message };
  }
  if (request.kind === 'restart') return { title: t('done.restart'), message: t('done.back') };
  const writeOnly = result.bands.some(({ password }) => password === 'accepted');
  const message = result.unchanged ? 'unchanged' : writeOnly ? 'writeOnly' : 'readBack';
  return { title: t(`done.${request.kind}`), message: t(`done.${message}`) };
}

function describeProblem({ request, problem, route, retryAfterS, result }: Operation): string {
  if (problem === 'silent' && result.phoneOffline) return t('problem.phone-offline');
  switch (problem) {
    case 'silent':
    case 'not-applied':
    case 'unverifiable':
      return t(`problem.${problem}.${subjectOf(request)}`);
    case 'unreachable':
      return t(`problem.unreachable.${route}`);
    case 'partly-applied':
    case 'undone':
    case 'undo-failed':
    case 'band-missing':
    case 'radio-off':
    case 'expired':
    case 'cancelled':
    case 'cannot-wake':
    case 'superseded':
    case 'phone-silent':
    case 'backend-silent':
    case 'acs-down':
      return t(`problem.${problem}`);
    default: {
      const code = modemErrorCodeSchema.catch('malformed').parse(problem);
      const wait = retryAfterS ? t('problem.wait', { count: Math.ceil(retryAfterS / 60) }) : '';
      return sentences(i18n.t(`shell:errors.modem.${code}`), wait);
    }
  }
}

/** What is known of each band, where that differs from "nothing changed". */
function describeBands({ result: { bands } }: Operation): string {
  const applied = bands.filter((each) => each.applied);
  const open = bands.filter((each) => !each.applied);
  const doubtful = open.filter(({ password }) => password === 'unconfirmed');
  const taken = open.filter(({ password }) => password && password !== 'unconfirmed');
  return sentences(
    applied.length > 0 && open.length > 0 && t('bands.applied', { bands: bandNames(applied) }),
    taken.length > 0 && t('bands.newPassword', { bands: bandNames(taken) }),
    doubtful.length > 0 && t('bands.eitherPassword', { bands: bandNames(doubtful) }),
  );
}

/** The modem answers and shows all else, but nothing has shown whether it took a password. */
export const lacksOnlyPasswordProof = ({ problem, result }: Operation): boolean =>
  problem === 'unverifiable' && result.bands.some(({ password }) => password === 'unconfirmed');

const afterReport = ({ kind }: Pick<RequestSummary, 'kind'>): string =>
  t(kind === 'restart' ? 'byReport.thenRestart' : 'byReport.thenConfirm');

export const describeWaitAhead = (request: Pick<RequestSummary, 'kind'>): string =>
  sentences(t('byReport.ahead'), afterReport(request));

/** The whole wait for a modem that takes and confirms changes only when it reports. */
function describeWait({ request, stage, startedAt }: Operation, dueAt: string): Outcome {
  const { time } = formats[i18n.language as Language];
  const times = { due: time(dueAt), limit: time(Date.parse(startedAt) + REPORT_WAIT_MS) };
  if (stage !== 'queued') {
    return { tone: 'accent', title: t('byReport.sent'), message: t('byReport.confirming', times) };
  }
  const message = sentences(
    t('byReport.why', times),
    afterReport(request),
    t('byReport.limit', times),
  );
  return { tone: 'accent', title: t('byReport.title'), message };
}

export function describeOutcome(operation: Operation): Outcome {
  const { request, state, stage, route } = operation;
  if (state === 'done') return { tone: 'good', ...describeSuccess(operation) };
  const { reportDueAt, problem } = operation;
  if (state === 'running' && reportDueAt && (stage === 'queued' || stage === 'settling')) {
    return describeWait(operation, reportDueAt);
  }
  if (state === 'failed' && problem === 'cancelled') {
    return { tone: 'accent', title: t('byReport.cancelled'), message: t('problem.cancelled') };
  }
  if (state === 'running' && stage === 'settling') {
    const advice = request.kind === 'block' || request.kind === 'radio' ? request.kind : route;
    const message = sentences(describeBands(operation), t(`settling.${advice}`));
    return { tone: 'warn', title: t('settling.title'), message };
  }
  if (state === 'running') {
    return {
      tone: 'accent',
      title: t(`running.${request.kind}`),
      message: t(`meanwhile.${subjectOf(request)}`),
    };
  }
  if (lacksOnlyPasswordProof(operation)) {
    return { tone: 'warn', title: t('unproven.title'), message: t('unproven.message') };
  }
  const message = sentences(describeProblem(operation), describeBands(operation));
  return state === 'failed'
    ? { tone: 'bad', title: t(`failed.${request.kind}`), message }
    : { tone: 'warn', title: t('unknown'), message };
}
