// Port forwarding, fixed addresses and DNS. A write replaces a whole list or block, so each starts
// from the modem's own, and what we do not know goes back as it came.
import { isSamePort, normaliseMac, orNull } from '@modem/core';
import type { ModemSettings, PortEdit, PortMapping, ModemEdit } from '@modem/core';
import { ifGiven, isLasting } from '../shared/failures';
import { featuresOf, toAddresses, toPortMapping } from '../shared/settings';
import { toAddress, toFlag, toText, toWanAddress } from '../shared/values';
import type { XmlElement } from '../shared/xml';
import { changeRadio, readRadioSettings } from './radio';
import { listIn } from './reply';
import type { Session } from './session';
import { plainPayload } from './wire';

const [PORTS, ADDRESSES, DHCP] = [
  'security/virtual-servers',
  'dhcp/static-addr-info',
  'dhcp/settings',
] as const;
const DATA = 'dialup/mobile-dataswitch';
const PROTOCOLS = { TCP: '6', UDP: '17' };

const ruleOf = (server: XmlElement): PortMapping | null =>
  toPortMapping({
    protocol: server.VirtualServerProtocol,
    externalPort: server.VirtualServerWanPort,
    externalEndPort: server.VirtualServerWanEndPort,
    internalPort: server.VirtualServerLanPort,
    internalClient: server.VirtualServerIPAddress,
    enabled: server.VirtualServerStatus,
    name: server.VirtualServerIPName,
  });

const macOf = (host: XmlElement): string | null => normaliseMac(toText(host.HostHw));

function toFixedAddress(host: XmlElement): NonNullable<ModemSettings['fixedAddresses']> {
  const [mac, ip] = [macOf(host), toAddress(host.HostIp)];
  return mac && ip && toFlag(host.HostEnabled) !== false ? [{ mac, ip }] : [];
}

/** Such as `21,68,5060-5064`. */
const toSpans = (list: unknown): [number, number][] =>
  [...(toText(list) ?? '').matchAll(/(\d+)(?:-(\d+))?/g)].map(([, from, to = from]) => [
    Number(from),
    Number(to),
  ]);

export async function readSettings(session: Session): Promise<ModemSettings> {
  await session.open();
  const ports = await orNull(session.get(PORTS), isLasting);
  const addresses = await orNull(session.get(ADDRESSES), isLasting);
  const dhcp = await orNull(session.get(DHCP), isLasting);
  const status = await ifGiven(session.get('monitoring/status'));
  const mobileData = toFlag((await orNull(session.get(DATA), isLasting))?.dataswitch);
  const signal = await ifGiven(session.get('device/signal'));
  const radio = await readRadioSettings(session);
  const isAutomatic = toFlag(dhcp?.DnsStatus);
  return {
    dnsServers: isAutomatic ? [] : toAddresses(dhcp?.PrimaryDns, dhcp?.SecondaryDns),
    lineDnsServers: toAddresses(status?.PrimaryDns, status?.SecondaryDns),
    lanAddress: toAddress(dhcp?.DhcpIPAddress),
    ipv6Address: toWanAddress(status?.WanIPv6Address),
    fixedAddresses: addresses && listIn(addresses.Hosts, 'Host').flatMap(toFixedAddress),
    portMappings:
      ports && listIn(ports.Servers, 'Server').flatMap((server) => ruleOf(server) ?? []),
    mobileData,
    cellId: toText(signal?.cell_id),
    ...radio,
    reservedPorts: toSpans(ports?.virtualserverexcludeports),
    takesPortRanges: true,
    features: featuresOf({
      'port-forwarding': ports,
      'fixed-address': addresses,
      dns: isAutomatic !== null,
      reconnect: status && mobileData !== false,
      'mobile-data': mobileData !== null,
      'network-mode': (radio.networkMode?.choices.length ?? 0) > 1,
      antenna: radio.antenna,
      'band-lock': radio.bandLock,
    }),
  };
}

