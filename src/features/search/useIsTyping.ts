import { normalizeText } from '@/lib/text';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

const COMPOSITION_TIMEOUT_MS = 1200;
const TRAILING_HANGUL = /[ᄀ-ᇿㄱ-ㆎ가-힣]$/;

/**
 * True until the debounced `query` equals `text`. React Native reports no composition events, so a
 * trailing Hangul character counts as unfinished for COMPOSITION_TIMEOUT_MS.
 */
export function useIsTyping(text: string, query: string | undefined): boolean {
  const settledText = useDebouncedValue(text, COMPOSITION_TIMEOUT_MS);
  return normalizeText(text) !== query || (TRAILING_HANGUL.test(text) && settledText !== text);
}
