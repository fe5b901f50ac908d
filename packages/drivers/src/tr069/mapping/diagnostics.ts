// Where each data model, or vendor, keeps the tests that a modem can run.
import { isWritable, rows, TR098, TR181, type Branch, type ParameterValue } from '../tree';

export const STATE = 'DiagnosticsState';

export const TESTS = {
  download: [`${TR181}.IP.Diagnostics.DownloadDiagnostics`, `${TR098}.DownloadDiagnostics`],
  upload: [`${TR181}.IP.Diagnostics.UploadDiagnostics`, `${TR098}.UploadDiagnostics`],
  ping: [`${TR181}.IP.Diagnostics.IPPing`, `${TR098}.IPPingDiagnostics`],
};

export interface Scanner {
  object: string;
  start: [leaf: string, value: ParameterValue];
  state: string;
  results: string;
}

const scanner = (object: string, results = 'Result'): Scanner => ({
  object,
  start: [STATE, 'Requested'],
  state: STATE,
  results,
});

export const SCANNERS: Scanner[] = [
  scanner(`${TR181}.WiFi.NeighboringWiFiDiagnostic`),
  scanner(`${TR098}.LANDevice.*.WiFi.NeighboringWiFiDiagnostic`),
  scanner(`${TR098}.X_ALU-COM_NeighboringWiFiDiagnostic`),
  scanner(`${TR098}.LANDevice.*.WIFI.Radio.*`, 'X_ZTE-COM_NeighborAP'),
  {
    object: `${TR098}.WiFi`,
    start: ['X_ITBS_StartNeighboringWiFiDiagnostic', 1],
    state: 'X_ITBS_NeighboringWiFiDiagnosticState',
    results: 'NeighboringWiFiDiagnostic.Result',
  },
];

export const testSwitches = (test: keyof typeof TESTS): string[] =>
  TESTS[test].map((object) => `${object}.${STATE}`);
export const SCAN_SWITCHES = SCANNERS.map(({ object, start }) => `${object}.${start[0]}`);

export const canSwitch = (root: Branch, switches: string[]): boolean =>
  switches.some((pattern) => rows(root, pattern).some(isWritable));
