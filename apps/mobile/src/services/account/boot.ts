import { z } from 'zod';
import { loadPreferences } from '@/stores/preferences.store';
import { reportError } from '../platform/crash';
import { restoreSession } from './session';

let booted: Promise<unknown> | undefined;

/** Loads what the phone has stored, once. It needs no network. */
export function boot(): Promise<unknown> {
  // Compiling a parser for each schema costs a launch more than it ever saves.
  z.config({ jitless: true });
  booted ??= Promise.all([loadPreferences(), restoreSession()]).catch((error: unknown) =>
    reportError(error, 'boot'),
  );
  return booted;
}
