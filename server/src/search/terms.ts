/** How a name is indexed, so that "jayz", "jay z" and "jay-z" all reach JAY‐Z. */
import anyAscii from 'any-ascii';
import { sql } from 'kysely';
import { uniq } from 'lodash-es';
import type { Db } from '../db/connect';

const LONGEST_TERM = 200;

/** A word as written between spaces, in its runs of letters or digits: "JAY‐Z" is jay, z. */
export type Word = string[];

export function isPunctuationOnly(text: string): boolean {
  return !/[\p{L}\p{N}]/u.test(text);
}

export function wordsOf(name: string): Word[] {
  return name
    .normalize('NFKC')
    .replaceAll('$', 's')
    .replace(/['’ʼ`]/g, '')
    .split(/\s+/)
    .map((word) => word.replace(/[^\p{L}\p{N}\p{M}]|(?=\p{Script=Han})/gu, ' '))
    .map(
      (word): Word =>
        anyAscii(word)
          .toLowerCase()
          .match(/[a-z]+|\d+/g) ?? [],
    )
    .filter((parts) => parts.length > 0);
}

export function joined(parts: readonly string[]): string {
  return parts.join('').slice(0, LONGEST_TERM);
}

/** Two names with the same key count as the same name. */
export function searchKey(name: string): string {
  return (!isPunctuationOnly(name) && joined(wordsOf(name).flat())) || name.trim();
}

/** A term for each punctuation mark, which lets the index answer a search for "?". */
export function markTerms(name: string): string[] {
  return uniq(name.match(/[^\p{L}\p{N}\s]/gu)).map((mark) => `#${mark.codePointAt(0)}`);
}

function termsOf(name: string): string[] {
  const words = wordsOf(name);
  const parts = words.flat();
  const runs = parts.flatMap((_, index) => [parts.slice(index, index + 1), parts.slice(index, index + 2)]);
  return [...[...runs, ...words, parts].map(joined), ...markTerms(name)];
}

export interface SearchColumns {
  search_key: string;
  search_terms: string;
}

/** The search columns of an album or artist. After writing them, pass them to `learnWords`. */
export function searchColumns(name: string, ...otherNames: string[]): SearchColumns {
  return {
    search_key: searchKey(name),
    search_terms: uniq([name, ...otherNames].flatMap(termsOf)).join(' '),
  };
}

/** Adds terms to the list that typos are corrected against. */
export async function learnWords(db: Db, rows: readonly SearchColumns[]): Promise<void> {
  const words = uniq(rows.flatMap((row) => row.search_terms.split(' '))).sort();
  await sql`insert into search_words select unnest(${words}::text[]) on conflict do nothing`.execute(db);
}
