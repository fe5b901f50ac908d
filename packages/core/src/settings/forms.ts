// What a customer types. Each message is a code that the app puts into words.
import { z } from 'zod';
import { hasSoundRange } from './rules';
import {
  hostAddressSchema,
  MAX_PORT,
  MAX_PORT_NAME_LENGTH,
  type PortMapping,
} from '../modem/settings';

const isPort = (port: number): boolean => port >= 1 && port <= MAX_PORT;
const portsIn = (text: string): number[] => text.split(/\s*[-–]\s*/).map(Number);
const isAddress = (text: string): boolean => hostAddressSchema.safeParse(text).success;

export const portFormSchema = z
  .object({
    name: z
      .string()
      .trim()
      .max(MAX_PORT_NAME_LENGTH, 'name')
      .regex(/^[ -~]*$/, 'name'),
    internalClient: z.string().refine(isAddress, 'device'),
    protocol: z.enum(['TCP', 'UDP', 'both']),
    /** One port, or a range such as `27015-27020`. */
    outside: z
      .string()
      .trim()
      .regex(/^\d+(\s*[-–]\s*\d+)?$/, 'port')
      .refine(
        (text) =>
          portsIn(text).every((port, at, [first = 0]) => isPort(port) && (!at || port > first)),
        'port',
      ),
    /** Blank: the same as outside. */
    inside: z
      .string()
      .trim()
      .refine((text) => !text || (/^\d+$/.test(text) && isPort(Number(text))), 'port'),
    enabled: z.boolean(),
  })
  .transform(({ outside, inside, name, ...rest }): PortMapping => {
    const [externalPort = 0, externalEndPort = null] = portsIn(outside);
    return {
      ...rest,
      externalPort,
      externalEndPort,
      internalPort: Number(inside) || externalPort,
      name: name || null,
    };
  })
  .refine(hasSoundRange, { path: ['inside'], message: 'port' });

type Outside = Pick<PortMapping, 'protocol' | 'externalPort' | 'externalEndPort'>;

export const outsidePorts = ({ externalPort, externalEndPort }: Outside): string =>
  externalEndPort ? `${externalPort}-${externalEndPort}` : `${externalPort}`;

export const portLabel = (rule: Outside): string =>
  `${rule.protocol.replace('both', 'TCP + UDP')} ${outsidePorts(rule)}`;

export const dnsFormSchema = z
  .object({
    first: z.string().trim().refine(isAddress, 'address'),
    second: z
      .string()
      .trim()
      .refine((text) => !text || isAddress(text), 'address'),
  })
  .transform(({ first, second }) => [...new Set([first, second || first])]);
