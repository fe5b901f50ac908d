import { SECOND, toInstant } from '../time';
import { mainNetwork, mergePassphrases, passphrasesRead, type WifiPassphrase } from '../wifi';
import type { Operation, OperationRecord } from './operation';
import type { OperationRequest } from './request';
import { isConclusive } from './rules';
import { sentOrStartedMs } from './settle';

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
    const outcome = operation.result.bands.find((result) => result.band === band);
    const lastRead = after && mainNetwork(after.networks, band)?.ssid;
    const ssid = (outcome?.applied ? change.ssid : null) ?? lastRead ?? oldName;
    if (!ssid) continue;
    if (ssid === change.ssid) {
      kept = kept.map((copy) =>
        copy.band === band && copy.ssid === oldName ? { ...copy, ssid } : copy,
      );
    }
    const proof = outcome?.password;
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

/**
 * The copies, allowing for operations whose passphrase has not reached them: one that was sent by
 * another phone, or whose backend has since gone silent. `requestOf` gives those asked for here.
 */
export function passphrasesDespite(
  copies: readonly WifiPassphrase[],
  operations: readonly Operation[],
  requestOf: (id: string) => OperationRequest | undefined,
): WifiPassphrase[] {
  const late = operations.flatMap((operation) => {
    const { id, request, result, sentAt } = operation;
    const asked = requestOf(id);
    const sentMs = sentOrStartedMs(operation);
    return ('changes' in request ? request.changes : []).flatMap(({ band, ssid, newPassword }) => {
      const proof = result.bands.find((each) => each.band === band)?.password;
      const old = copies.findLast((copy) => copy.band === band);
      if (!newPassword || (isConclusive(operation) && !proof)) return [];
      // The copies that an operation leaves are dated by the read just before it was sent.
      if (old && Date.parse(old.at) > sentMs - (sentAt ? SECOND : 0)) return [];
      const changes = asked && 'changes' in asked ? asked.changes : [];
      const sent = changes.find((change) => change.band === band)?.password;
      const password = sent ?? old?.password;
      if (!password) return [];
      const sure = sent && proof && proof !== 'unconfirmed';
      return {
        band,
        ssid: ssid ?? old?.ssid ?? '',
        serial: result.serial ?? old?.serial ?? null,
        password,
        at: toInstant(sentMs + 1),
        source: sure ? ('written' as const) : ('unconfirmed' as const),
      };
    });
  });
  return mergePassphrases(copies, late);
}
