import { mapDevice, parseDump } from '@modem/drivers/tr069';

export const IGD = 'InternetGatewayDevice';

/** A device as GenieACS gives it, from `{ 'A.B': { C: 1 }, 'A.D': 'x' }`. */
export function deviceOf(parameters, node = {}) {
  for (const [path, value] of Object.entries(parameters)) {
    const at = path.split('.').reduce((parent, name) => (parent[name] ??= {}), node);
    if (typeof value === 'object') deviceOf(value, at);
    else Object.assign(at, { _value: value, _writable: true });
  }
  return node;
}

export const readingOf = (parameters) => mapDevice(deviceOf(parameters)).reading;
export const readDump = (text) => mapDevice(parseDump(text)).reading;
