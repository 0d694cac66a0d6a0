import { searchKey } from '../search/terms';

const GUESTS_OR_VERSION =
  /\s[([](?:(?:feat|ft|featuring|with|prod)\b[^)\]]*|clean|explicit|album version)[)\]]|\s(?:feat\.?|ft\.?|featuring)\s.*/gi;

/** A song's title without its guests or its clean or explicit mark, which editions and sheets vary on. */
export function songKey(title: string): string {
  return searchKey(title.replace(GUESTS_OR_VERSION, ''));
}
