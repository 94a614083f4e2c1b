import * as v from 'valibot';

import { createTextSchema } from '@/components/form/schemas';
import { i18n } from '@/i18n/i18n';
import { countCharacters, normalizeText } from '@/lib/text';

type TextLimits = Parameters<typeof createTextSchema>[0];

/** The distinct, non-blank items of comma-separated `text`, in order. */
export function parseList(text: string): string[] {
  const items = text.split(/[,，\n]/).map(normalizeText);
  return [...new Set(items)].filter((item) => item !== '');
}

export function formatList(items: readonly string[]): string {
  return items.join(', ');
}

export function createListSchema({
  maxItems,
  items: { maxLength },
}: {
  maxItems: number;
  items: TextLimits;
}): v.GenericSchema<string, string[]> {
  return v.pipe(
    v.string(),
    v.transform(parseList),
    v.maxLength(maxItems, () => i18n.t('list.tooMany', { ns: 'studio', max: maxItems })),
    v.everyItem(
      (item) => countCharacters(item) <= maxLength,
      () => i18n.t('list.itemTooLong', { ns: 'studio', max: maxLength }),
    ),
  );
}

/** Adds `https://` to a link typed without a scheme. The server validates the URL. */
export function createUrlSchema(textLimits: TextLimits): v.GenericSchema<string> {
  return v.pipe(
    createTextSchema(textLimits),
    v.transform((url) => (/^\w+:\/\//.test(url) ? url : `https://${url}`)),
  );
}
