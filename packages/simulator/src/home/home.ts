import { SECOND, type Clock, type RadioBand, type WifiBand, type WifiSettings } from '@modem/core';
import type { Tuning } from './cellular';
import { boot, installModem, startUpdate, switchFault } from './changes';
import { reconcileDevices, viewDevice } from './devices';
import type { Fault } from './faults';
import { dropLink, viewLine } from './line';
import { viewRepeaters } from './repeaters';
import type { DeviceSpec, HomeSpec, ModemSpec, Timings } from './spec';
import { Router } from './router';
import { createState, newDevice, presentCredentials, schedule, type State } from './state';
import { catchUp, changeAt } from './timeline';
import { viewTraffic } from './traffic';
import type * as View from './views';
import { applyWifi, switchRadio, viewNeighbours, viewNetworks, viewRadios } from './wifi';

const LOGIN_TRIES = 3;

/** One home, shared by every face. It does nothing until it is looked at or changed. */
export class Home {
  /** How often each thing was asked of the modem, through any face. */
  readonly counts = { restarts: 0, updates: 0, wifiWrites: 0, blocks: 0, logins: 0, refusals: 0 };
  readonly router: Router = new Router(() => this.hasFault('ignores-changes'));
  readonly spec: HomeSpec;
  readonly #state: State;
  #failedLogins = 0;
  #lockedUntil = 0;

