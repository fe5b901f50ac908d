import { foldForSearch } from '../text';
import type { DeviceEntry } from './list';

/** What a screen calls a device, in the customer's language. */
export interface DeviceWording {
  name(entry: DeviceEntry): string;
  /** What else it goes by, such as its type and its owner. */
  tags(entry: DeviceEntry): (string | undefined)[];
}

const wordsOf = (text: string): string[] => foldForSearch(text).split(/\s+/).filter(Boolean);
const MAC_FRAGMENT = /^[0-9a-f]{2,}([:.-][0-9a-f]*)+$|^[0-9a-f]{6,12}$/;
const bare = (mac: string): string => mac.replace(/[:.-]/g, '');

/** Lower is better: a whole word of the name, its start, any of it, a tag, an address. */
function rankWord(word: string, name: string, tags: string, entry: DeviceEntry): number {
  if (name.includes(` ${word} `)) return 0;
  if (name.includes(` ${word}`)) return 1;
  if (name.includes(word)) return 2;
  if (tags.includes(word)) return 10;
  const inMac = (mac: string): boolean =>
    mac.includes(word) || (MAC_FRAGMENT.test(word) && bare(mac).includes(bare(word)));
  return entry.reading?.ip?.toLowerCase().includes(word) || entry.macs.some(inMac) ? 100 : Infinity;
}

/** The devices that match every word, best first. Those that match alike keep their order. */
export function searchDevices(
  entries: DeviceEntry[],
  query: string,
  wording: DeviceWording,
): DeviceEntry[] {
  const words = wordsOf(query);
  if (words.length === 0) return entries;
  return entries
    .map((entry) => {
      const { room, record, reading } = entry;
      const name = ` ${wordsOf(wording.name(entry)).join(' ')} `;
      const tags = [...wording.tags(entry), room?.name, record?.maker, reading?.name];
      const tagText = foldForSearch(tags.join(' '));
      const rank = words.reduce((sum, word) => sum + rankWord(word, name, tagText, entry), 0);
      return { entry, rank };
    })
    .filter(({ rank }) => rank < Infinity)
    .sort((a, b) => a.rank - b.rank)
    .map(({ entry }) => entry);
}
