// Clients that share no code with our drivers, which look at the simulated home over a socket.
import { promisify } from 'node:util';
import { serveLan } from '@modem/simulator';
import { Connection, Device, WLan } from 'huawei-lte-api';
import tr064 from 'tr-O64';
import { vi } from 'vitest';

async function overTr064({ home }, { url }) {
  // This client logs every challenge that it answers.
  vi.spyOn(console, 'log').mockImplementation(() => undefined);
  const { hostname, port } = new URL(url);
  const client = new tr064.TR064();
  const device = await promisify(client.initTR064Device.bind(client))(hostname, Number(port));
  device.login(home.modem().credential.username, home.modem().credential.password);
  const call = (service, action, ...input) =>
    promisify(device.services[`urn:dslforum-org:service:${service}`].actions[action])(...input);
  return {
    async wifi(band) {
      const service = `WLANConfiguration:${['2.4', '5', 'guest'].indexOf(band) + 1}`;
      const info = await call(service, 'GetInfo');
      const keys = await call(service, 'GetSecurityKeys');
      return {
        ssid: info.NewSSID,
        password: keys.NewKeyPassphrase,
        enabled: info.NewEnable === '1',
        channel: Number(info.NewChannel),
      };
    },
    async modem() {
      const info = await call('DeviceInfo:1', 'GetInfo');
      return { firmware: info.NewSoftwareVersion, uptimeS: Number(info.NewUpTime) };
    },
    async blocked({ ip }) {
      const input = { NewIPv4Address: ip };
      const access = await call('X_AVM-DE_HostFilter:1', 'GetWANAccessByIP', input);
      return access.NewDisallow === '1';
    },
  };
}

async function overHilink({ home }, { url }) {
  const connection = new Connection(
    Object.assign(new URL(url), home.modem().credential).href,
    5000,
  );
  await connection.ready;
  const wlan = new WLan(connection);
  return {
    async wifi(band) {
      const blocks = (await wlan.multiBasicSettings()).Ssids.Ssid;
      const isGuest = (block) => block.wifiisguestnetwork === '1';
      const block =
        band === 'guest'
          ? blocks.find(isGuest)
          : blocks.filter((each) => !isGuest(each))[band === '5' ? 1 : 0];
      return { ssid: block.WifiSsid, enabled: block.WifiEnable === '1' };
    },
    async modem() {
      const info = await new Device(connection).information();
      return { firmware: info.SoftwareVersion, uptimeS: Number(info.uptime) };
    },
    blocked: async ({ mac }) =>
      JSON.stringify(await wlan.multiMacfilterSettings()).includes(mac.toUpperCase()),
  };
}

async function overNbi({ acsId, clock }, { url }) {
  const query = `${url}/devices?query=${encodeURIComponent(JSON.stringify({ _id: acsId }))}`;
  const [known] = await (await fetch(query)).json();
  const objectName = known.Device ? 'Device' : 'InternetGatewayDevice';
  await clock.advance(2000);
  await fetch(`${url}/devices/${encodeURIComponent(acsId)}/tasks?connection_request`, {
    method: 'POST',
    body: JSON.stringify({ name: 'refreshObject', objectName }),
  });
  const [{ [objectName]: root }] = await (await fetch(query)).json();
  const rows = (table) =>
    Object.entries(table ?? {}).flatMap(([key, row]) => (key.startsWith('_') ? [] : [row]));
  const wlans = rows(root.WiFi?.SSID ?? root.LANDevice[1].WLANConfiguration);
  const { SoftwareVersion, UpTime } = root.DeviceInfo;
  return {
    async wifi(_band, ssid) {
      const wlan = wlans.find((row) => row.SSID._value === ssid);
      const switchOf = root.WiFi ? rows(root.WiFi.AccessPoint)[wlans.indexOf(wlan)] : wlan;
      return { ssid: wlan?.SSID._value, enabled: switchOf?.Enable._value };
    },
    modem: async () => ({ firmware: SoftwareVersion._value, uptimeS: UpTime._value }),
    async blocked({ mac }) {
      const filters =
        root.Hosts?.AccessControl ?? wlans.map((wlan) => ({ ...wlan, AssociatedDevice: null }));
      return JSON.stringify(filters).toLowerCase().includes(mac);
    },
  };
}

export async function lookFromOutside(rig, look) {
  const server = await (rig.acs ? rig.acs.listen() : serveLan(rig.home));
  const open = rig.acs ? overNbi : { tr064: overTr064, hilink: overHilink }[rig.home.modem().lan];
  try {
    return await look(await open(rig, server));
  } finally {
    await server.close();
  }
}
