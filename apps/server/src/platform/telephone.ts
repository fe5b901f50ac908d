import { getCountryForTimezone } from 'countries-and-timezones';
import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/max';
import type { CountryCode, PhoneNumber } from 'libphonenumber-js/max';
import { LRUCache } from 'lru-cache';

const countries = new LRUCache<string, { code?: CountryCode }>({
  max: 1000,
  memoMethod(timeZone) {
    const id = getCountryForTimezone(timeZone)?.id;
    return id && isSupportedCountry(id) ? { code: id } : {};
  },
});

/** A number with no `+` is read as one of the time zone's country. */
function parse(number: string, timeZone: string): PhoneNumber | null {
  const parsed = parsePhoneNumberFromString(number, countries.memo(timeZone).code);
  // Written in full, a number may be of a range that is newer than the library.
  const isSound = number.startsWith('+') ? parsed?.isPossible() : parsed?.isValid();
  return isSound ? parsed! : null;
}

/** Such as `+393335550111`. Null: it is no telephone number. */
export const inInternationalForm = (number: string, timeZone: string): string | null =>
  parse(number, timeZone)?.number ?? null;

export const hasLostZero = (number: string, timeZone: string): boolean =>
  /^[1-9]\d+$/.test(number) && !parse(number, timeZone) && !!parse(`0${number}`, timeZone);

/** The ways in which an earlier file could have written this number. All give the same first. */
export function spellingsOf(number: string, timeZone: string): [string, ...string[]] {
  const bare = number.replace(/^[+0]+/, '');
  const parsed = parse(number, timeZone);
  if (!parsed) return [number, bare, `0${bare}`, `00${bare}`];
  const full = parsed.number.slice(1);
  const { nationalNumber } = parsed;
  const unzeroed = nationalNumber.replace(/^0/, '');
  // In Italy, a zero tells a fixed number from a mobile one. With a `+`, none can have been lost.
  const national = number.startsWith('+')
    ? [nationalNumber, parsed.formatNational().replace(/\D/g, '')]
    : [`0${unzeroed}`, unzeroed];
  return [`+${full}`, `00${full}`, full, ...national];
}
