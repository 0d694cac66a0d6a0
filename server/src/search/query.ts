/** Turns what was typed into a condition on the search columns. */
import { sql } from 'kysely';
import type { Sql } from '../db/query';
import { isPunctuationOnly, joined, markTerms, searchKey, type Word, wordsOf } from './terms';
import type { Corrections } from './typos';

const MAX_WORDS = 12;
const SHORTEST_PREFIX = 3;
// People add and drop these freely, and write "&" for "and".
const OPTIONAL_WORDS = ['the', 'and', 'by'];

export interface SearchQuery {
  typed: string;
  key: string;
  words: string[];
  /** Keys that the whole query may stand for. */
  wholeKeys: string[];
  /** Keys that the title may have, if the rest of the query is the artist. */
  titleKeys: string[];
  /** True for a row with search columns that matches. `name` is all of its text. */
  matches: (name: Sql) => Sql<boolean>;
}

/** A very short prefix would match a large part of the catalogue, so it has to be a whole term. */
function asPrefix(term: string, shortest = SHORTEST_PREFIX): string {
  return term.length >= shortest ? `${term}:*` : term;
}

function wordQuery(parts: Word, isBeingTyped: boolean, corrections: Corrections): string {
  const whole = joined(parts);
  const spellings = [asPrefix(whole, isBeingTyped ? 1 : SHORTEST_PREFIX), ...(corrections.get(whole) ?? [])];
  if (parts.length > 1)
    spellings.push(
      parts
        .slice(0, MAX_WORDS)
        .map((part) => asPrefix(joined([part])))
        .join(' & '),
    );
  return `(${spellings.join(' | ')})`;
}

export function parseQuery(text: string, corrections: Corrections = new Map()): SearchQuery {
  const typed = text.trim();
  const key = searchKey(typed);
  const allWords = isPunctuationOnly(typed) ? [] : wordsOf(typed).slice(0, MAX_WORDS);
  const words = allWords.map(joined);
  const readings = [
    words,
    ...words.flatMap((word, index) => (corrections.get(word) ?? []).map((real) => words.with(index, real))),
  ];
  const keys = {
    wholeKeys: [key, ...readings.map(joined)],
    titleKeys: readings.flatMap((reading) =>
      reading.flatMap((_, cut) => [joined(reading.slice(0, cut)), joined(reading.slice(cut))]),
    ),
  };

  if (words.length === 0) {
    const marks = markTerms(typed).join(' & ');
    return {
      typed,
      key,
      words,
      ...keys,
      matches: (name) => sql`(search_terms @@ ${marks}::tsquery and strpos(${name}, ${typed}) > 0)`,
    };
  }

  const telling = allWords.filter((parts) => !OPTIONAL_WORDS.includes(joined(parts)));
  const required = telling.length > 0 ? telling : allWords;
  const eachWord = required.map((parts, index) =>
    wordQuery(parts, index > 0 && index === required.length - 1, corrections),
  );
  const terms = `${eachWord.join(' & ')} | ${asPrefix(key)}`;
  return { typed, key, words, ...keys, matches: () => sql`search_terms @@ ${terms}::tsquery` };
}
