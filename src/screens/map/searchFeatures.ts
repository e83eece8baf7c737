import { containsPhrase, matchesSearch } from '@/utils/text';

import type { Feature } from './mapItems';

function listNames(feature: Feature): string[] {
  return feature.layer === 'cyber' ? [feature.name, ...feature.aliases] : [feature.name];
}

/** Matches names and aliases. Whole-word matches come first, then the shortest name. */
export function searchFeatures(features: Feature[], query: string): Feature[] {
  return features
    .filter((feature) => feature.layer !== 'quake')
    .filter((feature) => listNames(feature).some((name) => matchesSearch(name, query)))
    .map((feature) => ({
      feature,
      rank: listNames(feature).some((name) => containsPhrase(name, query)) ? 0 : 1,
    }))
    .sort(
      (first, second) =>
        first.rank - second.rank || first.feature.name.length - second.feature.name.length,
    )
    .map(({ feature }) => feature);
}
