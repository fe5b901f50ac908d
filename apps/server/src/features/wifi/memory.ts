import { MINUTE, toInstant, type RadioBand, type WifiPassphrase } from '@modem/core';
import { eq } from 'drizzle-orm';
import type { Db, Services } from '../../platform';
import { wifiMemory, type SettingsCopy } from './schema';

export interface WifiMemory {
  passphrases: WifiPassphrase[];
  chosenChannels: RadioBand[];
  guestTimed: boolean;
  settings: SettingsCopy | null;
}

async function findMemory(db: Db, lineId: string) {
  const [row] = await db.select().from(wifiMemory).where(eq(wifiMemory.lineId, lineId));
  return row;
}

export async function readMemory(
  { secrets }: Services,
  db: Db,
  lineId: string,
): Promise<WifiMemory> {
  const row = await findMemory(db, lineId);
  if (!row) return { passphrases: [], chosenChannels: [], guestTimed: false, settings: null };
  const passphrases: WifiPassphrase[] = JSON.parse(secrets.open(row.sealedPassphrases));
  return {
    passphrases,
    chosenChannels: row.chosenChannels,
    guestTimed: row.guestTimed,
    settings: row.settings,
  };
}

export const passphrasesOn = async (
  services: Services,
  db: Db,
  lineId: string,
): Promise<WifiPassphrase[]> => (await readMemory(services, db, lineId)).passphrases;

/** The bands whose channel the customer fixed, which automatic optimisation must leave alone. */
export const userChosenChannelBands = async (db: Db, lineId: string): Promise<RadioBand[]> =>
  (await findMemory(db, lineId))?.chosenChannels ?? [];

/** A copy dated by a phone whose clock is ahead would outrank every later one. */
function notInFuture(copies: WifiPassphrase[], nowMs: number): WifiPassphrase[] {
  const aheadMs = Math.max(...copies.map(({ at }) => Date.parse(at))) - nowMs;
  if (aheadMs <= MINUTE) return copies;
  return copies.map((copy) => {
    const atMs = Date.parse(copy.at);
    return atMs > nowMs
      ? { ...copy, at: toInstant(Math.max(nowMs - MINUTE, atMs - aheadMs)) }
      : copy;
  });
}

/** Call it while holding the line's lock. */
export async function writeMemory(
  { secrets, clock }: Services,
  tx: Db,
  lineId: string,
  { passphrases, ...rest }: WifiMemory,
): Promise<void> {
  const sealedPassphrases = secrets.seal(JSON.stringify(notInFuture(passphrases, clock.now())));
  const set = { sealedPassphrases, ...rest };
  await tx
    .insert(wifiMemory)
    .values({ lineId, ...set })
    .onConflictDoUpdate({ target: wifiMemory.lineId, set });
}
