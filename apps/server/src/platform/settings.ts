import { operatorSwitchSchema } from '@modem/core';
import { z } from 'zod';

export type Env = Record<string, string | undefined>;

/** Reads environment variables, naming each wrong one but never its value. Blank means unset. */
export function readSettings<Shape extends z.ZodRawShape>(
  env: Env,
  shape: Shape,
): z.output<z.ZodObject<Shape>> {
  const given = Object.fromEntries(
    Object.keys(shape).map((name) => [name, env[name] || undefined]),
  );
  const result = z.object(shape).safeParse(given);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path: [name], message }) =>
    given[String(name)] ? `${String(name)}: ${message}` : `${String(name)} must be set`,
  );
  throw new Error(`invalid settings: ${problems.join('; ')}`);
}

export const httpUrlSetting = z.url({ protocol: /^https?$/ });
const secretSetting = z.string().min(32, 'must have at least 32 characters');
const listSetting = <Item extends string>(item: z.ZodType<Item, string>): z.ZodType<Item[]> =>
  z
    .string()
    .transform((text) => text.split(',').map((entry) => entry.trim()))
    .pipe(z.array(item))
    .default([]);
const addressRange = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must list addresses or ranges',
);

export const platformSettings = {
  SECRET_KEY: secretSetting,
  OPERATOR_TOKEN: secretSetting,
  /** The address at which customers reach this server. */
  PUBLIC_URL: httpUrlSetting.optional(),
  /** GenieACS's northbound interface. */
  ACS_URL: httpUrlSetting.optional(),
  /** The addresses of reverse proxies whose X-Forwarded-For is believed. */
  TRUSTED_PROXIES: listSetting(addressRange),
  /** Origins that may call the API from a browser, besides its own. */
  CORS_ORIGINS: listSetting(httpUrlSetting),
  /** Where each SMS is posted, and its bearer token. Unset, none is offered. */
  SMS_WEBHOOK_URL: httpUrlSetting.optional(),
  SMS_WEBHOOK_TOKEN: z.string().optional(),
  /** Where each new or changed fault report is posted, and its bearer token. */
  REPORT_WEBHOOK_URL: httpUrlSetting.optional(),
  REPORT_WEBHOOK_TOKEN: z.string().optional(),
  /** What customers may not change on their modems. */
  FEATURES_OFF: listSetting(operatorSwitchSchema),
  RATE_LIMIT_FACTOR: z.coerce.number().positive().default(1),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
};
export type Settings = z.output<z.ZodObject<typeof platformSettings>>;
