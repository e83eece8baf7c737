import { matchesPrefixes, splitSearchWords } from '@/utils/text';

import type { Feature } from '../mapItems';

/** One name or alias. Splitting every name at each keystroke would delay typing. */
interface SearchEntry {
  feature: Feature;
  words: string[];
}

function listNames(feature: Feature): string[] {
  // A quake is named after the nearest town, and the app has no place search.
  if (feature.layer === 'quake') return [];
  return feature.layer === 'cyber' ? [feature.name, ...feature.aliases] : [feature.name];
}

export function buildSearchIndex(features: Feature[]): SearchEntry[] {
  return features.flatMap((feature) =>
    listNames(feature).map((name) => ({ feature, words: splitSearchWords(name) })),
  );
}

/** Every word of `query` has to start a word of one name. Whole-word matches come first. */
export function searchFeatures(searchIndex: SearchEntry[], query: string): Feature[] {
  const queryWords = splitSearchWords(query);
  if (queryWords.length === 0) return [];

  const prefixMatches = searchIndex.filter(({ words }) => matchesPrefixes(words, queryWords));
  const wordMatches = prefixMatches.filter(({ words }) =>
    queryWords.every((word) => words.includes(word)),
  );
  return [...new Set([...wordMatches, ...prefixMatches].map(({ feature }) => feature))];
}
