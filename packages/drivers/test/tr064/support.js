// A scripted modem. Replies given as objects are made up from the SCPDs; strings are sent as they are.
import { lanDrivers } from '@modem/drivers';
import { XMLBuilder, XMLParser, XMLValidator } from 'fast-xml-parser';

export const URL_OF_MODEM = 'http://127.0.0.1:49000';
const builder = new XMLBuilder();
const parser = new XMLParser({ removeNSPrefix: true, parseTagValue: false, trimValues: false });

export const envelope = (body, header) =>
  builder.build({ 's:Envelope': { 's:Header': header, 's:Body': body } });

export const fault = (errorCode, header) =>
  envelope({ 's:Fault': { detail: { UPnPError: { errorCode } } } }, header);

export const list = (items) => builder.build({ List: { Item: items } });

export const scpd = (...names) =>
  builder.build({ scpd: { actionList: { action: names.map((name) => ({ name })) } } });

/** `names` are such as `DeviceInfo:1`. */
export function description(names, { domain = 'dslforum-org', mac = '02:00:00:00:00:01' } = {}) {
  const service = names.map((name) => ({
    serviceType: `urn:${domain}:service:${name}`,
    controlURL: `/control/${name}`,
    SCPDURL: `/${name.split(':')[0]}.xml`,
  }));
  return builder.build({ root: { device: { serialNumber: mac, serviceList: { service } } } });
}

export const USUAL_FILES = {
  '/tr64desc.xml': description([
    ...['DeviceInfo', 'DeviceConfig', 'UserInterface', 'LANConfigSecurity', 'Hosts', 'X_VoIP']
      .concat('X_AVM-DE_HostFilter', 'X_AVM-DE_WANFiber', 'X_AVM-DE_WANMobileConnection')
      .concat('WANCommonInterfaceConfig', 'WANDSLInterfaceConfig')
      .concat('WANPPPConnection', 'WANIPConnection')
      .map((name) => `${name}:1`),
    ...[1, 2, 3, 4].map((number) => `WLANConfiguration:${number}`),
  ]),
  '/igddesc.xml': description(['WANCommonInterfaceConfig:1', 'WANIPConnection:1'], {
    domain: 'schemas-upnp-org',
  }),
};

function toCall({ headers, body }) {
  if (XMLValidator.validate(body) !== true) throw new Error(`not well formed: ${body}`);
  const [, name, number, action] = /^".*:service:(.+):(\d+)#(.+)"$/.exec(headers.SOAPACTION);
  const { Header, Body } = parser.parse(body).Envelope;
  const prefix = headers.SOAPACTION.includes('upnp-org') ? 'igd:' : '';
  const args = Body[action] || {};
  return { service: prefix + name, number: Number(number), action, header: Header, args };
}

/**
 * `actions` has keys such as `DeviceInfo#GetInfo`, with `igd:` in front for the UPnP services, and
 * values that may be functions of the call. Any other action gives fault 401, and any other file 404.
 */
export function scriptedModem({ files, actions = {}, credential } = {}) {
  const modem = { files: { ...USUAL_FILES, ...files }, actions, calls: [], urls: [], now: 0 };

  function answer(request) {
    if (request.method === 'GET') {
      return modem.files[request.url.slice(URL_OF_MODEM.length)] ?? { status: 404, text: '' };
    }
    const call = toCall(request);
    modem.calls.push(call);
    const script = modem.actions[`${call.service}#${call.action}`] ?? fault(401);
    const reply = typeof script === 'function' ? script(call) : script;
    if (typeof reply === 'string' || reply.status) return reply;
    const named = Object.entries(reply).map(([name, value]) => [
      `New${name.replace(/^X_(?!AVM)/, 'X_AVM-DE_')}`,
      value,
    ]);
    return envelope({ [`u:${call.action}Response`]: Object.fromEntries(named) });
  }

  modem.driver = lanDrivers.tr064({
    url: URL_OF_MODEM,
    credential: credential === undefined ? { username: 'admin', password: 'secret' } : credential,
    clock: { now: () => modem.now },
    randomBytes: (length) => new Uint8Array(length).fill(0xab),
    async http(request) {
      modem.urls.push(request.url);
      const reply = answer(request);
      const { status, text } = typeof reply === 'string' ? { status: 200, text: reply } : reply;
      return { status, headers: {}, bytes: new TextEncoder().encode(text) };
    },
  });
  modem.read = async (part) => (await modem.driver.read([part]))[part];
  modem.writes = () => modem.calls.filter(({ action }) => !/Get/.test(action));
  return modem;
}

export const withHosts = (text) => ({
  files: { '/hosts?sid=1': text },
  actions: { 'Hosts#X_AVM-DE_GetHostListPath': { X_HostListPath: '/hosts?sid=1' } },
});

export const withMesh = (json, { files, actions } = {}) => ({
  files: { ...files, '/mesh?sid=1': json },
  actions: { ...actions, 'Hosts#X_AVM-DE_GetMeshListPath': { X_MeshListPath: '/mesh?sid=1' } },
});

/** A box with three radios, two of them 5 GHz, and the guest network as service 4. */
export const wifiActions = (changes = {}) => ({
  'WLANConfiguration#GetInfo': ({ number }) => ({
    Enable: number === 4 ? 0 : 1,
    Status: number === 4 ? 'Disabled' : 'Up',
    SSID: `net${number}`,
    BeaconType: '11i',
    X_PossibleBeaconTypes: 'None,11i,11iandWPA3',
    Channel: [6, 36, 100, 6][number - 1],
    X_FrequencyBand: [2400, 5000, 5000, 'unknown'][number - 1],
    ...changes,
  }),
  'WLANConfiguration#X_AVM-DE_GetWLANExtInfo': ({ number }) => ({
    X_APType: number === 4 ? 'guest' : 'normal',
  }),
  'WLANConfiguration#GetChannelInfo': { PossibleChannels: '1,6,11', X_AutoChannelEnabled: 1 },
  ...Object.fromEntries(
    ['SetEnable', 'SetSSID', 'SetSecurityKeys', 'SetBeaconType', 'SetChannel'].map((action) => [
      `WLANConfiguration#${action}`,
      {},
    ]),
  ),
});

export const wifi = (number, settings) => ({
  type: 'wifi',
  networkId: `WLANConfiguration:${number}`,
  settings,
});
