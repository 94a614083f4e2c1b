import * as v from 'valibot';

import { allowBlank, createPriceSchema, createTextSchema } from '@/components/form/schemas';

const commentSchema = createTextSchema({ minLength: 1, maxLength: 500 });
const priceSchema = createPriceSchema({ minimum: 1000, maximum: 100_000_000, multipleOf: 100 });

function getFirstMessage(schema: v.GenericSchema, input: string) {
  return v.safeParse(schema, input).issues?.[0].message;
}

test('a text limit counts grapheme clusters', () => {
  expect(getFirstMessage(commentSchema, '🇰🇷'.repeat(500))).toBeUndefined();
  expect(getFirstMessage(commentSchema, '🇰🇷'.repeat(501))).toBe('Use 500 characters or fewer.');
});

test('text is trimmed and normalized to NFC', () => {
  expect(v.parse(commentSchema, ' \u1102\u1161\u110B\u1175\u110F\u1175 ')).toBe('나이키');
});

test('blank text does not fill a required field', () => {
  expect(getFirstMessage(commentSchema, '   ')).toBe('Fill this in to continue.');
});

test.each(['128,000', '₩128,000', '128000원'])('the price %s is 128000', (input) => {
  expect(v.parse(priceSchema, input)).toBe(128000);
});

test.each(['500', '100000100', '', 'free'])('the price "%s" gets the range message', (input) => {
  expect(getFirstMessage(priceSchema, input)).toBe('Enter a price from ₩1,000 to ₩100,000,000.');
});

test('a price between steps gets the step message', () => {
  expect(getFirstMessage(priceSchema, '1050')).toBe('Enter a price in steps of ₩100.');
});

test('a blank optional field is null', () => {
  expect(v.parse(allowBlank(priceSchema), ' ')).toBeNull();
});
