import { advanceLedger, openLedger, tallyOf, tallyUsage, UNKNOWN_DEVICE } from '@modem/core';

export const ROME = 'Europe/Rome';
export const MAC = '00:11:32:00:00:01';

export const reading = (fields) => ({
  ...UNKNOWN_DEVICE,
  mac: MAC,
  active: true,
  link: 'wifi',
  ...fields,
});

/** A ledger with everything that it has yielded. */
export function createBooks(lineKbps = 100_000) {
  const books = {
    ledger: null,
    periods: [],
    events: [],
    strangers: [],
    add(at, modemUptimeS, devices, lineCounters) {
      const sample = { at, timeZone: ROME, modemUptimeS, lineKbps, devices, lineCounters };
      books.ledger ??= openLedger(sample);
      const { periods, events, strangers } = advanceLedger(books.ledger, sample);
      books.periods.push(...periods);
      books.events.push(...events);
      books.strangers.push(...strangers);
    },
    closed: (span) => books.periods.filter((period) => period.span === span),
    usage: (period, mac = MAC) => tallyUsage(tallyOf(period, [mac], true)),
    today: (mac) => books.usage(books.ledger.open.day, mac),
  };
  return books;
}
