// Each of these runs inside `changeAt`, so `state.settledAt` is the present.
import { UNTUNED } from './cellular';
import type { Fault } from './faults';
import { dropLink, FLAP_PERIOD_MS } from './line';
import type { ModemSpec } from './spec';
import { installWifi, schedule, type State } from './state';
import { lineTotalAt } from './traffic';
import { restartRadios, tellDevices } from './wifi';

export function boot(state: State): void {
  const now = state.settledAt;
  const stuck = state.faults.has('powered-off') || state.faults.has('never-returns');
  state.bootedAt = now;
  state.runningAt = stuck ? Infinity : now + state.timings.rebootMs;
  state.linkUpAt = state.sessionUpAt = Infinity;
  state.resyncs = state.crcErrors = 0;
  state.totalAtBoot = lineTotalAt(state, now);
  if (state.update === 'running') state.update = 'failed';
  for (const device of state.devices) device.zero = device.total;
  restartRadios(state, state.runningAt);
}

export function startUpdate(state: State, version: string): void {
  const { bootedAt } = state;
  state.update = 'running';
  schedule(state, state.settledAt + state.timings.firmwareMs, () => {
    if (state.bootedAt !== bootedAt) return;
    state.update = state.faults.has('firmware-fails') ? 'failed' : 'done';
    if (state.update === 'failed') return;
    state.modem.firmware = version;
    if (state.modem.offeredFirmware === version) state.modem.offeredFirmware = null;
    boot(state);
  });
}

export function installModem(state: State, modem: ModemSpec): void {
  const { ssid, password } = modem.factoryWifi;
  const wifi = { ssid, password, guestSsid: `${ssid} Guest`, guestPassword: `${password}-guest` };
  Object.assign(state, installWifi(modem, wifi, state.settledAt));
  state.modem = { ...modem };
  state.update = 'none';
  state.mobileData = true;
  state.tuning = UNTUNED;
  state.blocked.clear();
  tellDevices(state);
  boot(state);
  // Whoever swaps a modem waits for its lights before picking up the phone.
  if (state.runningAt !== Infinity) {
    state.runningAt = state.linkUpAt = state.sessionUpAt = state.settledAt;
    restartRadios(state, state.settledAt);
  }
}

function startFlapping(state: State): void {
  const flap = (): void => {
    dropLink(state);
    schedule(state, state.settledAt + FLAP_PERIOD_MS, flap, 'flapping-line');
  };
  flap();
}

function usualVictim({ spec }: State, fault: Fault): string | undefined {
  if (fault === 'weak-backhaul' || fault === 'repeater-offline') return spec.repeaters[0]?.mac;
  const role = fault === 'saturating-device' ? 'heaviest' : 'weak';
  return (spec.devices.find((device) => device.role === role) ?? spec.devices.at(-1))?.mac;
}

export function switchFault(state: State, fault: Fault, on: boolean, mac?: string): void {
  const wasOn = state.faults.has(fault);
  if (on) state.faults.set(fault, mac ?? usualVictim(state, fault));
  else state.faults.delete(fault);
  if (on === wasOn) return;

  if (!on) state.agenda = state.agenda.filter((entry) => entry.during !== fault);
  if (fault === 'powered-off') boot(state);
  if (fault === 'never-returns' && state.runningAt === Infinity) boot(state);
  if (fault === 'flapping-line' && on) startFlapping(state);
  if (fault === 'phone-stays-behind') tellDevices(state);
  if (fault === 'crowded-channel') {
    const sharedBands = state.radios.filter(({ band }) => on && band !== '6');
    state.crowded = sharedBands.map(({ band, channel }) => ({ band, channel }));
  }
}
