import type { LineReading } from '@modem/core';
import { child, number, rows, TR098, TR181, under, type Branch } from '../tree';

interface OpticalRow {
  /** From the root, or for TR-098 from the WAN device. */
  path: string;
  rx: string;
  tx: string;
  toDbm(value: number): number;
}

const asDbm = (value: number): number => value;
/** China Telecom's profile counts in 0.1 µW, though some of its makers give dBm. */
const fromTenthMicrowatts = (value: number): number =>
  value > 10 ? Math.round(1000 * Math.log10(value / 10_000)) / 100 : value;

const vendor = (path: string, toDbm: OpticalRow['toDbm']): OpticalRow => ({
  path,
  rx: 'RXPower',
  tx: 'TXPower',
  toDbm,
});

const UNDER_WAN: OpticalRow[] = [
  // Huawei's own spelling comes first.
  vendor('X_GponInterafceConfig', asDbm),
  vendor('X_GponInterfaceConfig', asDbm),
  vendor('X_ZTE-COM_WANPONInterfaceConfig', asDbm),
  vendor('X_FH_GponInterfaceConfig', asDbm),
  vendor('X_CT-COM_GponInterfaceConfig', fromTenthMicrowatts),
  vendor('X_CT-COM_EponInterfaceConfig', fromTenthMicrowatts),
  vendor('X_CMCC_GponInterfaceConfig', fromTenthMicrowatts),
  vendor('X_CMCC_EponInterfaceConfig', fromTenthMicrowatts),
];

// TP-Link's X_TP_GPON_Config is left out: its unit is not stated.
const UNDER_ROOT: OpticalRow[] = [
  {
    path: `${TR181}.Optical.Interface.*`,
    rx: 'OpticalSignalLevel',
    tx: 'TransmitOpticalLevel',
    toDbm: (value) => value / 1000,
  },
  {
    path: `${TR181}.XPON.ONU.*.ANI.*.Transceiver.*`,
    rx: 'RxPower',
    tx: 'TxPower',
    toDbm: (value) => value / 10,
  },
  vendor(`${TR098}.X_ALU_OntOpticalParam`, asDbm),
];

export const OPTICAL_STATUS_LEAVES = UNDER_WAN.map(({ path }) => `${path}.Status`);
export const OPTICAL_PATHS = [
  ...UNDER_ROOT.flatMap(({ path, rx, tx }) => under(path, rx, tx)),
  ...UNDER_WAN.flatMap(({ path, rx, tx }) =>
    under(`${TR098}.WANDevice.*.${path}`, rx, tx, 'Status'),
  ),
];

type Light = Pick<LineReading, 'rxPowerDbm' | 'txPowerDbm'>;

function level(branch: Branch | undefined, leaf: string, row: OpticalRow): number | null {
  const raw = number(branch, leaf);
  const dbm = raw ? row.toDbm(raw) : NaN;
  return dbm >= -60 && dbm <= 12 ? dbm : null;
}

/** Null where the modem reports no light level at all. */
export function readLight(root: Branch, wan?: Branch): Light | null {
  const sources = [
    ...UNDER_ROOT.flatMap((row) => rows(root, row.path).map((branch) => ({ row, branch }))),
    ...UNDER_WAN.map((row) => ({ row, branch: child(wan, row.path) })),
  ];
  for (const { row, branch } of sources) {
    const rxPowerDbm = level(branch, row.rx, row);
    const txPowerDbm = level(branch, row.tx, row);
    if (rxPowerDbm !== null || txPowerDbm !== null) return { rxPowerDbm, txPowerDbm };
  }
  return null;
}
