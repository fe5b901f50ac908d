// A pass opens the speed endpoints to one line for a while. It rides in the address, since neither
// a modem nor a LibreSpeed client can send a token, and is short, since TR-143 allows 256 characters.
import { ApiError, MINUTE } from '@modem/core';
import type { Services } from '../../platform';
import { isSameSecret } from '../../platform/secrets';

const VALID_MS = 10 * MINUTE;

const sign = ({ secrets }: Services, text: string): string =>
  secrets.sign('speed-pass', text).slice(0, 22);

/** The folder of the endpoints. It names the line by a digest, as addresses end up in logs. */
export function issueSpeedPath(services: Services, lineId: string): string {
  const claim = `${sign(services, `line ${lineId}`)}.${Math.round(services.clock.now() + VALID_MS)}`;
  return `/speed/${claim}.${sign(services, claim)}`;
}

/** Gives a key that is the same for every pass of a line. */
export function admitPass(services: Services, pass: string): string {
  const [holder = '', expiresAt, signature = ''] = pass.split('.');
  const genuine = isSameSecret(signature, sign(services, `${holder}.${expiresAt}`));
  if (genuine && services.clock.now() < Number(expiresAt)) return holder;
  throw new ApiError('forbidden', 'the speed-test pass is wrong or has expired');
}
