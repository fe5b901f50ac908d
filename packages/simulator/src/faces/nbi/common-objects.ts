// The objects that TR-181 and TR-098 share, or that differ only in where they hang.
import type { Home } from '../../home/home';
import type { LineView } from '../../home/views';
import type { AccessList } from './access-list';
import type { Diagnostics } from './diagnostics';
import type { Parameters } from './parameters';

export interface Modem {
  home: Home;
  accessList: AccessList;
  diagnostics: Diagnostics;
}

export function deviceInfo(home: Home): Parameters {
  const modem = home.modem();
  return {
    Manufacturer: modem.manufacturer,
    ModelName: modem.model,
    ProductClass: modem.productClass,
    SerialNumber: modem.serial,
    SoftwareVersion: modem.firmware,
    UpTime: modem.uptimeS,
  };
}

export function services(home: Home): Parameters {
  const [voice, usb] = [home.voice(), home.usb()];
  const profile = voice && {
    SIP: { RegistrarServer: voice.registrar },
    Line: [
      {
        Status: voice.registered ? 'Up' : 'Error',
        DirectoryNumber: voice.number,
        SIP: { AuthUserName: voice.userName, AuthPassword: '' },
      },
    ],
  };
  const storage = usb && {
    PhysicalMediumNumberOfEntries: Number(usb.storageAttached),
    NetworkServer: { SMBEnable: usb.fileSharing },
  };
  return {
    VoiceService: profile ? [{ VoiceProfile: [profile] }] : undefined,
    StorageService: storage ? [storage] : undefined,
  };
}

const tenths = (value: number): number => Math.round(value * 10);

export const dslLevels = (dsl: NonNullable<LineView['dsl']>): Parameters => ({
  DownstreamNoiseMargin: tenths(dsl.snrDownDb),
  UpstreamNoiseMargin: tenths(dsl.snrUpDb),
  DownstreamAttenuation: tenths(dsl.attenuationDownDb),
  UpstreamAttenuation: tenths(dsl.attenuationUpDb),
});

export const DSL_STATES = { up: 'Up', training: 'Initializing', down: 'NoSignal' };
