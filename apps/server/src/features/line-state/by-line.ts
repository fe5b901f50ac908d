import { sql } from 'drizzle-orm';
import { batched } from '../../platform/batch';
import { lineStates } from './schema';

export const IS_ASKED_LINE = sql`${lineStates.lineId} = any(${sql.placeholder('lineIds')})`;

/** Looks up one line's row in a prepared query that is filtered by `IS_ASKED_LINE`. */
export const byLine = <Row extends { lineId: string }>(query: {
  execute(values: { lineIds: string[] }): Promise<Row[]>;
}): ((lineId: string) => Promise<Row | undefined>) =>
  batched(async (lineIds: string[]) => {
    const found = new Map((await query.execute({ lineIds })).map((row) => [row.lineId, row]));
    return lineIds.map((lineId) => found.get(lineId));
  });
