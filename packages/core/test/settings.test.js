import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  dnsFormSchema,
  inboundObstacle,
  operationRequestSchema,
  portEdits,
  portFormSchema,
  UNKNOWN_LINE,
} from '../src';

const FORM = {
  name: '',
  internalClient: '192.168.1.20',
  protocol: 'both',
  outside: '80',
  inside: '',
  enabled: true,
};

test.each([
  [
    { outside: ' 27015 - 27020 ' },
    { externalPort: 27_015, externalEndPort: 27_020, internalPort: 27_015 },
  ],
  [{ inside: '8080' }, { externalPort: 80, externalEndPort: null, internalPort: 8080, name: null }],
])('the port form reads %o', (typed, rule) => {
  expect(portFormSchema.parse({ ...FORM, ...typed })).toMatchObject(rule);
});

test.each([
  { outside: '0' },
  { outside: '65536' },
  { outside: '90-80' },
  { outside: '80,443' },
  { outside: '10-20', inside: '65530' },
  { internalClient: '127.0.0.1' },
  { name: 'caffè' },
])('the port form refuses %o', (typed) => {
  expect(portFormSchema.safeParse({ ...FORM, ...typed }).success).toBe(false);
});

test('whatever the port form takes is a valid request', () => {
  const text = fc.stringMatching(/^\d{1,5}(-\d{1,5})?$/);
  fc.assert(
    fc.property(text, fc.oneof(text, fc.constant('')), (outside, inside) => {
      const { data } = portFormSchema.safeParse({ ...FORM, outside, inside });
      fc.pre(!!data);
      expect(
        operationRequestSchema.parse({ kind: 'settings', edits: portEdits(data, null) }).edits,
      ).toHaveLength(2);
    }),
  );
});

test('the DNS form takes one or two addresses of hosts', () => {
  expect(dnsFormSchema.parse({ first: '192.0.2.1 ', second: '' })).toEqual(['192.0.2.1']);
  expect(dnsFormSchema.safeParse({ first: '192.0.2.1', second: '224.0.0.1' }).success).toBe(false);
});

test.each([
  [{ wanAddress: '203.0.113.9' }, null],
  [{ wanAddress: null }, null],
  [{ wanAddress: '100.72.0.9' }, 'carrier-nat'],
  [{ wanAddress: '10.2.0.9', access: 'cellular' }, 'carrier-nat'],
  [{ wanAddress: '192.168.0.2', access: 'ethernet' }, 'private-address'],
  [{ wanAddress: '2001:db8::9' }, 'ds-lite'],
])('what keeps callers from %o is %s', (line, obstacle) => {
  expect(inboundObstacle({ ...UNKNOWN_LINE, ...line })).toBe(obstacle);
});
