import * as v from 'valibot';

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

/** Returns a function, so that the message is in the language that is current at validation. */
function describeError(
  name: keyof typeof forms.errors,
  { min = 0, max = 0, step = 1 } = {},
): () => string {
  return () => i18n.t(`errors.${name}`, { ns: 'forms', min, max, step });
}

/** A field that the user cannot type into, such as a picked record. It accepts every value. */
export function createUncheckedSchema<Value>(): v.GenericSchema<Value> {
  return v.custom<Value>(() => true);
}

/** Text measured as the server measures it. The output is trimmed and in NFC. */
export function createTextSchema({
  minLength = 0,
  maxLength,
}: TextLimits): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.transform(normalizeText),
    v.check((text) => minLength === 0 || text !== '', describeError('required')),
    v.check(
      (text) => countCharacters(text) >= minLength,
      describeError('tooShort', { min: minLength }),
    ),
    v.check(
      (text) => countCharacters(text) <= maxLength,
      describeError('tooLong', { max: maxLength }),
    ),
  );
}

function createRangeSchema(
  { minimum, maximum, multipleOf = 1 }: NumberLimits,
  errorName: 'priceRange' | 'numberRange',
): v.GenericSchema<string, number> {
  const rangeError = describeError(errorName, { min: minimum, max: maximum });
  return v.pipe(
    v.string(),
    v.transform(parsePrice),
    v.number(rangeError),
    v.minValue(minimum, rangeError),
    v.maxValue(maximum, rangeError),
    v.multipleOf(multipleOf, describeError('priceStep', { step: multipleOf })),
  );
}

/** Parses a typed price such as `₩128,000` or `128000원`. */
export function createPriceSchema(limits: NumberLimits): v.GenericSchema<string, number> {
  return createRangeSchema(limits, 'priceRange');
}

export function createIntegerSchema(limits: NumberLimits): v.GenericSchema<string, number> {
  return createRangeSchema(limits, 'numberRange');
}

/** Makes a field optional: blank input becomes null, and `schema` checks any other input. */
export function allowBlank<Output>(
  schema: v.GenericSchema<string, Output>,
): v.GenericSchema<string, Output | null> {
  return v.pipe(
    v.string(),
    v.transform((text) => (text.trim() === '' ? null : text)),
    v.nullable(schema),
  );
}

/** A required choice. The field holds an empty string until the user chooses. */
export function createChoiceSchema<Choice extends string = string>(): v.GenericSchema<
  Choice | '',
  Choice
> {
  return v.custom<Choice>((choice) => choice !== '', describeError('selectionRequired'));
}

/** A required RFC 3339 time. The field holds an empty string until the user chooses. */
export function createDateTimeSchema(): v.GenericSchema<string> {
  return v.pipe(v.string(), v.nonEmpty(describeError('dateTimeRequired')));
}

export function createPhotosSchema({
  minItems = 0,
  maxItems,
}: ArrayLimits): v.GenericSchema<FormPhoto[]> {
  return v.pipe(
    v.array(createUncheckedSchema<FormPhoto>()),
    v.minLength(minItems, describeError('photoRequired')),
    v.maxLength(maxItems, describeError('tooManyPhotos', { max: maxItems })),
  );
}

export const optionalPhotoSchema = createUncheckedSchema<FormPhoto | null>();

/** The output of `schema`, or undefined when `input` is invalid. */
export function parseIfValid<Output>(
  schema: v.GenericSchema<unknown, Output>,
  input: unknown,
): Output | undefined {
  const result = v.safeParse(schema, input);
  return result.success ? result.output : undefined;
}
