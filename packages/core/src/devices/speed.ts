import type { DeviceReading, Repeater } from '../modem';

/** Headers, acknowledgements and waiting for the air take the rest of a link rate. */
const WIFI_EFFICIENCY = 0.6;
/** A transfer this close to a limit was held back by it. */
const NEAR_LIMIT = 0.8;

export interface WifiSpeedEstimate {
  kbps: number;
  /** The slowest stretch between the device and the Internet. */
  limit: 'wifi' | 'repeater' | 'line';
}

/** What a device's Wi-Fi should carry, worked out from the modem's figures and not measured. */
export function estimateWifiSpeed(
  { link, linkDownKbps, retryPercent }: DeviceReading,
  repeater: Repeater | null,
  lineKbps: number | null,
): WifiSpeedEstimate | null {
  if (link === 'cable' || !linkDownKbps) return null;
  const own = linkDownKbps * WIFI_EFFICIENCY * (1 - (retryPercent ?? 0) / 100);
  const backhaulShare = repeater?.backhaul === 'cable' ? 1 : WIFI_EFFICIENCY;
  const backhaul = (repeater?.backhaulKbps || Infinity) * backhaulShare;
  const kbps = Math.round(Math.min(own, backhaul));
  if (lineKbps !== null && lineKbps < kbps) return { kbps, limit: 'line' };
  return { kbps, limit: backhaul < own ? 'repeater' : 'wifi' };
}

/** What held back a download that was measured over Wi-Fi. */
export function measuredSpeedLimit(
  measuredKbps: number,
  lineKbps: number | null,
  estimate: WifiSpeedEstimate | null,
): 'line' | 'wifi' | 'unknown' {
  if (lineKbps !== null && measuredKbps >= lineKbps * NEAR_LIMIT) return 'line';
  if (!estimate || estimate.limit === 'line') return 'unknown';
  return measuredKbps >= estimate.kbps / 2 ? 'wifi' : 'unknown';
}
