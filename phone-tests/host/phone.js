// One phone: a release bundle and the fakes in a vm context, and a user's hands.
import { readFileSync } from 'node:fs';
import { SourceMap } from 'node:module';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import vm from 'node:vm';
import { createNetwork } from './network.js';

const PATIENCE_MS = 60_000;

const scripts = new WeakMap();

/** The phone that answers for a promise that nobody handled. One runs at a time. */
let running;
process.on('unhandledRejection', (error) => {
  // The context has an Error of its own, so this one comes from a test.
  if (error instanceof Error || !running) throw error;
  running.fail(`Unhandled rejection: ${error?.stack ?? error}`);
});

/** Runs a file of fake/ inside the context, so that what it makes belongs to the app's realm. */
function loadFake(context, name) {
  const filename = fileURLToPath(new URL(`fake/${name}`, import.meta.url));
  const options = { filename, parsingContext: context };
  const load = vm.compileFunction(readFileSync(filename, 'utf8'), ['module', 'require'], options);
  const module = {};
  load(module, (other) => loadFake(context, other));
  return module.exports;
}

export class Phone {
  exceptions = [];
  /** Calls into native modules, as `{ name, args }`. */
  calls = [];
  /** What outlives the app. A test may read and change it. */
  device = {
    clockOffsetMs: 0,
    networkType: 'WIFI',
    /** As some company networks do. */
    blocksSockets: false,
    lanHosts: new Set(),
    disk: new Map(),
    keychain: new Map(),
    /** By name: whether it is `granted`, and how many `refusals` it has had. */
    permissions: {},
    /** How the user answers a permission's prompt. */
    allows: true,
    /** The delivered notifications, by id. */
    tray: new Map(),
  };

  #build;
  #demoUrl;
  #network;
  #host;
  #map;

  constructor(build, demoUrl, clockOffsetMs) {
    this.#build = build;
    this.#demoUrl = demoUrl;
    this.#network = createNetwork(demoUrl, this.device);
    this.device.clockOffsetMs = clockOffsetMs;
    this.launch();
  }

  /** Starts the app afresh, with what it has stored. */
  launch() {
    this.switchOff();
    running = this;
    const { os, code, expoNames, turboNames, appConfig } = this.#build;
    const extra = { ...appConfig.extra, apiUrl: this.#demoUrl };
    const context = vm.createContext({ TextEncoder, atob, btoa });
    const install = loadFake(context, 'host.cjs');
    this.#host = install({
      os,
      expoNames,
      turboNames,
      manifest: JSON.stringify({ ...appConfig, extra }),
      device: this.device,
      network: this.#network,
      timers: { setTimeout, setImmediate, clearTimeout },
      record: (name, ...args) => void this.calls.push({ name, args }),
      fail: (text) => this.fail(text),
      warn: (text) => console.warn(this.#withSources(text)),
    });
    if (!scripts.has(this.#build)) scripts.set(this.#build, new vm.Script(code, 'bundle'));
    const script = scripts.get(this.#build);
    this.#host.runTask(() => script.runInContext(context, { displayErrors: false }));
    this.#host.runTask(this.#host.launch);
  }

  switchOff() {
    this.#host?.stop();
    this.#network.dropSockets();
  }

  fail(text) {
    this.exceptions.push(this.#withSources(text));
  }

  #withSources(text) {
    return text.replace(/bundle:(\d+):(\d+)/g, (place, line, column) => {
      this.#map ??= new SourceMap(JSON.parse(readFileSync(`${this.#build.file}.map`, 'utf8')));
      const { originalSource, originalLine } = this.#map.findEntry(line - 1, Number(column));
      return originalSource ? `${originalSource}:${originalLine + 1}` : place;
    });
  }

  // What the host recorded, and what is on screen. A label is a string to equal or a pattern.

  get requests() {
    return this.#network.requests;
  }

  callsTo = (name) => this.calls.filter((call) => call.name === name);
  views = () => this.#host.views.shown();
  texts = () => this.#host.views.texts();
  shows = (label) => this.#host.views.shows(label);
  canTap = (label) => !!this.#host.views.findTarget(label);

  /** Waits until `test` gives something. An exception in the app ends the wait. */
  async until(what, test) {
    for (const end = Date.now() + PATIENCE_MS; Date.now() < end; await sleep(25)) {
      if (this.exceptions.length > 0) throw new Error(`The app failed: ${this.exceptions[0]}`);
      const result = await test();
      if (result) return result;
    }
    throw new Error(`Waited in vain for ${what}. On screen: ${this.texts().join(' | ')}`);
  }

  see(label) {
    return this.until(label, () => this.shows(label));
  }

  /** Waits for a spell with no request and no render. A screen that never rests gets 5 s. */
  async settle(quietMs = 200) {
    const giveUp = Date.now() + 5000;
    const activity = () => this.requests.length + this.#host.views.commits;
    let [last, since] = [activity(), Date.now()];
    await this.until('rest', () => {
      if (activity() !== last || this.requests.some(({ pending }) => pending)) {
        [last, since] = [activity(), Date.now()];
      }
      return Date.now() - since >= quietMs || Date.now() > giveUp;
    });
  }

  // What the user and the system do.

  async #act(action) {
    this.#host.runTask(action);
    await sleep(0);
  }

  async tap(...labels) {
    for (const label of labels) {
      const { views } = this.#host;
      const view = await this.until(`"${label}" to tap`, () => views.findTarget(label));
      await this.#act(() => views.tap(view));
    }
  }

  async type(label, text) {
    const { views } = this.#host;
    const view = await this.until(`the field "${label}"`, () => views.findField(label));
    await this.#act(() => views.type(view, text));
  }

  openLink(path) {
    const url = `${this.#build.appConfig.scheme}:/${path}`;
    return this.#act(() => this.#host.emit('url', { url }));
  }

  /** Puts the phone on 'WIFI', 'CELLULAR' or 'NONE', and tells the app even if that is no news. */
  useNetwork(type) {
    if (type !== this.device.networkType) this.#network.dropSockets();
    this.device.networkType = type;
    return this.#act(() => this.#host.announceNetwork());
  }

  /** Moves the phone's clock on. Timers that fall due fire once, and calls under way time out. */
  async skip(ms) {
    await this.settle();
    await this.#act(() => this.#host.skip(ms));
  }
}
