import { MINUTE, ModemError, type ModemErrorCode, type ModemIdentity } from '@modem/core';
import type { LanDriverOptions } from '../driver';
import { ifGiven } from '../shared/failures';
import { bodyText, type HttpRequest, type HttpResponse } from '../shared/http';
import { createPatience, SIGN_OF_LIFE_MS, SlowReply, type Patience } from '../shared/slow-replies';
import { onModem, parseActions, parseDescription } from './description';
import type { Description, Service } from './description';
import { createLogin, type Login } from './login';
import { createMemo, SETTLED_MS, type Memo } from './memo';
import { FAULT, parseSoapReply, SoapFault, toSoapRequest } from './soap';
import type { Call, Fields, SoapReply } from './soap';

/** Every modem has these, so "no such action" means that it has been told to ignore apps. */
const UNIVERSAL_ACTIONS = new Set([
  'DeviceInfo#GetInfo',
  'DeviceConfig#Reboot',
  'WANCommonInterfaceConfig#GetCommonLinkProperties',
  'WLANConfiguration#GetInfo',
  'Hosts#GetHostNumberOfEntries',
]);

/** One modem's services: finds them, logs in, and remembers what seldom changes. */
export class Box {
  private readonly memo: Memo;
  private readonly login: Login;
  private readonly patiently: Patience = createPatience(() =>
    this.confirmSameModem(SIGN_OF_LIFE_MS),
  );
  private readonly slowUntil = new Map<string, number>();
  private description: Description | null = null;
  /** The connection or the login was lost, so another network's modem may be answering now. */
  private inDoubt = false;
  /** While apps are shut out, "no such action" says nothing about what the modem can do. */
  private shutOut = false;

  constructor(private readonly options: LanDriverOptions) {
    this.memo = createMemo(options.clock);
    this.login = createLogin({
      credential: options.credential,
      post: (call, header) => this.post(call, header),
      readUserList: () => this.readUserList(),
      onForgotten: () => (this.inDoubt = true),
    });
  }

  /** From here on, the driver talks only to the modem that this found. */
  async identify(): Promise<ModemIdentity> {
    return this.adopt(await this.fetchDescription()).identity;
  }

  async describe(): Promise<Description> {
    if (!this.description) {
      return this.memo.get('description', Infinity, async () =>
        this.adopt(await this.fetchDescription()),
      );
    }
    if (this.inDoubt) await this.confirmSameModem();
    return this.description;
  }

  async services(name: string): Promise<Service[]> {
    return (await this.describe()).services.filter((service) => service.name === name);
  }

  /** A service of the UPnP gateway set, which is gone when status reporting is switched off. */
  async gatewayService(name: string): Promise<Service> {
    await this.describe();
    const { services } = await this.memo.get('gateway', SETTLED_MS, async () => {
      const what = 'the UPnP description';
      return parseDescription(
        await this.patiently(what, this.download('/igddesc.xml', what)),
        what,
      );
    });
    return required(services, name);
  }

  async service(name: string): Promise<Service> {
    return required((await this.describe()).services, name);
  }

  /** Calls an action that changes nothing. An answer up to `maxAgeMs` old will do. */
  async read(
    from: Service | string,
    action: string,
    { args, maxAgeMs = 0 }: { args?: Call['args']; maxAgeMs?: number } = {},
  ): Promise<Fields> {
    const service = typeof from === 'string' ? await this.service(from) : from;
    const ask = () => this.patiently(action, this.perform({ service, action, args }));
    return args ? ask() : this.memo.get(`${service.type}#${action}`, maxAgeMs, ask);
  }

  /** Like `read`, but no answer fails at once, with no check on whether the modem is just slow. */
  async poll(name: string, action: string): Promise<Fields> {
    const service = await this.service(name);
    return this.memo.get(`${service.type}#${action}`, 0, () => this.perform({ service, action }));
  }

