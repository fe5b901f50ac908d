import type { Security } from '../modem';

export interface WifiQrNetwork {
  ssid: string;
  password: string;
  security: Security | null;
  hidden?: boolean | null;
}

export interface WifiQrCode {
  ssid: string;
  /** Empty for a protected network too, when the code leaves it out. */
  password: string;
  type: 'WPA' | 'SAE' | 'WEP' | 'nopass';
  hidden: boolean;
}

const PREFIX = 'WIFI:';
/** No QR code holds more. */
const MAX_LENGTH = 7089;

const escape = (text: string): string => text.replace(/[;,:\\]/g, '\\$&');

/** Throws for a protected network with no password: its code would fail on the guest's phone. */
export function encodeWifiQr({ ssid, password, security, hidden }: WifiQrNetwork): string {
  const open = security === 'open';
  if (!ssid) throw new RangeError('A Wi-Fi code needs the name of the network.');
  if (!open && !password) throw new RangeError('A protected network needs its password.');
  const fields = [
    `T:${open ? 'nopass' : security === 'WPA3' ? 'SAE' : 'WPA'}`,
    `S:${escape(ssid)}`,
    ...(open ? [] : [`P:${escape(password)}`]),
    ...(hidden ? ['H:true'] : []),
  ];
  return `${PREFIX}${fields.join(';')};;`;
}

function codeType(declared: string, password: string): WifiQrCode['type'] {
  if (declared === 'NOPASS') return 'nopass';
  if (declared === 'SAE' || declared === 'WPA3') return 'SAE';
  if (declared === 'WEP') return 'WEP';
  return password || !['', 'NONE', 'OPEN'].includes(declared) ? 'WPA' : 'nopass';
}

/** Null when the text is not a Wi-Fi code. */
export function decodeWifiQr(text: string): WifiQrCode | null {
  if (text.length > MAX_LENGTH || text.slice(0, PREFIX.length).toUpperCase() !== PREFIX) {
    return null;
  }
  const fields = new Map<string, string>();
  for (const [field] of text.slice(PREFIX.length).matchAll(/(?:\\[^]|[^;])+/g)) {
    const key = field.slice(0, 2).toUpperCase();
    if (!fields.has(key)) fields.set(key, field.slice(2).replace(/\\([^])/g, '$1'));
  }
  const ssid = fields.get('S:');
  if (!ssid) return null;
  const password = fields.get('P:') ?? '';
  const type = codeType(fields.get('T:')?.toUpperCase() ?? '', password);
  return {
    ssid,
    password: type === 'nopass' ? '' : password,
    type,
    hidden: /^(true|1)\b/i.test(fields.get('H:') ?? ''),
  };
}
