import { toInstant } from '../time';
import { mainNetwork, mergePassphrases, passphrasesRead, type WifiPassphrase } from '../wifi';
import type { OperationRecord } from './operation';

/**
 * Brings the passphrase copies up to date with an operation, at any point in its course and any
 * number of times. The phone and the server both keep their copies this way.
 */
export function passphrasesAfter(
  copies: readonly WifiPassphrase[],
  { operation, request, before, after }: OperationRecord,
): WifiPassphrase[] {
  if (!before) return [...copies];
  const read = [before, after].flatMap((state) => (state ? passphrasesRead(state) : []));
  if (!operation.sentAt || !('changes' in request)) return mergePassphrases(copies, read);

  // Strictly after the first read, even on a clock that has not moved since.
  const at = toInstant(Math.max(Date.parse(operation.sentAt), Date.parse(before.at) + 1));
  const { serial } = before;
  let kept = copies.filter((copy) => copy.source !== 'unconfirmed' || copy.at !== at);
  const written: WifiPassphrase[] = [];
  for (const change of request.changes) {
    const { band, password } = change;
    const oldName = mainNetwork(before.networks, band)?.ssid;
    const ssid = (after && mainNetwork(after.networks, band)?.ssid) ?? oldName;
    if (!ssid) continue;
    if (ssid === change.ssid) {
      kept = kept.map((copy) =>
        copy.band === band && copy.ssid === oldName ? { ...copy, ssid } : copy,
      );
    }
    const proof = operation.result.bands.find((result) => result.band === band)?.password;
    if (password && proof) {
      const source = proof === 'unconfirmed' ? proof : 'written';
      written.push({ band, ssid, serial, password, at, source });
    }
  }
  return mergePassphrases(kept, written, read);
}
