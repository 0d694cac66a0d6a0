import { sql } from 'kysely';
import type { Sql } from '../db/query';
import { parseQuery } from '../search/query';

/** A from-clause item for the rows of `table` that match `searchText`. `name` is a row's whole searchable text. */
export function filterBySearch(table: 'albums' | 'artists', name: Sql, searchText = ''): Sql {
  const source = sql.table(table);
  if (searchText.trim() === '') return source;
  // Without `offset 0` the planner may walk the whole sort index in search of a page of matches.
  return sql`(select * from ${source} where ${parseQuery(searchText).matches(name)} offset 0) ${source}`;
}
