import { EMPTY_READING, type PartName, type Reading } from '@modem/core';

/** A reading with some of its parts taken from another. */
export function withParts(base: Reading, source: Reading, parts: readonly PartName[]): Reading {
  const reading = { ...base, parts: { ...base.parts } };
  for (const part of parts.filter((each) => source.parts[each])) {
    Object.assign(reading, { [part]: source[part] });
    reading.parts[part] = source.parts[part];
  }
  return reading;
}

export const onlyParts = (reading: Reading, parts: readonly PartName[]): Reading =>
  withParts(EMPTY_READING, reading, parts);
