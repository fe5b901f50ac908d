import Papa from 'papaparse';

/** A row for `import lines`. */
export const lineRow = (changes = {}) => ({
  username: 'ada',
  kind: 'residential',
  display_name: 'Ada',
  line_number: '0200000001',
  address: 'Via Prima 1',
  technology: 'FTTH',
  time_zone: 'Europe/Rome',
  ...changes,
});

export const toCsv = (rows, options) => Papa.unparse(rows, options);

/** Every row of every table as text, by table, as a dump of the database would show it. */
export async function dumpTables({ pool }) {
  const { rows: tables } = await pool.query(
    "select format('%I.%I', schemaname, relname) as name from pg_stat_user_tables",
  );
  const dump = {};
  for (const { name } of tables) {
    const { rows } = await pool.query(`select row_to_json(t)::text as json from ${name} t`);
    dump[name.replace('public.', '')] = rows.map(({ json }) => json);
  }
  return dump;
}

/** The names of the tables that hold `text` anywhere. */
export const tablesHolding = (dump, text) =>
  Object.keys(dump).filter((name) => dump[name].some((row) => row.includes(text)));
