import { z } from 'zod';

import type { FormPhoto } from '@/components/photos/formPhoto';
import type { forms } from '@/i18n/en/forms';
import { i18n } from '@/i18n/i18n';
import { parsePrice } from '@/lib/numbers';
import { countCharacters, normalizeText } from '@/lib/text';

interface TextLimits {
  minLength?: number;
  maxLength: number;
}

interface NumberLimits {
  minimum: number;
  maximum: number;
  multipleOf?: number;
}

interface ArrayLimits {
  minItems?: number;
  maxItems: number;
}

/** Zod parameters that translate the message at validation time, in the current language. */
function describeError(
  name: keyof typeof forms.errors,
  { min = 0, max = 0, step = 1 } = {},
): { error: () => string } {
  return { error: () => i18n.t(`errors.${name}`, { ns: 'forms', min, max, step }) };
}

/** Text measured as the server measures it. The output is trimmed and in NFC. */
export function createTextSchema({
  minLength = 0,
  maxLength,
}: TextLimits): z.ZodType<string, string> {
  return z
    .string()
    .overwrite(normalizeText)
    .refine((text) => minLength === 0 || text !== '', describeError('required'))
    .refine(
      (text) => countCharacters(text) >= minLength,
      describeError('tooShort', { min: minLength }),
    )
    .refine(
      (text) => countCharacters(text) <= maxLength,
      describeError('tooLong', { max: maxLength }),
    );
}

function createRangeSchema(
  { minimum, maximum, multipleOf = 1 }: NumberLimits,
  errorName: 'priceRange' | 'numberRange',
): z.ZodType<number, string> {
  const rangeError = describeError(errorName, { min: minimum, max: maximum });
  const valueSchema = z
    .number(rangeError)
    .min(minimum, rangeError)
    .max(maximum, rangeError)
    .multipleOf(multipleOf, describeError('priceStep', { step: multipleOf }));
  return z.string().transform(parsePrice).pipe(valueSchema);
}

/** Parses a typed price such as `₩128,000` or `128000원`. */
export function createPriceSchema(limits: NumberLimits): z.ZodType<number, string> {
  return createRangeSchema(limits, 'priceRange');
}

export function createIntegerSchema(limits: NumberLimits): z.ZodType<number, string> {
  return createRangeSchema(limits, 'numberRange');
}

/** Makes a field optional: blank input becomes null, and `schema` checks any other input. */
export function allowBlank<Output>(
  schema: z.ZodType<Output, string>,
): z.ZodType<Output | null, string> {
  return z
    .string()
    .transform((text) => (text.trim() === '' ? null : text))
    .pipe(schema.nullable());
}

/** A required choice. The field holds an empty string until the user chooses. */
export function createChoiceSchema<Choice extends string = string>(): z.ZodType<
  Choice,
  Choice | ''
> {
  return z.custom<Choice>((choice) => choice !== '', describeError('selectionRequired'));
}

/** A required RFC 3339 time. The field holds an empty string until the user chooses. */
export function createDateTimeSchema(): z.ZodType<string, string> {
  return z.string().min(1, describeError('dateTimeRequired'));
}

export function createPhotosSchema({
  minItems = 0,
  maxItems,
}: ArrayLimits): z.ZodType<FormPhoto[], FormPhoto[]> {
  return z
    .array(z.custom<FormPhoto>())
    .min(minItems, describeError('photoRequired'))
    .max(maxItems, describeError('tooManyPhotos', { max: maxItems }));
}

export const optionalPhotoSchema = z.custom<FormPhoto | null>();
