// Port forwarding and redialling. TR-064 has no fixed addresses, and its DNS servers are read-only.
import { isSamePort, ModemError, orNull, portsClash, UNKNOWN_SETTINGS } from '@modem/core';
import type { ModemSettings, PortMapping, ModemEdit } from '@modem/core';
import { hasCode, ifGiven, isLasting } from '../shared/failures';
import { featuresOf, toAddresses, toPortMapping } from '../shared/settings';
import type { Box } from './box';
import { carryOut } from './commands';
import type { Service } from './description';
import { readEntries } from './lists';
import { IP, PPP, readIpv6, readSession } from './session';
import { SoapFault, type Call, type Fields } from './soap';

const RULES = {
  what: 'the list of forwarded ports',
  countAction: 'GetPortMappingNumberOfEntries',
  entryAction: 'GetGenericPortMappingEntry',
  indexArgument: 'PortMappingIndex',
};
/** A connection that is already being set up, being ended, or ended. */
const UNDER_WAY = [705, 707, 711];

/** The one that is online, or else the one that the box would use. */
async function findConnection(box: Box): Promise<{ service: Service; info: Fields }> {
  const session = await readSession(box, PPP);
  if (session.state === 'online')
    return { service: await box.service(session.service), info: session.info };
  const usual = await box.read('Layer3Forwarding', 'GetDefaultConnectionService');
  return {
    service: await box.service(usual.DefaultConnectionService?.includes(IP) ? IP : PPP),
    info: {},
  };
}

async function readRules(
  box: Box,
  service: Service,
): Promise<{ rule: PortMapping; entry: Fields }[]> {
  return (await readEntries(box, service, RULES)).flatMap((entry) => {
    const rule = toPortMapping({
      protocol: entry.Protocol,
      externalPort: entry.ExternalPort,
      externalEndPort: null,
      internalPort: entry.InternalPort,
      internalClient: entry.InternalClient,
      enabled: entry.Enabled,
      name: entry.PortMappingDescription,
    });
    return rule ? { rule, entry } : [];
  });
}

export async function readSettings(box: Box): Promise<ModemSettings> {
  const connection = await orNull(findConnection(box), isLasting);
  const rules = connection && (await orNull(readRules(box, connection.service), isLasting));
  const lan = await ifGiven(box.read('LANHostConfigManagement', 'GetInfo'));
  const offers = async (...actions: string[]) =>
    connection && box.offers(connection.service.name, ...actions);
  return {
    ...UNKNOWN_SETTINGS,
    dnsServers: toAddresses(lan?.DNSServers),
    lineDnsServers: toAddresses(connection?.info.DNSServers),
    lanAddress: toAddresses(lan?.IPRouters)?.[0] ?? null,
    ipv6Address: await readIpv6(box),
    portMappings: rules?.map(({ rule }) => rule) ?? null,
    features: featuresOf({
      'port-forwarding': rules && (await offers('AddPortMapping', 'DeletePortMapping')),
      reconnect: await offers('ForceTermination'),
    }),
  };
}

const keyOf = (rule: PortMapping, RemoteHost: string) => ({
  RemoteHost,
  ExternalPort: rule.externalPort,
  Protocol: rule.protocol,
});

export async function changeSetting(box: Box, edit: ModemEdit): Promise<void> {
  if (edit.type !== 'port-forwarding') {
    throw new ModemError('unsupported', 'this modem does not let that be changed');
  }
  const { remove, add } = edit;
  let putBack: Call[] = [];

  async function plan(): Promise<Call[]> {
    const { service } = await findConnection(box);
    const old = (await readRules(box, service)).find(
      ({ rule }) => remove && isSamePort(rule, remove),
    );
    // An edited rule stays limited to the caller that it was limited to.
    const caller = old?.entry.RemoteHost ?? '';
    const adding = (rule: PortMapping): Call => ({
      service,
      action: 'AddPortMapping',
      args: {
        ...keyOf(rule, caller),
        InternalPort: rule.internalPort,
        InternalClient: rule.internalClient,
        Enabled: Number(rule.enabled),
        PortMappingDescription: rule.name ?? '',
        LeaseDuration: 0,
      },
    });
    const added = add ? [adding(add)] : [];
    if (!old) return added;
    const deleting = { service, action: 'DeletePortMapping', args: keyOf(old.rule, caller) };
    if (!add || !portsClash(old.rule, add)) return [...added, deleting];
    putBack = [adding(old.rule)];
    return [deleting, ...added];
  }

  const calls = plan();
  await carryOut(
    box,
    calls.then((all) => all.slice(0, 1)),
  );
  // The old rule had to go first, and must not be lost for a new one that is refused.
  await carryOut(
    box,
    calls.then((all) => all.slice(1)),
  ).catch(async (error: unknown) => {
    if (hasCode(error, 'unreachable', 'no-answer'))
      throw new ModemError('no-answer', error.message);
    await carryOut(box, Promise.resolve(putBack));
    throw error;
  });
}

export async function reconnect(box: Box): Promise<void> {
  const connection = findConnection(box);
  const send = (action: string) =>
    orNull(
      carryOut(
        box,
        connection.then(({ service }) => [{ service, action }]),
      ),
      (error) => error instanceof SoapFault && UNDER_WAY.includes(error.fault),
    );
  await send('ForceTermination');
  // Most boxes dial again by themselves.
  await orNull(send('RequestConnection'));
}
