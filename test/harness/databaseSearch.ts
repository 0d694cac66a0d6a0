/** Queries over the database's catalogue, so that a test also covers tables that are added later. */
import type { World } from './world';

/** Returns the tables, the job queue's included, in which any row contains one of `texts`, in any letter case. */
export async function findTablesContaining({ query }: World, texts: string[]): Promise<string[]> {
  const tables = await query<{ name: string }>(`select format('%I.%I', schemaname, tablename) as name
    from pg_tables where schemaname not in ('pg_catalog', 'information_schema') order by name`);
  // A bytea column is rendered in hexadecimal.
  const patterns = texts.flatMap((text) => [`%${text}%`, `%${Buffer.from(text).toString('hex')}%`]);
  const searches = tables.map(
    ({ name }) =>
      `select '${name}' as name where exists (select from ${name} item where item::text ilike any($1))`,
  );
  return (await query<{ name: string }>(searches.join(' union all '), patterns)).map(({ name }) => name);
}

export async function listTablesReferencingUsers({ query }: World): Promise<string[]> {
  const tables = await query<{ name: string }>(
    "select distinct 'public.' || conrelid::regclass as name from pg_constraint where confrelid = 'users'::regclass",
  );
  return tables.map(({ name }) => name);
}

/** Returns the foreign keys that deleting a user follows, and for which PostgreSQL would scan the whole table. */
export async function listUnindexedForeignKeys({ query }: World): Promise<string[]> {
  const foreignKeys = await query<{ name: string }>(`with recursive affected (table_id) as (
      values ('users'::regclass::oid), ('ratings'::regclass::oid)
      union select conrelid from pg_constraint join affected on confrelid = table_id
    )
    select conname as name from pg_constraint join affected on confrelid = table_id
    join pg_attribute on attrelid = conrelid and attnum = conkey[1]
    where not exists (
      select from pg_index where indrelid = conrelid and indkey[0] = attnum
        and (indpred is null or pg_get_expr(indpred, indrelid) = format('(%I IS NOT NULL)', attname))
    )`);
  return foreignKeys.map(({ name }) => name);
}
