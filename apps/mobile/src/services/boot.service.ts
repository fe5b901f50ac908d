import { reportError } from './crash.service';
import { restoreSession } from './session.service';

let booted: Promise<void> | undefined;

/** Loads what the phone has stored, once. It needs no network. */
export function boot(): Promise<void> {
  booted ??= restoreSession().catch((error: unknown) => reportError(error, 'boot'));
  return booted;
}
