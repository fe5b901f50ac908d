// The modem itself, and the line's traffic.
import { normaliseMac, UNKNOWN_MODEM, type ModemInfo, type Traffic } from '@modem/core';
import { firstOf, ifGiven } from '../shared/failures';
import { toCount, toText } from '../shared/values';
import { MAX_AGE_MS } from './endpoints';
import { readOfferedFirmware } from './firmware';
import type { Session } from './session';

const HUAWEI: ModemInfo = { ...UNKNOWN_MODEM, manufacturer: 'Huawei' };

export async function readModem(session: Session, brief: boolean): Promise<ModemInfo> {
  const modem = await firstOf<ModemInfo>(
    async () => {
      const info = await session.get('device/information');
      return {
        ...HUAWEI,
        model: toText(info.DeviceName),
        serial: toText(info.SerialNumber),
        firmware: toText(info.SoftwareVersion),
        uptimeS: toCount(info.uptime),
        mac: normaliseMac(toText(info.MacAddress1)),
      };
    },
    async () => {
      const { devicename } = await session.get('device/basic_information', MAX_AGE_MS.rare);
      return { ...HUAWEI, model: toText(devicename) };
    },
  );
  const offered = brief ? null : await ifGiven(readOfferedFirmware(session));
  return { ...modem, offeredFirmware: offered === modem.firmware ? null : offered };
}

export async function readTraffic(session: Session): Promise<Traffic> {
  const totals = await session.get('monitoring/traffic-statistics');
  return {
    downBytesPerS: toCount(totals.CurrentDownloadRate),
    upBytesPerS: toCount(totals.CurrentUploadRate),
    // The totals outlive a redial. They never wrap, so a fall means that they were cleared.
    rxBytes: toCount(totals.TotalDownload) ?? toCount(totals.CurrentDownload),
    txBytes: toCount(totals.TotalUpload) ?? toCount(totals.CurrentUpload),
    counterBits: 64,
  };
}
