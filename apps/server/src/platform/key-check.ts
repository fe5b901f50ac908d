import type { Db } from './database/database';
import { keyChecks } from './schema';
import type { Secrets } from './secrets';

/** With another key the server would start, fail on every stored password, and mix in new ones. */
export async function checkKey(db: Db, secrets: Secrets): Promise<void> {
  await db
    .insert(keyChecks)
    .values({ id: 'secret-key', sealed: secrets.seal('modem-manager') })
    .onConflictDoNothing();
  const [check] = await db.select().from(keyChecks);
  try {
    secrets.open(check!.sealed);
  } catch {
    throw new Error('SECRET_KEY is not the key that this database was made with');
  }
}
