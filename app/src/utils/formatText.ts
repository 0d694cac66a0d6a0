import deburr from 'lodash/deburr';

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Counts code points, as the server's and the database's length limits do. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Removes NUL and unpaired surrogates, which PostgreSQL cannot store. */
export function removeUnstorableCharacters(text: string): string {
  return text.replaceAll('\0', '').replace(/\p{Surrogate}/gu, '');
}

function normalizeForSearch(text: string): string {
  return deburr(text).toLowerCase().replaceAll('$', 's').replace(/\p{P}/gu, '');
}

/** Whether `text` contains every word of `searchText`, ignoring case and accents. For lists held on the device. */
export function matchesSearch(text: string, searchText: string): boolean {
  const normalizedText = normalizeForSearch(text);
  return normalizeForSearch(searchText)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}
