import type { ModemSettings, RadioEdit } from '../modem/settings';

/** The edit that would bring a modem back to how it is now; null if it does not say. */
export function radioNow(
  { networkMode, antenna, bandLock }: ModemSettings,
  type: RadioEdit['type'],
): RadioEdit | null {
  if (type === 'antenna') return antenna && { type, value: antenna };
  if (type === 'network-mode') return networkMode && { type, value: networkMode.value };
  return bandLock && { type, value: bandLock.value };
}

/** Whether a modem is as an edit asks; null when it does not report that setting. */
export function radioShows(settings: ModemSettings, edit: RadioEdit): boolean | null {
  const { bandLock } = settings;
  if (edit.type === 'band-lock' && bandLock) {
    // A lock to every band is no lock.
    const allows = (lock: number[], band: number) => lock.length === 0 || lock.includes(band);
    return bandLock.choices.every(
      (band) => allows(bandLock.value, band) === allows(edit.value, band),
    );
  }
  const now = radioNow(settings, edit.type);
  return now && String(now.value) === String(edit.value);
}

/** Whether the modem lists what the edit asks for. */
export function radioOffers({ networkMode, bandLock }: ModemSettings, edit: RadioEdit): boolean {
  if (edit.type === 'antenna') return true;
  if (edit.type === 'band-lock')
    return edit.value.every((band) => bandLock?.choices.includes(band));
  return !!networkMode?.choices.some((mode) => String(mode) === String(edit.value));
}
