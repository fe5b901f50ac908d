import { UNKNOWN_TRAFFIC, type Traffic } from '@modem/core';
import { ifGiven } from '../shared/failures';
import { toNumber } from '../shared/values';
import type { Box } from './box';
import type { Fields } from './soap';

export const WAN = 'WANCommonInterfaceConfig';

/** The UPnP gateway's live rates, wide counters and wide link rates; null if it is switched off. */
export const readGatewayInfo = (box: Box, maxAgeMs: number): Promise<Fields | null> =>
  ifGiven(box.gatewayService(WAN).then((wan) => box.read(wan, 'GetAddonInfos', { maxAgeMs })));

function toCounters(rx: unknown, tx: unknown, counterBits: 32 | 64): Partial<Traffic> | null {
  const [rxBytes, txBytes] = [toNumber(rx), toNumber(tx)];
  return rxBytes === null || txBytes === null ? null : { rxBytes, txBytes, counterBits };
}

/** Counters are passed on as given: wraps and signs are the business of `counterDeltas`. */
export async function readTraffic(box: Box): Promise<Traffic> {
  const info = await readGatewayInfo(box, 0);
  if (!info) {
    const { TotalBytesReceived } = await box.read(WAN, 'GetTotalBytesReceived');
    const { TotalBytesSent } = await box.read(WAN, 'GetTotalBytesSent');
    return { ...UNKNOWN_TRAFFIC, ...toCounters(TotalBytesReceived, TotalBytesSent, 32) };
  }
  return {
    ...UNKNOWN_TRAFFIC,
    downBytesPerS: toNumber(info.ByteReceiveRate),
    upBytesPerS: toNumber(info.ByteSendRate),
    ...(toCounters(info.X_TotalBytesReceived64, info.X_TotalBytesSent64, 64) ??
      toCounters(info.TotalBytesReceived, info.TotalBytesSent, 32)),
  };
}
