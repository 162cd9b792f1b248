function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** True when `texts` contain every word of `query`, ignoring case and accents. */
export function matchesQuery(texts: readonly string[], query: string): boolean {
  const content = normalizeText(texts.join(' '));
  return normalizeText(query)
    .split(/\s+/)
    .every((word) => content.includes(word));
}
