/** Finds the catalogue's words that are one slip of the finger away from a typed one. */
import { sql } from 'kysely';
import type { Db } from '../db/connect';
import { all } from '../db/query';

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
const CORRECTABLE = /^[a-z][a-z\d]{2,23}$/;

export type Corrections = ReadonlyMap<string, string[]>;

/** The word with one letter dropped, added, changed, or swapped with the next. */
function slipsOf(word: string): Set<string> {
  const slips = new Set<string>();
  for (let at = 0; at <= word.length; at += 1) {
    const head = word.slice(0, at);
    const tail = word.slice(at + 1);
    slips.add(head + tail).add(head + word.charAt(at + 1) + word.charAt(at) + word.slice(at + 2));
    for (const letter of LETTERS) slips.add(head + letter + tail).add(head + letter + word.slice(at));
  }
  slips.delete(word);
  return slips;
}

export async function findCorrections(db: Db, typed: string[]): Promise<Corrections> {
  const suspects = typed
    .filter((word) => CORRECTABLE.test(word))
    .map((word) => ({ word, slips: slipsOf(word) }));
  const candidates = suspects.flatMap(({ slips }) => [...slips]).join(' ');
  const known = await all<{ word: string }>(
    db,
    sql`select word from search_words where word = any(string_to_array(${candidates}, ' '))`,
  );
  const words = known.map(({ word }) => word);
  return new Map(suspects.map(({ word, slips }) => [word, words.filter((real) => slips.has(real))]));
}
