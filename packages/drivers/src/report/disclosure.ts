// What a report may show. Text is withheld unless its name says that it describes the modem and not
// its owner, so a field that we have never met gives nothing away.
import { toHostName } from '../shared/values';
import type { StandIns } from './stand-ins';

const anyOf = (...patterns: RegExp[]): RegExp =>
  new RegExp(patterns.map(({ source }) => source).join('|'), 'i');

const SECRET = anyOf(
  /pass(word|phrase|wd|code)|pwd|psk|key|secret|token|tokinfo|sesinfo|session_?id|cookie/,
  /nonce|salt|proof|signature|credential|cert|pin(?![gt])|puk|^auth$|^sid$/,
);
/** Digits under these names are no figure. */
const IDENTIFIER = anyOf(
  /ssid$|name$|serial|imei|imsi|iccid|msisdn|user|login|account$|phone|loid|slid|alias|description/,
  /(?<!existingvoip)numbers?$|uri$|(^|_)sn$|mac(address)?\d*$|address$/,
  /cell_?id|enodeb|gnodeb|^(tac|lac|pci|n?r?_?cgi)$|physical(cell)?id|latitude|longitude|zip|postal/,
);
/** A limit, a count or a switch that concerns a secret is not one. */
const ABOUT_A_SECRET =
  /^(New)?(Min|Max|Allowed)Chars|(NumberOfEntries|Count|Times|Interval|Index)$/;

/** Fields whose words come from the firmware. Each is matched at the end of its path. */
const DESCRIBES_MODEM = anyOf(
  /(status|state|types?|modes?|ModeEnabled|ModesSupported|modelist|standards?|technology|error)$/,
  /(model|modelname|manufacturer(name)?|productclass|productfamily|version|display)$/,
  /(bands?|bandinfo|frequency|channels|channelsinuse|servicelist|mesh_role|connected|X_TP_ConnIntf)$/,
  /(controlurl|scpdurl|eventsuburl|serviceid|faultcode|faultstring|SignalRSRP\d|classify)$/,
  /device\/(basic_)?information\.response\.devicename$|DeviceInfo\.Description$/,
  /(WAN(IP|PPP)Connection|(IP|PPP|Ethernet)\.Interface)\.\d+\.(Name|Alias)$|node_interfaces\.name$/,
  /(protocol|excludeports|DefaultConnectionService)$|scpd\.actionList\./,
  /AccessList\.Access$|BandList\.(LTE)?Band\.(Name|Value)$/,
  /X_AVM-DE_WANAccess$|AllowedChars\w+$/,
);
/** Only counters, rates and times run to more digits than a telephone number's six. */
const LARGE_FIGURE =
  /byte|packet|rate|load$|time|total|error|count|change|speed|size|memory|throughput|bps/i;

const NUMBER = /^(?:(?:[<>]|&[lg]t;)=? ?)?[+-]?(\d+)(\.\d+)? ?(dBm?|[kMG](bps|Hz)|[MG]B)?$/i;
const HARMLESS = anyOf(
  /^(true|false|[01]|OK|HWAP)$/,
  /^\d{4}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:\d\d)?$/,
);
/** A reference to another row of a data model. */
const REFERENCE = /^((Device|InternetGatewayDevice|WiFi)(\.[\w-]+)+\.?,?)+$/;
/** A list's address, apart from its host and its session id. */
const LIST_PATH = /^(?:\w+:\/\/[^/]*)?(\/?[\w./-]+)(\?.*)?$/;

/** A value as a report may show it. `path` names its place, with dots between the levels. */
export function disclose(path: string, value: string, standIns: StandIns): string {
  const name = path.slice(path.lastIndexOf('.') + 1);
  const text = value.trim();
  // Blanks and placeholders such as `***` say that there is nothing.
  if (toHostName(text.replace(/^\*+$/, '')) === null || /^(true|false|[01])$/.test(text))
    return value;
  if (SECRET.test(name) && !ABOUT_A_SECRET.test(name)) return standIns.secret(value);
  if (DESCRIBES_MODEM.test(path)) return standIns.withoutMacs(value);
  if (/ListPath$/.test(name)) return LIST_PATH.exec(text)?.[1] ?? standIns.secret(value);
  if (IDENTIFIER.test(name)) return standIns.identifier(value);
  const digits = NUMBER.exec(text)?.[1];
  const isFigure = digits !== undefined && (digits.length <= 6 || LARGE_FIGURE.test(name));
  return isFigure || HARMLESS.test(text) || REFERENCE.test(text)
    ? value
    : standIns.identifier(value);
}
