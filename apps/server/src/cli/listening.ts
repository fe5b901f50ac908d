import { lookup } from 'node:dns/promises';
import { readFile } from 'node:fs/promises';
import { BlockList } from 'node:net';
import { createSecureContext } from 'node:tls';
import type { Tls } from '../app';
import { platformSettings, readSettings } from '../platform/settings';

export interface ListeningFlags {
  host: string;
  tlsCert?: string;
  tlsKey?: string;
  insecure?: boolean;
}

async function isLoopback(host: string): Promise<boolean> {
  const loopback = new BlockList();
  loopback.addSubnet('127.0.0.0', 8);
  loopback.addAddress('::1', 'ipv6');
  // To Node, a blank host is every address.
  const addresses = await lookup(host || '0.0.0.0', { all: true });
  return addresses.every(({ address, family }) =>
    loopback.check(address, family === 6 ? 'ipv6' : 'ipv4'),
  );
}

async function readTls({ tlsCert, tlsKey }: ListeningFlags): Promise<Tls> {
  if (!tlsCert || !tlsKey) throw new Error('give both --tls-cert and --tls-key');
  const tls = { cert: await readFile(tlsCert), key: await readFile(tlsKey) };
  try {
    createSecureContext(tls);
  } catch (error) {
    const { message } = error as Error;
    throw new Error(`${tlsCert} and ${tlsKey} are not a PEM certificate and its key: ${message}`);
  }
  return tls;
}

/** The certificate to serve with, if any. Refuses to take passwords in clear from a network. */
export async function chooseTls(flags: ListeningFlags): Promise<Tls | undefined> {
  if (flags.tlsCert || flags.tlsKey) return readTls(flags);
  const { TRUSTED_PROXIES } = readSettings(process.env, {
    TRUSTED_PROXIES: platformSettings.TRUSTED_PROXIES,
  });
  if (flags.insecure || TRUSTED_PROXIES.length || (await isLoopback(flags.host))) return undefined;
  throw new Error(
    `on ${flags.host}, passwords would cross the network in clear: give --tls-cert and ` +
      '--tls-key, or list your TLS proxy in TRUSTED_PROXIES, or add --insecure',
  );
}
