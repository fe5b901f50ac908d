import { ModemError, readingSchema } from '@modem/core';
import { MAX_DUMP_BYTES, parseDump } from '@modem/drivers/tr069';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readDump } from './trees.js';

const WLAN = 'InternetGatewayDevice.LANDevice.1.WLANConfiguration.1';
const CSV = `Parameter,Object,Writable,Value,Value type
DeviceID.SerialNumber,false,false,0042,xsd:string
InternetGatewayDevice.DeviceInfo.UpTime,false,false,951,xsd:unsignedInt
${WLAN}.Enable,false,true,true,xsd:boolean
${WLAN}.BSSID,false,false,,
${WLAN}.SSID,false,true," 007, ""A"" ",xsd:string
${WLAN}.Channel,false,true,11,xsd:unsignedInt
`;
const JSON_TEXT = JSON.stringify(parseDump(CSV));

it('reads values as text or numbers by their type', () => {
  expect(readDump(CSV)).toMatchObject({
    modem: { serial: '0042', uptimeS: 951 },
    networks: [{ ssid: ' 007, "A" ', enabled: true, channel: 11, bssid: null }],
  });
});

it.each([
  ['a byte-order mark and CRLF', `\uFEFF${CSV.replaceAll('\n', '\r\n')}`],
  ['semicolons', CSV.replace(/,(?! "")/g, ';')],
  ['a space after each comma', CSV.replace(/,(?! "")/g, ', ')],
  ['tabs', CSV.replace(/,(?! "")/g, '\t')],
  ["a spreadsheet's TRUE and FALSE", CSV.replace(/true|false/g, (word) => word.toUpperCase())],
  ['a title and blank rows', `My modem\n\n${CSV}\n,,,,\n`],
  ['no last line end', CSV.trimEnd()],
  ['a JSON object', JSON_TEXT],
  ['a JSON list of one', `[${JSON_TEXT}]`],
])('reads the same from %s', (_name, text) => {
  expect(readDump(text)).toEqual(readDump(CSV));
});

it("finds the twelve columns by name, and keeps the modem's time", () => {
  const text = `Parameter,Object,Object timestamp,Writable,Writable timestamp,Value,Value type,Value timestamp,Notification,Notification timestamp,Access list,Access list timestamp
Device.DeviceInfo.UpTime,false,2023-01-01T00:00:00.000Z,false,2023-01-01T00:00:00.000Z,"60",xsd:unsignedInt,2023-05-25T21:04:24.895Z,,,,`;
  expect(readDump(text)).toMatchObject({
    modem: { uptimeS: 60 },
    parts: { modem: { observedAt: '2023-05-25T21:04:24.895Z' } },
  });
});

describe('refusals', () => {
  it.each([
    ['nothing', ' \n', /is empty/],
    ['a web page', '<!DOCTYPE html><html></html>', /HTML page/],
    ['XML', '<?xml version="1.0"?><response/>', /is XML/],
    ['another CSV', 'name,price\nmodem,30\n', /Parameter and Value columns/],
    ['another JSON', '{"cellular":{"INTF_RSRP":-88}}', /not a GenieACS device/],
    ['two devices', `[${JSON_TEXT},${JSON_TEXT}]`, /lists 2 devices/],
    ['no device', '[]', /lists 0 devices/],
    ['a header alone', CSV.split('\n')[0], /no values/],
    ['binary', 'PK\u0003\u0004\0\0', /not UTF-8 text/],
    ['deep JSON', `${'{"Device":'.repeat(500)}1${'}'.repeat(500)}`, /levels deep/],
    ['a deep path', `${CSV}${'A.'.repeat(500)}B,false,false,1,xsd:int\n`, /levels deep/],
    ['too much', 'x'.repeat(MAX_DUMP_BYTES + 1), /too large/],
  ])('names the cause for %s', (_name, text, cause) => {
    expect(() => parseDump(text)).toThrow(cause);
  });

  it('notices a cut anywhere in a value, or in JSON', () => {
    const lastRow = CSV.lastIndexOf(WLAN);
    for (let end = lastRow + 1; end < CSV.length - 1; end += 1) {
      expect(() => parseDump(CSV.slice(0, end))).toThrow(/truncated/);
    }
    for (let end = 1; end < JSON_TEXT.length; end += 1) {
      expect(() => parseDump(JSON_TEXT.slice(0, end))).toThrow(/truncated/);
    }
  });

  it('keeps names such as __proto__ out of every object', () => {
    parseDump(
      `${CSV}Device.__proto__.bad,false,true,1,xsd:int\nconstructor.prototype.bad,false,true,1,xsd:int\n`,
    );
    expect({}.bad).toBeUndefined();
  });

  it('gives a reading or a one-line error for any damage', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(CSV, JSON_TEXT),
        fc.nat(600),
        fc.nat(80),
        fc.string({ unit: 'binary-ascii' }),
        (text, at, length, noise) => {
          let reading;
          try {
            reading = readDump(text.slice(0, at) + noise + text.slice(at + length));
          } catch (error) {
            expect(error).toBeInstanceOf(ModemError);
            expect(error.message).toMatch(/^the dump [ -~]+$/);
            return;
          }
          readingSchema.parse(reading);
        },
      ),
      { numRuns: 500 },
    );
  });
});
