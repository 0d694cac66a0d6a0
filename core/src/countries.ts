/** Country codes and their English names. Hermes has no Intl.DisplayNames. */
import { getNames, registerLocale } from 'i18n-iso-countries/index.js';
import english from 'i18n-iso-countries/langs/en.json' with { type: 'json' };

registerLocale(english);

export const COUNTRY_NAMES: ReadonlyMap<string, string> = new Map(
  Object.entries(getNames('en', { select: 'alias' })),
);

export function countryName(code: string): string {
  return COUNTRY_NAMES.get(code) ?? code;
}
