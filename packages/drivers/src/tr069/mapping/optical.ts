import { ifPossible, type LineReading } from '@modem/core';
import { child, number, rows, TR098, TR181, under, type Branch } from '../tree';

/** Turns either of a pair of raw figures into dBm. The received one can show their unit. */
type Unit = (value: number, received: number | null) => number;

interface OpticalRow {
  /** From the root, or for TR-098 from the WAN device. */
  path: string;
  rx: string;
  tx: string;
  unit: Unit;
}

const dbm: Unit = (value) => value;
const tenthMicrowatts: Unit = (value) => Math.round(1000 * Math.log10(value / 10_000)) / 100;
/** The Chinese operators' profiles count in 0.1 µW, and some firmware gives dBm in the same leaves. */
const eitherUnit: Unit = (value, received) =>
  (received ? received > 0 : value > 12) ? tenthMicrowatts(value, received) : value;
/** Sources dispute this unit, so it is believed only up to -8 dBm, where a GPON receiver overloads. */
const tpLink: Unit = (value, received) =>
  tenthMicrowatts(received ?? 0, null) <= -8 ? tenthMicrowatts(value, received) : NaN;

const vendor = (path: string, unit: Unit): OpticalRow => ({
  path,
  rx: 'RXPower',
  tx: 'TXPower',
  unit,
});

const UNDER_WAN: OpticalRow[] = [
  // Huawei's own spelling comes first.
  vendor('X_GponInterafceConfig', dbm),
  vendor('X_GponInterfaceConfig', dbm),
  vendor('X_FH_GponInterfaceConfig', dbm),
  vendor('X_ZTE-COM_WANPONInterfaceConfig', eitherUnit),
  vendor('X_CT-COM_GponInterfaceConfig', eitherUnit),
  vendor('X_CT-COM_EponInterfaceConfig', eitherUnit),
  vendor('X_CMCC_GponInterfaceConfig', eitherUnit),
  vendor('X_CMCC_EponInterfaceConfig', eitherUnit),
  vendor('X_CU_WANEPONInterfaceConfig.OpticalTransceiver', eitherUnit),
  vendor('X_CU_WANGPONInterfaceConfig.OpticalTransceiver', eitherUnit),
];

const UNDER_ROOT: OpticalRow[] = [
  {
    path: `${TR181}.Optical.Interface.*`,
    rx: 'OpticalSignalLevel',
    tx: 'TransmitOpticalLevel',
    unit: (value) => value / 1000,
  },
  {
    path: `${TR181}.XPON.ONU.*.ANI.*.Transceiver.*`,
    rx: 'RxPower',
    tx: 'TxPower',
    unit: (value) => value / 10,
  },
  vendor(`${TR181}.Optical.Interface.*.X_TP_GPON_Config`, tpLink),
  vendor(`${TR098}.X_ALU_OntOpticalParam`, dbm),
];

export const OPTICAL_STATUS_LEAVES = UNDER_WAN.map(({ path }) => `${path}.Status`);
export const OPTICAL_PATHS = [
  ...UNDER_ROOT.flatMap(({ path, rx, tx }) => under(path, rx, tx)),
  ...UNDER_WAN.flatMap(({ path, rx, tx }) =>
    under(`${TR098}.WANDevice.*.${path}`, rx, tx, 'Status'),
  ),
];

type Light = Pick<LineReading, 'rxPowerDbm' | 'txPowerDbm'>;

/** Modems leave a level that they do not measure at 0. */
function levels(branch: Branch | undefined, { rx, tx, unit }: OpticalRow): Light {
  const [received, sent] = [number(branch, rx), number(branch, tx)];
  return {
    rxPowerDbm: received ? ifPossible('rxPowerDbm', unit(received, received)) : null,
    txPowerDbm: sent ? ifPossible('txPowerDbm', unit(sent, received)) : null,
  };
}

/** Null where the modem reports no light level at all. */
export function readLight(root: Branch, wan?: Branch): Light | null {
  const sources = [
    ...UNDER_ROOT.flatMap((row) => rows(root, row.path).map((branch) => ({ row, branch }))),
    ...UNDER_WAN.map((row) => ({ row, branch: child(wan, row.path) })),
  ];
  const found = sources.flatMap(({ row, branch }) => (branch ? levels(branch, row) : []));
  return (
    found.find(({ rxPowerDbm }) => rxPowerDbm !== null) ??
    found.find(({ txPowerDbm }) => txPowerDbm !== null) ??
    null
  );
}
