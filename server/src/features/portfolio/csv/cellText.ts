// NFKC would do the same, but expands some characters 18-fold.
const FULL_WIDTH_PATTERN = /[\uFF01-\uFF5E]/g;

export const toHalfWidth = (text: string) =>
  text.replace(FULL_WIDTH_PATTERN, (character) => character.normalize('NFKC'));

/** Lower-case ASCII words, so that case, accents, punctuation and footnote marks do not matter. */
export function toPlainWords(text: string): string {
  return toHalfWidth(text)
    .normalize('NFD')
    .toLowerCase()
    .replaceAll('ı', 'i')
    .replace(/\p{M}/gu, '')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}
