import {
  dropImpossible,
  EMPTY_READING,
  ModemError,
  toInstant,
  type Clock,
  type ModemErrorCode,
  type PartName,
  type PartStatus,
  type PartValues,
  type Reading,
} from '@modem/core';

/** A reader gives null, or is left out, where the modem does not have the part. */
export type PartReaders = { [Part in PartName]?: () => Promise<PartValues[Part]> };

/** Failures that concern one part. Any other, such as a refused login, fails the whole read. */
const ABSENCE: Partial<Record<ModemErrorCode, PartStatus['absent']>> = {
  unsupported: 'unsupported',
  forbidden: 'refused',
  'apps-disabled': 'refused',
  'confirm-at-modem': 'refused',
  rejected: 'refused',
  busy: 'unreachable',
  malformed: 'malformed',
};

/** Reads a LAN modem's parts in turn, noting when each was seen or why it is absent. */
export async function readParts(
  parts: readonly PartName[],
  readers: PartReaders,
  clock: Clock,
): Promise<Reading> {
  const reading: Reading = { ...EMPTY_READING, parts: {} };
  let garbled: ModemError | undefined;
  for (const part of parts) {
    let absent: PartStatus['absent'];
    try {
      const value = (await readers[part]?.()) ?? null;
      Object.assign(reading, { [part]: value });
      absent = value === null ? 'unsupported' : null;
    } catch (error) {
      const reason = error instanceof ModemError ? ABSENCE[error.code] : undefined;
      if (!reason) throw error;
      if (reason === 'malformed') garbled ??= error as ModemError;
      absent = reason;
    }
    const observedAt = absent ? null : toInstant(clock.now());
    reading.parts[part] = { source: 'local', observedAt, absent };
  }
  if (garbled && parts.every((part) => reading[part] === null)) throw garbled;
  return dropImpossible(reading);
}