/** Puts `next` in the place of the first item that fits, or else at the end. Null removes it. */
function replacing(
  items: XmlElement[],
  fits: (item: XmlElement) => boolean,
  next: ((old?: XmlElement) => XmlElement) | null,
): XmlElement[] {
  const old = items.find(fits);
  const kept = items.flatMap((item): XmlElement[] =>
    item === old && next ? [next(old)] : fits(item) ? [] : [item],
  );
  return old || !next ? kept : [...kept, next()];
}

async function changePort(session: Session, { remove, add }: PortEdit): Promise<void> {
  const { virtualserverexcludeports: _readOnly, ...reply } = await session.get(PORTS);
  const fits = (server: XmlElement): boolean => {
    const rule = ruleOf(server);
    return [remove, add].some((one) => one && rule && isSamePort(rule, one));
  };
  const more = add ? (add.externalEndPort ?? add.externalPort) - add.externalPort : 0;
  const Server = replacing(
    listIn(reply.Servers, 'Server'),
    fits,
    add &&
      ((old) => ({
        ...old,
        VirtualServerIPName: add.name ?? `Port ${add.externalPort}`,
        VirtualServerStatus: add.enabled ? '1' : '0',
        VirtualServerRemoteIP: old?.VirtualServerRemoteIP ?? '',
        VirtualServerWanPort: `${add.externalPort}`,
        VirtualServerWanEndPort: `${add.externalPort + more}`,
        VirtualServerLanPort: `${add.internalPort}`,
        VirtualServerLanEndPort: `${add.internalPort + more}`,
        VirtualServerIPAddress: add.internalClient,
        VirtualServerProtocol: PROTOCOLS[add.protocol],
      })),
  );
  await session.change(PORTS, plainPayload({ ...reply, Servers: { Server } }));
}

async function changeAddress(session: Session, mac: string, ip: string | null): Promise<void> {
  const reply = await session.get(ADDRESSES);
  const hosts = listIn(reply.Hosts, 'Host');
  // Older firmware lists all its slots, the free ones blank, and keeps their number.
  const free = hosts.find((host) => !macOf(host));
  const slot = hosts.find((host) => macOf(host) === mac) ?? (ip ? free : undefined);
  const fields = {
    HostHw: ip ? mac.toUpperCase() : '',
    HostIp: ip ?? '',
    HostEnabled: ip ? '1' : '0',
  };
  const next = (old?: XmlElement) => ({ HostIndex: '', ...old, ...fields });
  const Host = replacing(hosts, (host) => host === slot, ip || (free && slot) ? next : null).map(
    (host, at) => ({ ...host, HostIndex: `${at + 1}` }),
  );
  await session.change(ADDRESSES, plainPayload({ ...reply, Hosts: { Host } }));
}

/** The same block holds the modem's own address and its pool. */
async function changeDns(session: Session, [first, second]: string[]): Promise<void> {
  const block = await session.get(DHCP);
  const PrimaryDns = first ?? block.DhcpIPAddress;
  const servers = { DnsStatus: first ? '0' : '1', PrimaryDns, SecondaryDns: second ?? PrimaryDns };
  await session.change(DHCP, plainPayload({ ...block, ...servers }));
}

export function changeSetting(session: Session, edit: ModemEdit): Promise<void> {
  switch (edit.type) {
    case 'port-forwarding':
      return changePort(session, edit);
    case 'fixed-address':
      return changeAddress(session, edit.mac, edit.ip);
    case 'dns':
      return changeDns(session, edit.servers);
    case 'mobile-data':
      return session.change(DATA, plainPayload({ dataswitch: Number(edit.enabled) }));
    default:
      return changeRadio(session, edit);
  }
}

/** Dials even if hanging up went unanswered, since a modem that was hung up stays offline. */
export async function reconnect(session: Session): Promise<void> {
  const dial = (Action: number) => session.change('dialup/dial', plainPayload({ Action }));
  await orNull(dial(0), ({ code }) => code === 'no-answer' || code === 'rejected');
  await dial(1);
}