  constructor(
    spec: HomeSpec,
    readonly clock: Clock,
  ) {
    const startedAt = spec.startedAt ?? clock.now();
    this.spec = { ...spec, startedAt };
    const state = (this.#state = createState(spec, startedAt));
    reconcileDevices(state);
    for (const device of state.devices) device.joinedAt = state.linkUpAt;
    for (const { fault, at, forMs, mac } of spec.incidents ?? []) {
      schedule(state, at, () => switchFault(state, fault, true, mac));
      schedule(state, at + forMs, () => switchFault(state, fault, false));
    }
  }

  /** May be changed at any time; what has already begun keeps its length. */
  get timings(): Timings {
    return this.#state.timings;
  }

  #now(): number {
    const now = Math.max(this.clock.now(), this.#state.settledAt);
    catchUp(this.#state, now);
    return now;
  }

  #change(change: (state: State) => void): void {
    changeAt(this.#state, this.#now(), () => change(this.#state));
  }

  modem(): View.ModemView {
    const now = this.#now();
    const { modem, update, bootedAt, runningAt } = this.#state;
    const uptimeS = Math.floor((now - bootedAt) / SECOND);
    return { ...modem, update, bootedAt, uptimeS, running: now >= runningAt };
  }

  line(): View.LineView {
    return viewLine(this.#state, this.#now());
  }

  traffic(): View.TrafficView {
    return viewTraffic(this.#state, this.#now());
  }

  radios(): View.RadioView[] {
    return viewRadios(this.#state, this.#now());
  }

  /** One for each radio, then the guest network if the modem has one. */
  networks(): View.NetworkView[] {
    return viewNetworks(this.#state, this.#now());
  }

  neighbours(): View.NeighbourView[] {
    this.#now();
    return viewNeighbours(this.#state);
  }

  /** Departed devices included, repeaters not. */
  devices(): View.DeviceView[] {
    const now = this.#now();
    return this.#state.devices.map((device) => viewDevice(this.#state, device, now));
  }

  repeaters(): View.RepeaterView[] {
    return viewRepeaters(this.#state, this.#now());
  }

  voice(): (NonNullable<HomeSpec['voice']> & { registered: boolean }) | null {
    const registered = this.acsReachable() && !this.hasFault('voice-unregistered');
    return this.spec.voice && { ...this.spec.voice, registered };
  }

  usb(): HomeSpec['usb'] {
    return this.spec.usb;
  }

  blockedMacs(): string[] {
    return [...this.#state.blocked];
  }

  /** Whether the phone is on the Wi-Fi of a running modem. */
  lanReachable(): boolean {
    const now = this.#now();
    const phone = this.#state.devices.find((device) => device.spec.role === 'phone');
    if (phone) return phone.place !== null;
    return now >= this.#state.runningAt && !this.hasFault('phone-away');
  }

  /** Whether the modem has an Internet session, which it needs to talk to the ACS. */
  acsReachable(): boolean {
    return this.#now() >= this.#state.sessionUpAt;
  }

  hasFault(fault: Fault): boolean {
    this.#now();
    return this.#state.faults.has(fault);
  }

  /** `mac` picks the device or repeater that is struck, in place of the home's usual one. */
  setFault(fault: Fault, on: boolean = true, mac?: string): void {
    this.#change((state) => switchFault(state, fault, on, mac));
  }

  /** Any change but the guest network's takes the Wi-Fi, and so the LAN faces, away for a while. */
  setWifi(band: WifiBand, settings: WifiSettings): void {
    this.counts.wifiWrites += 1;
    if (this.hasFault('ignores-changes')) return;
    this.#change((state) => applyWifi(state, band, settings));
  }

  setRadioEnabled(band: RadioBand, enabled: boolean): void {
    this.counts.wifiWrites += 1;
    if (this.hasFault('ignores-changes')) return;
    this.#change((state) => switchRadio(state, band, enabled));
  }

  /** A device that knows the Wi-Fi's password joins for the first time. */
  addDevice(device: DeviceSpec): void {
    this.#change(({ devices, spec, networks }) =>
      devices.push(newDevice(device, devices.length, spec.seed, presentCredentials(networks))),
    );
  }

  setBlocked(mac: string, blocked: boolean): void {
    this.counts.blocks += 1;
    if (this.hasFault('ignores-changes')) return;
    this.#change((state) => (blocked ? state.blocked.add(mac) : state.blocked.delete(mac)));
  }

  mobileData(): boolean {
    return this.#state.mobileData;
  }

  setMobileData(on: boolean): void {
    if (!this.hasFault('ignores-changes')) this.#change((state) => (state.mobileData = on));
  }

  tuning(): Tuning {
    return this.#state.tuning;
  }

  /** The modem leaves the mobile network, and looks for it again. */
  tune(change: Partial<Tuning>): void {
    if (this.hasFault('ignores-changes')) return;
    this.#change((state) => {
      state.tuning = { ...state.tuning, ...change };
      dropLink(state);
    });
  }

  /** Ends the Internet session, which the modem then dials again. */
  redial(): void {
    if (this.hasFault('ignores-changes')) return;
    this.#change((state) => (state.sessionUpAt = Infinity));
  }

  reboot(): void {
    this.counts.restarts += 1;
    this.#change(boot);
  }

  /** Installs the offered version unless told another. False if there is none, or one is running. */
  updateFirmware(version: string | null = this.modem().offeredFirmware): boolean {
    if (version === null || this.modem().update === 'running') return false;
    this.counts.updates += 1;
    this.#change((state) => startUpdate(state, version));
    return true;
  }

  /** Looking for firmware again puts the last attempt's failure out of the modem's mind. */
  searchFirmware(): void {
    if (this.modem().update === 'failed') this.#change((state) => (state.update = 'none'));
  }

  offerFirmware(version: string | null): void {
    this.#change((state) => (state.modem.offeredFirmware = version));
  }

  /** The new modem is online at once, with its factory Wi-Fi and no blocks. */
  replaceModem(modem: ModemSpec): void {
    this.#failedLogins = this.#lockedUntil = 0;
    this.router.reset();
    this.#change((state) => installModem(state, modem));
  }

  /** Moves an FWA modem to a spot that is `gainDb` better, or worse, than its first one. */
  placeModem(gainDb: number): void {
    this.#change((state) => (state.placementDb = gainDb));
  }

  setAntenna(antenna: State['antenna']): void {
    this.#change((state) => (state.antenna = antenna));
  }

  /** The owner sets another password for the modem's own login. */
  setLoginPassword(password: string): void {
    this.#change(({ modem }) => (modem.credential = { ...modem.credential, password }));
  }

  /** Seconds until logins are accepted again. */
  loginLockS(): number {
    return Math.max(0, Math.ceil((this.#lockedUntil - this.#now()) / SECOND));
  }

  /** Books a login that a face has checked. Three failures in a row lock everyone out. */
  tryLogin(isRight: boolean): 'accepted' | 'refused' | 'locked' {
    this.counts.logins += 1;
    if (this.loginLockS() > 0) return 'locked';
    this.#failedLogins = isRight ? 0 : this.#failedLogins + 1;
    if (isRight) return 'accepted';
    this.counts.refusals += 1;
    if (this.#failedLogins % LOGIN_TRIES === 0) {
      this.#lockedUntil = this.#now() + this.timings.lockoutMs;
    }
    return 'refused';
  }
}

/** Two homes made from one `home.spec` live the same life, so a twin can replay the past. */
export const createHome = (spec: HomeSpec, clock: Clock): Home => new Home(spec, clock);
