import { foldForSearch } from '@modem/core';
import { isNotNull } from 'drizzle-orm';
import type { Db } from '../../../platform';
import { lines } from '../../../platform/customers/schema';
import type { LineRow } from './line-rows';
import type { Problems } from './problems';

/** Gives the row with its area spelt as the database has it, since outages match areas exactly. */
export type AreaSpeller = (row: LineRow, problems: Problems) => LineRow;

const keyOf = (area: string): string => foldForSearch(area).replace(/\s+/g, ' ');

export async function createAreaSpeller(db: Db): Promise<AreaSpeller> {
  const areas = await db
    .selectDistinct({ area: lines.area })
    .from(lines)
    .where(isNotNull(lines.area));
  // Null: the database has it in several spellings, so the file decides.
  const stored = new Map<string, string | null>();
  for (const { area } of areas) stored.set(keyOf(area!), stored.has(keyOf(area!)) ? null : area);
  const inFile = new Map<string, { area: string; row: number }>();

  return (line, problems) => {
    const { area, row } = line;
    if (!area) return line;
    const key = keyOf(area);
    const known = stored.get(key);
    if (known) return known === area ? line : { ...line, area: known };
    const first = inFile.get(key);
    if (!first) inFile.set(key, { area, row });
    else if (first.area !== area) {
      problems.add(row, 'area', `is ${area} here but ${first.area} in row ${first.row}: use one`);
    }
    return line;
  };
}
