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
  if (!('changes' in request)) return mergePassphrases(copies, read);

  const { serial } = before;
  const beforeMs = Date.parse(before.at);
  const isOwnDoubt = ({ source, band, password, at }: WifiPassphrase): boolean =>
    source === 'unconfirmed' &&
    Date.parse(at) > beforeMs &&
    request.changes.some((change) => change.band === band && change.password === password);
  let kept = copies.filter((copy) => !isOwnDoubt(copy));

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
    if (!password || !proof) continue;
    // A doubt is dated after the last read, which may have come before the write that raised it.
    const [source, sinceMs] =
      proof === 'unconfirmed'
        ? ([proof, Date.parse((after ?? before).at)] as const)
        : (['written', beforeMs] as const);
    written.push({ band, ssid, serial, password, at: toInstant(sinceMs + 1), source });
  }
  return mergePassphrases(kept, written, read);
}
