import { useState } from 'react';

import { normalizeText } from '@/lib/text';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

const DEBOUNCE_DELAY_MS = 250;

interface SearchText {
  /** The value of the input. */
  text: string;
  setText: (text: string) => void;
  /** The debounced, normalized text, for a request's `q`. Undefined when it is blank. */
  searchQuery: string | undefined;
}

export function useSearchText(): SearchText {
  const [text, setText] = useState('');
  const searchQuery = useDebouncedValue(normalizeText(text) || undefined, DEBOUNCE_DELAY_MS);
  return { text, setText, searchQuery };
}
