const ABBREVIATIONS: Readonly<Record<string, string>> = { ft: 'fort', mt: 'mount', saint: 'st' };

/**
 * Reduces a name or query to lower-case words without accents or punctuation, so that "Cañon City",
 * "O’Fallon" and "Ft. Worth" match "canon city", "ofallon" and "fort worth".
 */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’ʻ]/g, '')
    .replace(/[^a-z0-9]+/g, ' ')
    .replace(/\b(ft|mt|saint)\b/g, (word) => ABBREVIATIONS[word] ?? word)
    .trim();
}
