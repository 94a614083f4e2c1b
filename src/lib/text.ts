import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

/** Trims `text` and converts it to NFC, as the server does before it validates. */
export function normalizeText(text: string): string {
  return text.trim().normalize('NFC');
}

/** The length that the server's limits apply to: grapheme clusters of the normalized `text`. */
export function countCharacters(text: string): number {
  return countGraphemes(normalizeText(text));
}

/** The first grapheme cluster of `name` in upper case, or an empty string for a blank `name`. */
export function getInitial(name: string): string {
  const [firstGrapheme = ''] = splitGraphemes(normalizeText(name));
  return firstGrapheme.toUpperCase();
}

/** The longest detail that always fits one line. */
const MAX_UNBROKEN_DETAIL_LENGTH = 16;

function preventLineBreaks(detail: string): string {
  return detail.length > MAX_UNBROKEN_DETAIL_LENGTH ? detail : detail.replace(/ /g, '\u00A0');
}

/**
 * `265 · Like new · Mapo-gu`, without the absent parts. A line does not break inside a short part
 * or before a separator.
 */
export function joinDetails(...details: (string | false | null)[]): string {
  return details.flatMap((detail) => (detail ? preventLineBreaks(detail) : [])).join('\u00A0· ');
}
