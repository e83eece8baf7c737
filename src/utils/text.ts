type OptionalText = string | false | null | undefined;

/** Joins the non-empty `parts` of a line of details: "Sample Wire · 4 min ago". */
export function joinDetails(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the non-empty `parts` of an accessibility label, with a pause after each. */
export function joinSentences(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join('. ');
}

/** Splits `text` into lower-case words without accents or punctuation. */
export function splitSearchWords(text: string): string[] {
  const foldedText = text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
  return foldedText.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** True when each of `prefixes` starts one of `words`. */
export function matchesPrefixes(words: string[], prefixes: string[]): boolean {
  return prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)));
}

/** True when every word of `query` starts a word of `text`. An empty query matches any text. */
export function matchesSearch(text: string, query: string): boolean {
  return matchesPrefixes(splitSearchWords(text), splitSearchWords(query));
}

/** True when the words of `phrase` occur in `text` whole and in sequence. */
export function containsPhrase(text: string, phrase: string): boolean {
  const padWords = (value: string) => ` ${splitSearchWords(value).join(' ')} `;
  return padWords(text).includes(padWords(phrase));
}
