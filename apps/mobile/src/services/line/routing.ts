// The only choice between the LAN and the backend for a command.
import {
  capabilitiesNeeded,
  featuresNeeded,
  timerChange,
  type Capability,
  type LanDriverKind,
  type ModemSettings,
  type OperationRequest,
  type SettingFeature,
  type Source,
} from '@modem/core';
import { readsLocally, type ModeState } from './mode';

export interface RouteFacts {
  mode: ModeState;
  remoteCapabilities: Capability[] | undefined;
  /** The version that the modem has found by itself, which is all that it installs on the LAN. */
  foundFirmware: string | null | undefined;
  lanDriver: LanDriverKind | null;
  /** The modem says at home that its line is down, so the backend has no way to it. */
  lineDown: boolean;
  /** As each route last gave them, with what it can change. */
  settings?: Record<Source, ModemSettings | null>;
  /** The backend cannot call the modem, so a remote change waits for its next report. */
  byReport: boolean;
  /** The LAN protocol cannot block the device that the request is about. */
  beyondLan?: boolean;
}

/** The route that can do something right now: the LAN where it can, otherwise the backend. */
export function chooseRoute(
  capability: Capability,
  { lan, backend }: ModeState,
  remoteCapabilities: Capability[] | undefined,
): Source | null {
  if (lan.status === 'local' && lan.capabilities?.includes(capability)) return 'local';
  return backend === 'up' && remoteCapabilities?.includes(capability) ? 'remote' : null;
}

export function canRemotely(capability: Capability, facts: RouteFacts): boolean {
  const away: ModeState = { ...facts.mode, lan: { status: 'away' } };
  return !facts.lineDown && chooseRoute(capability, away, facts.remoteCapabilities) === 'remote';
}

function routeForFeatures(
  features: SettingFeature[],
  { mode, settings, lineDown, byReport }: RouteFacts,
): Source | null {
  const has = (route: Source) => features.every((one) => settings?.[route]?.features.includes(one));
  if (readsLocally(mode) && has('local')) return 'local';
  return mode.backend === 'up' && !lineDown && !byReport && has('remote') ? 'remote' : null;
}

/** The one route that can carry out all of a request now, if there is one. */
export function routeForRequest(request: OperationRequest, facts: RouteFacts): Source | null {
  const features = featuresNeeded(request);
  if (features.length > 0) return routeForFeatures(features, facts);
  const needs = capabilitiesNeeded(request);
  const remote = needs.every((need) => canRemotely(need, facts)) ? 'remote' : null;
  // Only the backend is sure to be there when a timer runs out.
  if (timerChange(request)?.durationMs) return remote;
  if (request.kind === 'firmware' && request.version !== facts.foundFirmware) return remote;
  // Only the backend knows whether another phone has started an update.
  if (request.kind === 'firmware' && facts.mode.backend === 'down') return null;
  if (request.kind === 'optimise' && remote && canRemotely('neighbour-scan', facts)) return remote;
  if (facts.beyondLan && remote) return remote;
  const local = needs.every((need) => chooseRoute(need, facts.mode, undefined) === 'local');
  return local ? 'local' : remote;
}
