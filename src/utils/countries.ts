import { countries, getEmojiFlag, type TCountryCode } from 'countries-list';

import { containsPhrase, matchesSearch } from './text';

function isCountryCode(code: string): code is TCountryCode {
  return code in countries;
}

/** Returns the English name for an ISO 3166-1 alpha-2 `code`, or `code` if it is unknown. */
export function getCountryName(code: string): string {
  return isCountryCode(code) ? countries[code].name : code;
}

export function getCountryFlag(code: string): string {
  return isCountryCode(code) ? getEmojiFlag(code) : '';
}

/**
 * Returns the codes of the countries that match `query`, shortest name first. An alias counts only
 * when it is typed in full: "Sudan" must not find Mali by its former name, "French Sudan".
 */
export function searchCountries(query: string): string[] {
  return Object.entries(countries)
    .filter(
      ([, { name, alias = [] }]) =>
        matchesSearch(name, query) || alias.some((text) => containsPhrase(query, text)),
    )
    .sort(([, first], [, second]) => first.name.length - second.name.length)
    .map(([code]) => code);
}
