import { addDays } from 'date-fns/addDays';
import { roundToNearestHours } from 'date-fns/roundToNearestHours';
import { set } from 'date-fns/set';
import type { Control, UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';

import { limits } from '@/api/generated/limits.gen';
import type { Collab, EventDetail, FulfillmentMethod, PrizeKind } from '@/api/generated/types.gen';
import { getServerTime } from '@/api/serverClock';
import {
  allowBlank,
  createChoiceSchema,
  createDateTimeSchema,
  createIntegerSchema,
  createPriceSchema,
  createTextSchema,
  createUncheckedSchema,
  optionalPhotoSchema,
} from '@/components/form/schemas';
import type { FormPhoto } from '@/components/photos/formPhoto';
import { createListSchema, createUrlSchema, formatList } from '@/features/studio/shared/schemas';
import { i18n } from '@/i18n/i18n';
import { koreaTimeZone } from '@/lib/dates';

const fieldLimits = limits.NewEvent;
const DEFAULT_ENTRY_PERIOD_DAYS = 3;

export interface EventFormValues {
  collabId: string | null;
  title: string;
  coverUrl: FormPhoto | null;
  rules: string;
  startsAt: string;
  endsAt: string;
  announceAt: string;
  winnerCount: string;
  prizeKind: PrizeKind;
  priceKrw: string;
  sizes: string;
  fulfillmentMethod: FulfillmentMethod;
  checkoutUrl: string;
  pickupLocation: string;
  pickupHours: string;
  claimPeriodHours: string;
  fulfillmentPeriodDays: string;
  minAccountAgeDays: string;
}

type Schedule = Pick<EventFormValues, 'startsAt' | 'endsAt' | 'announceAt'>;

/** Which of the conditional fields apply to a prize. */
export function getPrizeFields({
  prizeKind,
  fulfillmentMethod,
}: Pick<EventFormValues, 'prizeKind' | 'fulfillmentMethod'>): Record<
  'hasPrice' | 'hasCheckout' | 'hasPickup' | 'hasDeadline',
  boolean
> {
  const hasPrice = prizeKind === 'purchase';
  const hasPickup = fulfillmentMethod === 'pickup';
  return {
    hasPrice,
    hasPickup,
    hasCheckout: hasPrice && !hasPickup,
    hasDeadline: hasPrice || hasPickup,
  };
}

const requestSchema = v.object({
  collabId: v.nullable(v.string()),
  title: createTextSchema(fieldLimits.title),
  coverUrl: optionalPhotoSchema,
  rules: createTextSchema(fieldLimits.rules),
  startsAt: createDateTimeSchema(),
  endsAt: createDateTimeSchema(),
  announceAt: createDateTimeSchema(),
  winnerCount: createIntegerSchema(fieldLimits.winnerCount),
  prizeKind: createChoiceSchema<PrizeKind>(),
  priceKrw: v.nullable(createPriceSchema(fieldLimits.priceKrw)),
  sizes: createListSchema(fieldLimits.sizes),
  fulfillmentMethod: createChoiceSchema<FulfillmentMethod>(),
  checkoutUrl: v.nullable(createUrlSchema(fieldLimits.checkoutUrl)),
  pickupLocation: v.nullable(createTextSchema(fieldLimits.pickupLocation)),
  pickupHours: v.nullable(createTextSchema(fieldLimits.pickupHours)),
  claimPeriodHours: createIntegerSchema(fieldLimits.claimPeriodHours),
  fulfillmentPeriodDays: v.nullable(createIntegerSchema(fieldLimits.fulfillmentPeriodDays)),
  minAccountAgeDays: v.pipe(
    allowBlank(createIntegerSchema(fieldLimits.minAccountAgeDays)),
    v.transform((dayCount) => dayCount ?? 0),
  ),
});

/** A hidden field keeps its text in the form, but is neither validated nor sent. */
function clearHiddenFields(values: EventFormValues): v.InferInput<typeof requestSchema> {
  const { hasPrice, hasCheckout, hasPickup, hasDeadline } = getPrizeFields(values);
  return {
    ...values,
    priceKrw: hasPrice ? values.priceKrw : null,
    checkoutUrl: hasCheckout ? values.checkoutUrl : null,
    pickupLocation: hasPickup ? values.pickupLocation : null,
    pickupHours: hasPickup ? values.pickupHours : null,
    fulfillmentPeriodDays: hasDeadline ? values.fulfillmentPeriodDays : null,
  };
}

export const eventSchema = v.pipe(
  createUncheckedSchema<EventFormValues>(),
  v.transform(clearHiddenFields),
  requestSchema,
);

export type EventForm = UseFormReturn<EventFormValues, unknown, v.InferOutput<typeof eventSchema>>;

export type EventFormControl = Control<EventFormValues, unknown, v.InferOutput<typeof eventSchema>>;

/** Opens at the next full hour, closes at 23:59 Korea time, and announces at 11:00 the day after. */
function getDefaultSchedule(): Schedule {
  const start = roundToNearestHours(getServerTime(), { roundingMethod: 'ceil', in: koreaTimeZone });
  const end = set(addDays(start, DEFAULT_ENTRY_PERIOD_DAYS), { hours: 23, minutes: 59 });
  const announcement = set(addDays(end, 1), { hours: 11, minutes: 0 });
  return {
    startsAt: start.toISOString(),
    endsAt: end.toISOString(),
    announceAt: announcement.toISOString(),
  };
}

export type LinkedCollab = Pick<Collab, 'id' | 'title' | 'priceKrw'>;

/** The values that an event takes from its collab. They are blank without one. */
export function buildLinkedCollabValues(
  collab: LinkedCollab | undefined,
): Pick<EventFormValues, 'collabId' | 'title' | 'priceKrw'> {
  return {
    collabId: collab?.id ?? null,
    title: collab
      ? i18n.t('events.form.suggestedTitle', { ns: 'studio', title: collab.title })
      : '',
    priceKrw: String(collab?.priceKrw ?? ''),
  };
}

export function buildNewEventValues(collab?: LinkedCollab): EventFormValues {
  return {
    ...getDefaultSchedule(),
    ...buildLinkedCollabValues(collab),
    coverUrl: null,
    rules: '',
    winnerCount: '',
    prizeKind: 'gift',
    sizes: '',
    fulfillmentMethod: 'delivery',
    checkoutUrl: '',
    pickupLocation: '',
    pickupHours: '',
    claimPeriodHours: '72',
    fulfillmentPeriodDays: '7',
    minAccountAgeDays: '',
  };
}

export function buildEventValues(event: EventDetail): EventFormValues {
  return {
    collabId: event.collabId,
    title: event.title,
    // Without a cover of its own, `cover` is the collab's or the brand's.
    coverUrl: event.coverUrl === null ? null : event.cover,
    rules: event.rules,
    startsAt: event.startsAt,
    endsAt: event.endsAt,
    announceAt: event.announceAt,
    winnerCount: String(event.winnerCount),
    prizeKind: event.prizeKind,
    priceKrw: String(event.priceKrw ?? ''),
    sizes: formatList(event.sizes),
    fulfillmentMethod: event.fulfillmentMethod,
    checkoutUrl: event.checkoutUrl ?? '',
    pickupLocation: event.pickupLocation ?? '',
    pickupHours: event.pickupHours ?? '',
    claimPeriodHours: String(event.claimPeriodHours),
    fulfillmentPeriodDays: String(event.fulfillmentPeriodDays),
    minAccountAgeDays: String(event.minAccountAgeDays || ''),
  };
}

/** A duplicate shares the schedule of `source`, unless that has ended. */
export function buildDuplicateValues(source: EventDetail): EventFormValues {
  const values = buildEventValues(source);
  const hasEnded = Date.parse(source.endsAt) <= getServerTime();
  return hasEnded ? { ...values, ...getDefaultSchedule() } : values;
}
