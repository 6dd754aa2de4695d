import type { Language } from './languages';

/** In Turkish the capital of i is İ; String.toUpperCase gives I. */
export function toUpperCaseIn(text: string, language: Language): string {
  return (language === 'tr' ? text.replace(/i/g, 'İ') : text).toUpperCase();
}

/** Removes case, accents, zero-width characters and outer spaces, and maps İ, I and ı to i. */
export function foldForSearch(text: string): string {
  const folded = /^[ -~]*$/.test(text)
    ? text
    : text
        .normalize('NFD')
        .replace(/[\u0300-\u036f]|[\u200b-\u200d]|\ufeff/g, '')
        .replace(/ı/g, 'i');
  return folded.toLowerCase().trim();
}

/** Replaces spaces with U+00A0, so that a short phrase such as a date stays on one line. */
export function toNonBreaking(text: string): string {
  return text.replace(/ /g, '\u00a0');
}

/** Joins the present `details` with middle dots. A line can break after a dot, but not before one. */
export function joinDetails(details: readonly (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join('\u00a0· ');
}
