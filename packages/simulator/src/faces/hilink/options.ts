import { MINUTE } from '@modem/core';

export interface HilinkOptions {
  /**
   * `new` is a 5G box of today. `old` is a router whose networks have no ID and no guest flag, and
   * which has no uptime and no list of wired devices. `pocket` has a single network besides.
   */
  firmware: 'new' | 'old' | 'pocket';
  /** A number is a `password_type`. Only `scram` refuses a right password sent another way. */
  login: 0 | 3 | 4 | 'scram' | 'scram-or-4';
  /** Where the first token is to be had. */
  tokenFrom: 'anywhere' | 'SesTokInfo' | 'token' | 'home-page';
  /** How a new passphrase must come. Only with `plain` do replies show the present one. */
  secrets: 'plain' | 'fields' | 'body';
  padding: 'oaep' | 'pkcs1';
  /** `shared` treats all callers as one, for a web page that sends no cookies across origins. */
  sessions: 'cookie' | 'shared';
  /** Adds a 5 GHz network with a key of its own, which changes only if it is written too. */
  bandSteering: boolean;
  /** A second login is refused until the first has logged out or idled. */
  oneAdministrator: boolean;
  idleLogoutMs: number;
}

const NEW_BOX: HilinkOptions = {
  firmware: 'new',
  login: 'scram-or-4',
  tokenFrom: 'anywhere',
  secrets: 'fields',
  padding: 'oaep',
  sessions: 'cookie',
  bandSteering: false,
  oneAdministrator: true,
  idleLogoutMs: 5 * MINUTE,
};

export function withDefaults(options: Partial<HilinkOptions>): HilinkOptions {
  const isNew = (options.firmware ?? 'new') === 'new';
  return {
    ...NEW_BOX,
    ...(!isNew && { login: 4, secrets: 'plain', padding: 'pkcs1' }),
    ...options,
  };
}
