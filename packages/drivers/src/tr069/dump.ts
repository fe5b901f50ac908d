// Reads a modem's parameters from a GenieACS export, into the tree that its API would give.
import { ModemError } from '@modem/core';
import Papa from 'papaparse';
import { describeMarkup, looksLikeJson, parseJson } from '../shared/json';
import { toFlag, toNumber } from '../shared/values';
import { childNames, isNode, TR098, TR181, type ParameterNode, type ParameterValue } from './tree';

export const MAX_DUMP_BYTES = 32 * 1024 * 1024;
const MAX_DEPTH = 32;
const PARAMETER = /^[^\s._][^\s.]*(\.[^\s.]+)*\.?$/;
const KNOWN_TYPE =
  /^(xsd:(string|boolean|dateTime|base64(Binary)?|hexBinary|(unsigned)?(int|long)))?$/i;

const refuse = (cause: string): ModemError => new ModemError('malformed', `the dump ${cause}`);

function typed(value: string, type: string): ParameterValue {
  if (/boolean/i.test(type)) return toFlag(value) ?? value;
  return /int|long/i.test(type) ? (toNumber(value) ?? value) : value;
}

function nodeAt(root: ParameterNode, segments: string[]): ParameterNode {
  let node = root;
  for (const segment of segments) {
    if (node !== root) node._object = true;
    node = (node[segment] ??= Object.create(null)) as ParameterNode;
  }
  return node;
}

/** The export's `DeviceID` and `Events` rows are attributes in the API. */
function withAttributes({ DeviceID, Events, ...device }: ParameterNode): ParameterNode {
  const valueOf = (parent: unknown, name: string): unknown =>
    isNode(parent) && isNode(parent[name]) ? parent[name]._value : undefined;
  const names = ['Manufacturer', 'OUI', 'ProductClass', 'SerialNumber'];
  return {
    ...device,
    _id: valueOf(DeviceID, 'ID'),
    _deviceId: Object.fromEntries(names.map((name) => [`_${name}`, valueOf(DeviceID, name)])),
    _lastInform: valueOf(Events, 'Inform'),
  };
}

const columnName = (cell: string): string => cell.toLowerCase().replace(/[\s_-]/g, '');
const isHeader = (row: string[]): boolean =>
  ['parameter', 'value'].every((name) => row.map(columnName).includes(name));

function readTable(text: string): { header: string[]; records: string[][]; firstRow: number } {
  // A title may stand above the header, whose own punctuation shows the separator.
  const delimiter = /\b(?:parameter|value)"? *([,;\t|] ?)/i.exec(text)?.[1] ?? ',';
  const { data, errors } = Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'), { delimiter });
  const headerAt = data.slice(0, 20).findIndex(isHeader);
  const header = data[headerAt]?.map(columnName);
  if (!header) {
    throw refuse(
      'is not a GenieACS export: it is not JSON, nor CSV with Parameter and Value columns',
    );
  }
  const [error] = errors;
  if (error) throw refuse(`is truncated or has a stray quote in row ${(error.row ?? 0) + 1}`);
  return { header, records: data.slice(headerAt + 1), firstRow: headerAt + 2 };
}

function parseCsv(text: string): ParameterNode {
  const { header, records, firstRow } = readTable(text);
  const root: ParameterNode = Object.create(null);
  records.forEach((record, index) => {
    const raw = (name: string): string => record[header.indexOf(name)] ?? '';
    const cell = (name: string): string => raw(name).trim();
    const path = cell('parameter');
    const [value, type] = [raw('value'), cell('valuetype')];
    // Only a last row with no line end can have been cut; elsewhere, editors drop empty cells.
    const short = record.length < header.findLastIndex(Boolean) + 1;
    const cut =
      short || !KNOWN_TYPE.test(type) || (!type && !!value && header.includes('valuetype'));
    if (path && cut && index === records.length - 1) {
      throw refuse(`is truncated: row ${firstRow + index} is incomplete`);
    }
    if (!PARAMETER.test(path) || isHeader(record)) return;
    const segments = path.replace(/\.$/, '').split('.');
    if (segments.length > MAX_DEPTH) {
      throw refuse(`has a parameter more than ${MAX_DEPTH} levels deep in row ${firstRow + index}`);
    }
    if (segments.some((segment) => segment.startsWith('_'))) return;
    const node = nodeAt(root, segments);
    node._object ||= toFlag(cell('object')) ?? path.endsWith('.');
    node._writable = toFlag(cell('writable')) ?? undefined;
    node._timestamp = cell(node._object ? 'objecttimestamp' : 'valuetimestamp') || undefined;
    // A leaf with no value and no type was never read.
    if (!node._object && (value || type)) {
      Object.assign(node, { _value: typed(value, type), _type: type });
    }
  });
  return withAttributes(root);
}

function checkDepth(node: ParameterNode, depth: number): void {
  if (depth > MAX_DEPTH) throw refuse(`is nested more than ${MAX_DEPTH} levels deep`);
  for (const inner of Object.values(node)) if (isNode(inner)) checkDepth(inner, depth + 1);
}

function parseDeviceJson(text: string): ParameterNode {
  const devices = [parseJson(text, 'the dump')].flat();
  if (devices.length !== 1) throw refuse(`lists ${devices.length} devices: it must hold one`);
  const device = isNode(devices[0]) ? devices[0] : {};
  checkDepth(device, 0);
  return device;
}

const holdsValue = (node: unknown): boolean =>
  isNode(node) && ('_value' in node || childNames(node).some((name) => holdsValue(node[name])));

/** Takes a CSV export, its columns found by name, or a device as JSON, alone or in a list. */
export function parseDump(source: string): ParameterNode {
  if (source.length > MAX_DUMP_BYTES) throw refuse(`is too large (over ${MAX_DUMP_BYTES} bytes)`);
  const text = source.replace(/^\uFEFF/, '');
  if (!text.trim()) throw refuse('is empty');
  if (text.includes('\0')) throw refuse('is not UTF-8 text: save it as UTF-8 CSV or JSON');
  const markup = describeMarkup(text);
  if (markup) throw refuse(`is ${markup}, not a GenieACS export in CSV or JSON`);
  const device = looksLikeJson(text) ? parseDeviceJson(text) : parseCsv(text);
  if (holdsValue(device[TR181]) || holdsValue(device[TR098])) return device;
  throw refuse(`is not a GenieACS device: it has no values under ${TR181} or ${TR098}`);
}