  /** Downloads a list. One that was too slow is let be for a while, or it would hold up each read. */
  readFile(path: string, what: string): Promise<string> {
    if (this.options.clock.now() < (this.slowUntil.get(what) ?? 0)) {
      return Promise.reject(new SlowReply(what));
    }
    return this.patiently(what, this.download(path, what)).catch((error: unknown) => {
      if (error instanceof SlowReply) this.slowUntil.set(what, this.options.clock.now() + MINUTE);
      throw error;
    });
  }

  /** Calls an action that may change something, after which that service is asked afresh. */
  call(call: Call): Promise<Fields> {
    return this.perform(call).finally(() => this.memo.clear(`${call.service.type}#`));
  }

  private async perform(call: Call): Promise<Fields> {
    const { service, action } = call;
    const { fault, fields } = await (service.open ? this.post(call) : this.login.send(call));
    if (!service.open) {
      const mustExist = this.shutOut || UNIVERSAL_ACTIONS.has(`${service.name}#${action}`);
      this.shutOut = fault === FAULT.invalidAction && mustExist;
    }
    if (fault === null) return fields;
    if (this.shutOut && !service.open) {
      this.memo.clear();
      throw new ModemError('apps-disabled', "access for apps is off in the modem's settings");
    }
    throw new SoapFault(action, fault);
  }

  /** Whether a service's SCPD lists all of these actions. */
  async offers(name: string, ...actions: string[]): Promise<boolean> {
    const path = (await this.services(name))[0]?.scpdPath;
    if (!path) return false;
    const what = `the action list of ${name}`;
    const listed = await ifGiven(
      this.memo.get(path, Infinity, async () =>
        parseActions(await this.download(path, what), what),
      ),
    );
    return actions.every((action) => listed?.has(action));
  }

  private async download(
    path: string,
    what: string,
    ifMissing: ModemErrorCode = 'unsupported',
    timeoutMs?: number,
  ): Promise<string> {
    const url = onModem(this.options.url, path);
    const response = await this.send({ method: 'GET', url, timeoutMs });
    if (response.status === 200) return bodyText(response);
    const code = response.status === 404 ? ifMissing : 'malformed';
    throw new ModemError(code, `${what} is not there (HTTP ${response.status})`);
  }

  private adopt(description: Description): Description {
    this.description = description;
    this.inDoubt = false;
    this.memo.clear();
    return description;
  }

  private async fetchDescription(timeoutMs?: number): Promise<Description> {
    const what = 'the TR-064 description';
    const text = await this.download('/tr64desc.xml', what, 'malformed', timeoutMs);
    return parseDescription(text, what);
  }

  private async confirmSameModem(timeoutMs?: number): Promise<void> {
    const found = await ifGiven(this.fetchDescription(timeoutMs));
    const known = this.description?.identity;
    if (!found || found.identity.mac !== known?.mac || found.identity.serial !== known.serial) {
      throw new ModemError('unreachable', 'something other than the modem answers at its address');
    }
    this.adopt(found);
  }

  private async readUserList(): Promise<string | undefined> {
    const [service] = await this.services('LANConfigSecurity');
    const reply =
      service && (await ifGiven(this.post({ service, action: 'X_AVM-DE_GetUserList' })));
    return reply?.fields.X_UserList;
  }

  private async post(call: Call, header?: object): Promise<SoapReply> {
    await this.describe();
    const url = onModem(this.options.url, call.service.controlPath);
    return parseSoapReply(await this.send(toSoapRequest(url, call, header)), call.action);
  }

  private async send(request: HttpRequest): Promise<HttpResponse> {
    try {
      return await this.options.http(request);
    } catch (error) {
      this.inDoubt = true;
      throw error;
    }
  }
}

function required(services: Service[], name: string): Service {
  const service = services.find((candidate) => candidate.name === name);
  if (!service) throw new ModemError('unsupported', `this modem has no ${name} service`);
  return service;
}
