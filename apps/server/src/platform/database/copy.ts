import type pg from 'pg';

const BATCH_ROWS = 1000;

interface Table {
  name: string;
  columns: { name: string; type: string }[];
  needs: string[];
}

/** Each after those that it refers to. */
async function listTables(client: pg.PoolClient): Promise<Table[]> {
  const { rows } = await client.query<Table>(`
    select oid::regclass::text as name,
      (select json_agg(json_build_object(
          'name', quote_ident(attname), 'type', format_type(atttypid, atttypmod)))
        from pg_attribute
        where attrelid = class.oid and attnum > 0 and not attisdropped and attgenerated = ''
      ) as columns,
      array(select confrelid::regclass::text from pg_constraint
        where conrelid = class.oid and contype = 'f' and confrelid <> conrelid) as needs
    from pg_class class where relkind = 'r' and relnamespace = 'public'::regnamespace`);
  const ordered = new Set<Table>();
  function add(table: Table): void {
    rows.filter(({ name }) => table.needs.includes(name)).forEach(add);
    ordered.add(table);
  }
  rows.forEach(add);
  return [...ordered];
}

/** Every value goes as its text, which any version of PostgreSQL reads back exactly. */
async function copyTable(from: pg.PoolClient, to: pg.PoolClient, table: Table): Promise<void> {
  const list = (item: (column: Table['columns'][number], index: number) => string): string =>
    table.columns.map(item).join(', ');
  const names = list(({ name }) => name);
  const insert = `
    insert into ${table.name} (${names}) overriding system value
    select ${list(({ name, type }) => `${name}::${type}`)}
    from unnest(${list((_, index) => `$${index + 1}::text[]`)}) as copied(${names})`;

  await from.query(
    `declare copying cursor for select ${list(({ name }) => `${name}::text`)} from ${table.name}`,
  );
  for (;;) {
    const { rows } = await from.query({ text: `fetch ${BATCH_ROWS} copying`, rowMode: 'array' });
    if (!rows.length) break;
    await to.query(
      insert,
      table.columns.map((_, index) => rows.map((row) => row[index])),
    );
  }
  await from.query('close copying');
}

/** Copies every row and sequence into an empty database with the same tables, all or nothing. */
export async function copyDatabase(source: pg.Pool, target: pg.Pool): Promise<void> {
  const [from, to] = await Promise.all([source.connect(), target.connect()]);
  try {
    await Promise.all([from.query('begin'), to.query('begin')]);
    for (const table of await listTables(from)) await copyTable(from, to, table);
    const { rows } = await from.query(`
      select quote_ident(sequencename) as name, last_value from pg_sequences
      where schemaname = 'public' and last_value is not null`);
    for (const { name, last_value } of rows) {
      await to.query('select setval($1, $2)', [name, last_value]);
    }
    await to.query('commit');
  } finally {
    // Closing a connection rolls back what it has not committed.
    from.release(true);
    to.release(true);
  }
}
