import { toInstant } from '@modem/core';
import type { Home } from '../../home/home';
import type { ModemView } from '../../home/views';
import { action, fail, getter, type Outputs, type Service } from './actions';
import { toDocument, toFragment } from './xml';

function updateState({ update, offeredFirmware }: ModemView): string {
  if (update === 'running') return 'Started';
  if (update === 'failed') return 'Error';
  return offeredFirmware ? 'UpdateAvailable' : 'NoUpdate';
}

const UPDATE: Outputs<ModemView> = {
  UpgradeAvailable: (modem) => modem.offeredFirmware !== null,
  'X_AVM-DE_UpdateState': updateState,
};

function voiceService(home: Home): Service {
  const account = ({ VoIPAccountIndex }: { VoIPAccountIndex: string }) =>
    (VoIPAccountIndex === '0' && home.voice()) || fail(713);
  return {
    name: 'X_VoIP',
    control: 'x_voip',
    scpd: 'x_voip',
    actions: {
      GetExistingVoIPNumbers: getter(() => home.voice(), {
        ExistingVoIPNumbers: (voice) => (voice ? 1 : 0),
      }),
      'X_AVM-DE_GetVoIPAccount': action(['VoIPAccountIndex'], account, {
        VoIPRegistrar: (voice) => voice.registrar,
        VoIPNumber: (voice) => voice.number,
        VoIPUsername: (voice) => voice.userName,
        VoIPPassword: (voice) => voice.password,
        'X_AVM-DE_VoIPStatus': (voice) => (voice.registered ? 'registered' : 'not registered'),
      }),
    },
  };
}

function storageService(home: Home): Service {
  const usb = () => home.usb();
  return {
    name: 'X_AVM-DE_Storage',
    control: 'x_storage',
    scpd: 'x_storage',
    actions: {
      GetInfo: getter(usb, { FTPEnable: false, SMBEnable: (port) => port?.fileSharing ?? false }),
      GetUserInfo: getter(usb, { Enable: false, Username: 'ftpuser' }),
    },
  };
}

/** The one event that the simulated box logs is its start. */
export function toDeviceLog(home: Home): string {
  const [, year, month, day, time] =
    /^..(..)-(..)-(..)T(.{8})/.exec(toInstant(home.modem().bootedAt)) ?? [];
  const Event = {
    id: 1,
    group: 'sys',
    date: `${day}.${month}.${year}`,
    time,
    msg: 'The device was started.',
  };
  return toDocument({ DeviceLog: { Event } });
}

export function systemServices(home: Home, pathOf: (file: string) => string): Service[] {
  const modem = () => home.modem();
  const update = (): ModemView => {
    home.updateFirmware();
    return modem();
  };
  return [
    {
      name: 'DeviceInfo',
      control: 'deviceinfo',
      scpd: 'deviceinfo',
      actions: {
        GetInfo: getter(modem, {
          ManufacturerName: (box) => box.manufacturer,
          ManufacturerOUI: (box) => box.oui,
          ModelName: (box) => box.model,
          Description: (box) => `${box.model} Release ${box.firmware}`,
          ProductClass: (box) => box.productClass,
          SerialNumber: (box) => box.serial,
          SoftwareVersion: (box) => box.firmware,
          HardwareVersion: (box) => box.model,
          SpecVersion: '1.0',
          UpTime: (box) => box.uptimeS,
        }),
        'X_AVM-DE_GetDeviceLogPath': getter(() => pathOf('devicelog'), { DeviceLogPath: String }),
        GetSecurityPort: getter(modem, { SecurityPort: 49443 }),
      },
    },
    {
      name: 'DeviceConfig',
      control: 'deviceconfig',
      scpd: 'deviceconfig',
      actions: {
        GetPersistentData: getter(modem, { PersistentData: '' }),
        Reboot: action([], () => home.reboot()),
      },
    },
    {
      name: 'LANConfigSecurity',
      control: 'lanconfigsecurity',
      scpd: 'lanconfigsecurity',
      actions: {
        'X_AVM-DE_GetAnonymousLogin': getter(modem, { 'X_AVM-DE_AnonymousLoginEnabled': false }),
        'X_AVM-DE_GetUserList': getter(modem, {
          'X_AVM-DE_UserList': ({ credential }) =>
            toFragment({
              List: { Username: { '@_last_user': '1', '#text': credential.username } },
            }),
        }),
      },
    },
    {
      name: 'UserInterface',
      control: 'userif',
      scpd: 'userif',
      actions: {
        GetInfo: getter(modem, {
          ...UPDATE,
          'X_AVM-DE_Version': (box) => box.offeredFirmware ?? '',
        }),
        'X_AVM-DE_CheckUpdate': action([], modem),
        'X_AVM-DE_DoUpdate': action([], update, UPDATE),
      },
    },
    {
      name: 'Layer3Forwarding',
      control: 'layer3forwarding',
      scpd: 'layer3forwarding',
      actions: {
        GetDefaultConnectionService: getter(() => home.line(), {
          DefaultConnectionService: ({ access }) =>
            `1.WAN${access === 'cellular' ? 'IP' : 'PPP'}Connection.1`,
        }),
      },
    },
    {
      name: 'X_AVM-DE_UPnP',
      control: 'x_upnp',
      scpd: 'x_upnp',
      actions: {
        GetInfo: getter(() => !home.hasFault('upnp-off'), {
          Enable: Boolean,
          UPnPMediaServer: false,
        }),
      },
    },
    voiceService(home),
    ...(home.usb() ? [storageService(home)] : []),
  ];
}
