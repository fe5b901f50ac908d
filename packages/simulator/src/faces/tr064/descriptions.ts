import type { ModemView } from '../../home/views';
import type { Service } from './actions';
import { toDocument } from './xml';

/** The TR-064 services, or the UPnP gateway ones that need no login. */
export interface Family {
  domain: 'dslforum-org' | 'schemas-upnp-org';
  descriptionPath: string;
  controlRoot: string;
  /** By the device that holds them. */
  services: Record<'root' | 'lan' | 'wan' | 'connection', Service[]>;
}

export const servicesOf = (family: Family): Service[] => Object.values(family.services).flat();
export const controlPath = (family: Family, service: Service): string =>
  `${family.controlRoot}/${service.control}`;
export const scpdPath = (service: Service): string => `/${service.scpd}SCPD.xml`;
export const serviceType = ({ domain }: Family, { name, number = 1 }: Service): string =>
  `urn:${domain}:service:${name}:${number}`;

/** Clients look a service up by the end of this, which for the UPnP ones is not their name. */
const serviceId = ({ domain }: Family, { name, number = 1, idDomain, control }: Service): string =>
  domain === 'schemas-upnp-org'
    ? `urn:upnp-org:serviceId:${control}`
    : `urn:${idDomain ?? name}-com:serviceId:${name}${number}`;

/** Clients convert a value by its declared type, and to them the text `0` is true. */
const DATA_TYPES: [RegExp, string][] = [
  [
    /((?<!AP)Enabled?|Active|AuthState|Available|Disallow|Guest|RequestClient|MediaServer)$/,
    'boolean',
  ],
  [/(Level|LeaseTimeRemaining)$/, 'i4'],
  [/(Rate|Margin|Attenuation|Up[tT]ime|Bytes(Sent|Received)|Index|Entries|Port|Errors)$/, 'ui4'],
  [
    /(Channel|Associations|Numbers|Speed|Strength|Retrain|Showtime|Length|Lifetime|Duration)$/,
    'ui4',
  ],
  [/^(Min|Max)Chars|^max_|SyncGroups$/, 'ui4'],
];

const SPEC_VERSION = { major: 1, minor: 0 };

export function toDescription(family: Family, modem: ModemView): string {
  const device = (type: string, services: Service[], children: object[] = []): object => ({
    deviceType: `urn:${family.domain}:device:${type}:1`,
    friendlyName: modem.model,
    manufacturer: modem.manufacturer,
    modelName: type === 'InternetGatewayDevice' ? modem.model : `${type} - ${modem.model}`,
    UDN: `uuid:739f2409-bccb-40e7-8e6c-${modem.mac.replaceAll(':', '').toUpperCase()}`,
    serialNumber: modem.mac.toUpperCase(),
    serviceList: {
      service: services.map((service) => ({
        serviceType: serviceType(family, service),
        serviceId: serviceId(family, service),
        controlURL: controlPath(family, service),
        eventSubURL: controlPath(family, service),
        SCPDURL: scpdPath(service),
      })),
    },
    ...(children.length > 0 && { deviceList: { device: children } }),
  });
  const { root, lan, wan, connection } = family.services;
  const wanDevice = device('WANDevice', wan, [device('WANConnectionDevice', connection)]);
  const children = lan.length > 0 ? [device('LANDevice', lan), wanDevice] : [wanDevice];
  return toDocument({
    root: {
      '@_xmlns': `urn:${family.domain}:device-1-0`,
      specVersion: SPEC_VERSION,
      systemVersion: { Display: modem.firmware },
      device: device('InternetGatewayDevice', root, children),
    },
  });
}

export function toScpd({ actions }: Service): string {
  const argument = (direction: string) => (name: string) => ({
    name: `New${name}`,
    direction,
    relatedStateVariable: name,
  });
  const variables = Object.values(actions).flatMap(({ inputs, outputs }) => [
    ...inputs,
    ...outputs,
  ]);
  return toDocument({
    scpd: {
      '@_xmlns': 'urn:dslforum-org:service-1-0',
      specVersion: SPEC_VERSION,
      actionList: {
        action: Object.entries(actions).map(([name, { inputs, outputs }]) => {
          const list = [...inputs.map(argument('in')), ...outputs.map(argument('out'))];
          return { name, ...(list.length > 0 && { argumentList: { argument: list } }) };
        }),
      },
      serviceStateTable: {
        stateVariable: [...new Set(variables)].map((name) => ({
          '@_sendEvents': 'no',
          name,
          dataType: DATA_TYPES.find(([names]) => names.test(name))?.[1] ?? 'string',
        })),
      },
    },
  });
}
