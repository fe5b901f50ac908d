import fc from 'fast-check';
import { expect, test } from 'vitest';
import { operationRequestSchema, readableHostName } from '../../src';
import { MAC } from './support';

test.each([
  ['Kitchen-TV\0', 'Kitchen TV'],
  ['Tablet\ud83d', 'Tablet'],
  ['\0', null],
])('the host name %j is shown, and stored with its tests, as %j', (hostName, shown) => {
  expect(readableHostName(hostName)).toBe(shown);
});

test('no name that a device gives itself keeps it from being blocked', () => {
  const hostNames = fc.string({ unit: 'binary', maxLength: 400, size: 'max' });
  fc.assert(
    fc.property(hostNames, (hostName) => {
      const name = readableHostName(hostName) ?? undefined;
      const request = { kind: 'block', mac: MAC, blocked: true, name };
      expect(operationRequestSchema.safeParse(request).error).toBeUndefined();
    }),
  );
});
