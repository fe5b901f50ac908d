import {
  ALL_PARTS,
  outsidePorts,
  toKbps,
  type ModemSettings,
  type PartName,
  type PartValues,
  type Snapshot,
} from '@modem/core';

/** Names come from other people's devices. The escapes are JSON's, so JSON stays valid. */
export const escapeControls = (text: string): string =>
  text.replace(
    /[\p{Cc}\u2028\u2029\u202a-\u202e\u2066-\u2069]/gu,
    (mark) => `\\u${mark.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

type Cell = string | number | null | undefined;

function table(rows: Cell[][]): string[] {
  const cells = rows.map((row) => row.map((cell) => escapeControls(`${cell ?? '-'}`)));
  const widths: number[] = [];
  for (const row of cells) {
    row.forEach((cell, column) => (widths[column] = Math.max(widths[column] ?? 0, cell.length)));
  }
  return cells.map((row) =>
    `  ${row.map((cell, column) => cell.padEnd(widths[column] ?? 0)).join('  ')}`.trimEnd(),
  );
}

const facts = (rows: [string, Cell][]): string[] => table(rows.filter(([, cell]) => cell !== null));
const list = (header: string[], rows: Cell[][]): string[] =>
  rows.length ? table([header, ...rows]) : ['  none'];

const figure = (value: number | null, unit: string, per: number = 1): string | null =>
  value === null ? null : `${Number((value / per).toFixed(2))} ${unit}`;
const rate = (kbps: number | null): string | null => figure(kbps, 'Mbit/s', 1000);
const megabytes = (bytes: number | null): string | null => figure(bytes, 'MB', 1e6);
const either = (flag: boolean | null, yes: string = 'yes', no: string = 'no'): string | null =>
  flag === null ? null : flag ? yes : no;
const pair = (down: string | null, up: string | null): string | null =>
  (down ?? up) && `${down ?? 'unknown'} down, ${up ?? 'unknown'} up`;
const bandName = (band: string | null): string | null =>
  band && (band === 'guest' ? band : `${band} GHz`);
const words = (code: string): string => code.replaceAll('-', ' ');

function duration(seconds: number | null): string | null {
  if (seconds === null) return null;
  const [days, hours, minutes] = [seconds / 86_400, (seconds / 3600) % 24, (seconds / 60) % 60];
  const units = Object.entries({ d: days, h: hours, min: minutes }).filter(([, n]) => n >= 1);
  return units.map(([unit, n]) => `${Math.floor(n)} ${unit}`).join(' ') || `${seconds} s`;
}

type Sections = {
  [Part in PartName]: [title: string, lines: (value: NonNullable<PartValues[Part]>) => string[]];
};

const SECTIONS: Sections = {
  modem: [
    'Modem',
    (modem) =>
      facts([
        ['Maker', modem.manufacturer],
        ['Model', modem.model],
        ['Serial', modem.serial],
        ['Firmware', modem.firmware],
        ['Update offered', modem.offeredFirmware],
        ['Running for', duration(modem.uptimeS)],
      ]),
  ],
  line: [
    'Line',
    (line) =>
      facts([
        ['Access', line.access],
        ['Setup', line.setup ? words(line.setup) : null],
        ['Link', line.state ?? 'unknown'],
        ['Internet', either(line.online, 'online', 'offline') ?? 'unknown'],
        [
          line.access === 'dsl' ? 'Sync rate' : 'Nominal rate',
          pair(rate(line.downKbps), rate(line.upKbps)),
        ],
        ['Attainable', pair(rate(line.attainableDownKbps), rate(line.attainableUpKbps))],
        ['Noise margin', pair(figure(line.snrDownDb, 'dB'), figure(line.snrUpDb, 'dB'))],
        [
          'Attenuation',
          pair(figure(line.attenuationDownDb, 'dB'), figure(line.attenuationUpDb, 'dB')),
        ],
        ['CRC errors', line.crcErrors],
        ['Light received', figure(line.rxPowerDbm, 'dBm')],
        ['Light sent', figure(line.txPowerDbm, 'dBm')],
        ['RSRP', figure(line.rsrpDbm, 'dBm')],
        ['RSRQ', figure(line.rsrqDb, 'dB')],
        ['SINR', figure(line.sinrDb, 'dB')],
        ['Bands', line.band],
        ['Link up for', duration(line.linkUptimeS)],
        ['Online for', duration(line.sessionUptimeS)],
        ['Address', line.wanAddress],
      ]),
  ],
  traffic: [
    'Traffic',
    ({ downBytesPerS, upBytesPerS, rxBytes, txBytes }) =>
      facts([
        ['Now', pair(rate(toKbps(downBytesPerS)), rate(toKbps(upBytesPerS)))],
        ['Counted', pair(megabytes(rxBytes), megabytes(txBytes))],
      ]),
  ],
  networks: [
    'Wi-Fi',
    (networks) =>
      list(
        ['BAND', 'NAME', 'STATE', 'CHANNEL', 'SECURITY'],
        networks.map((one) => [
          bandName(one.band),
          one.ssid,
          either(one.enabled, 'on', 'off'),
          one.channel,
          one.security,
        ]),
      ),
  ],
  devices: [
    'Devices',
    (devices) =>
      list(
        ['MAC', 'NAME', 'STATE', 'LINK', 'SIGNAL', 'DOWNLOADED', 'UPLOADED'],
        devices.map((device) => [
          device.mac,
          device.name,
          device.blocked ? 'blocked' : either(device.active, 'online', 'away'),
          bandName(device.band) ?? device.link,
          figure(device.rssiDbm, 'dBm') ?? figure(device.signalPercent, '%'),
          megabytes(device.rxBytes),
          megabytes(device.txBytes),
        ]),
      ),
  ],
  repeaters: [
    'Repeaters',
    (repeaters) =>
      list(
        ['ID', 'NAME', 'STATE', 'BACKHAUL', 'SIGNAL'],
        repeaters.map((one) => [
          one.id,
          one.name ?? one.model,
          either(one.online, 'online', 'offline'),
          one.backhaul,
          figure(one.backhaulRssiDbm, 'dBm'),
        ]),
      ),
  ],
  voice: [
    'Voice',
    (accounts) =>
      list(
        ['NUMBER', 'STATE', 'REGISTRAR'],
        accounts.map((account) => [account.number, account.state, account.registrar]),
      ),
  ],
  usb: [
    'USB',
    (usb) =>
      facts([
        ['Disk attached', either(usb.storageAttached)],
        ['File sharing', either(usb.fileSharing, 'on', 'off')],
        ['FTP sharing', either(usb.ftpSharing, 'on', 'off')],
        ['Printer sharing', either(usb.printerSharing, 'on', 'off')],
      ]),
  ],
};

const ABSENCES = {
  unsupported: 'not reported by this modem',
  refused: 'refused by the modem',
  unreachable: 'the modem did not answer',
  malformed: "the modem's reply could not be read",
};

function section<Part extends PartName>(snapshot: Snapshot, part: Part): string[] {
  const [title, lines] = SECTIONS[part];
  const value = (snapshot as PartValues)[part];
  const absence = ABSENCES[snapshot.parts[part]?.absent ?? 'unsupported'];
  return ['', title, ...(value ? lines(value) : [`  ${absence}`])];
}

export function describeSnapshot(snapshot: Snapshot): string[] {
  const { culprit, findings } = snapshot.verdict;
  const headlines: Record<string, string> = { none: 'no fault found', unknown: 'cannot tell' };
  return [
    `Verdict: ${headlines[culprit] ?? `the ${culprit} is at fault`}`,
    ...table(
      findings.map(({ severity, code, subject }) => [
        severity,
        words(code),
        subject?.name ?? subject?.id ?? '',
      ]),
    ),
    ...ALL_PARTS.flatMap((part) => section(snapshot, part)),
  ];
}

export function describeSettings(settings: ModemSettings | null): string[] {
  if (!settings) return ['', 'Settings', `  ${ABSENCES.unreachable}`];
  const { dnsServers, lineDnsServers, ipv6Address, fixedAddresses, portMappings, features } =
    settings;
  const unreported = [`  ${ABSENCES.unsupported}`];
  const ports = portMappings?.map((rule) => [
    rule.protocol,
    outsidePorts(rule),
    `${rule.internalClient}:${rule.internalPort}`,
    either(rule.enabled, 'on', 'off'),
    rule.name,
  ]);
  return [
    ...['', 'Settings'],
    ...facts([
      ['DNS for devices', dnsServers && (dnsServers.join(', ') || 'automatic')],
      ['DNS of the line', lineDnsServers?.join(', ') || null],
      ['IPv6 address', ipv6Address],
      ['Mobile data', either(settings.mobileData, 'on', 'off')],
      ['Cell', settings.cellId],
      [
        'Network mode',
        settings.networkMode && (settings.networkMode.value.join(', ') || 'automatic'),
      ],
      ['4G band lock', settings.bandLock && (settings.bandLock.value.join(', ') || 'none')],
      ['Antenna choice', settings.antenna],
      ['Can be changed', features.map(words).join(', ') || 'nothing'],
    ]),
    ...['', 'Fixed addresses'],
    ...(fixedAddresses
      ? list(
          ['MAC', 'ADDRESS'],
          fixedAddresses.map(({ mac, ip }) => [mac, ip]),
        )
      : unreported),
    ...['', 'Forwarded ports'],
    ...(ports ? list(['PROTOCOL', 'OUTSIDE', 'TO', 'STATE', 'NAME'], ports) : unreported),
  ];
}
