import { tz, tzOffset } from '@date-fns/tz';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameYear } from 'date-fns/isSameYear';

import type { Language } from '@/lib/language';

/** An ISO 8601 string, epoch milliseconds or a Date. */
export type Instant = string | number | Date;

/** A fixed offset: Korea has no daylight saving, and Hermes may lack named time zones. */
const KOREA_TIME_ZONE = '+09:00';
const KOREA_OFFSET_MS = tzOffset(KOREA_TIME_ZONE, new Date()) * millisecondsInMinute;

export const koreaTimeZone = tz(KOREA_TIME_ZONE);

const IN_KOREA = { in: koreaTimeZone };

const DATE_PATTERNS = {
  en: { monthDay: 'MMM d', full: 'MMM d, yyyy' },
  ko: { monthDay: 'M월 d일', full: 'yyyy년 M월 d일' },
};

const SAME_MONTH_RANGE_PATTERNS = {
  en: { currentYear: ['MMM d', 'd'], otherYear: ['MMM d', 'd, yyyy'] },
  ko: { currentYear: ['M월 d일', 'd일'], otherYear: ['yyyy년 M월 d일', 'd일'] },
} as const;

const TIME_SEPARATORS = { en: ', ', ko: ' ' };

/**
 * Days since the epoch, in Korea. Countdowns and chat timelines call this often, so it avoids
 * `koreaTimeZone`, which calls `Intl.DateTimeFormat` on every operation.
 */
function getKoreaDayIndex(instant: Instant): number {
  return Math.floor((new Date(instant).getTime() + KOREA_OFFSET_MS) / millisecondsInDay);
}

/** Calendar days in Korea from `start` to `end`; negative when `end` is on an earlier day. */
export function countKoreaDays(start: Instant, end: Instant): number {
  return getKoreaDayIndex(end) - getKoreaDayIndex(start);
}

/** `D-3` or `D-Day`, by calendar days in Korea. Null from `deadline` on. */
export function formatDday(deadline: Instant, now: Instant): string | null {
  if (new Date(now) >= new Date(deadline)) return null;
  const dayCount = countKoreaDays(now, deadline);
  return dayCount === 0 ? 'D-Day' : `D-${dayCount}`;
}

/** `14:02`, in Korea time. */
export function formatTime(instant: Instant): string {
  return format(instant, 'HH:mm', IN_KOREA);
}

/** `Jan 15`, in Korea time, with the year when it differs from the year of `now`. */
export function formatDate(instant: Instant, language: Language, now: Instant): string {
  const { monthDay, full } = DATE_PATTERNS[language];
  return format(instant, isSameYear(instant, now, IN_KOREA) ? monthDay : full, IN_KOREA);
}

function formatDateWithTime(instant: Instant, language: Language, now: Instant): string {
  return `${formatDate(instant, language, now)}${TIME_SEPARATORS[language]}${formatTime(instant)}`;
}

/** `Jan 15, 11:00 KST` */
export function formatDateTime(instant: Instant, language: Language, now: Instant): string {
  return `${formatDateWithTime(instant, language, now)} KST`;
}

/** `Jan 10 – 15` or `Jan 28 – Feb 3`, in Korea time. */
export function formatDateRange(
  start: Instant,
  end: Instant,
  language: Language,
  now: Instant,
): string {
  const startText = formatDate(start, language, now);
  if (countKoreaDays(start, end) === 0) return startText;
  if (!isSameMonth(start, end, IN_KOREA)) return `${startText} – ${formatDate(end, language, now)}`;
  const { currentYear, otherYear } = SAME_MONTH_RANGE_PATTERNS[language];
  const [startPattern, endPattern] = isSameYear(start, now, IN_KOREA) ? currentYear : otherYear;
  return `${format(start, startPattern, IN_KOREA)} – ${format(end, endPattern, IN_KOREA)}`;
}

/** `Jan 8 – Jan 13, 23:59 KST`, or `Jan 8, 10:00 – 18:00 KST` within one day. */
export function formatDateTimeRange(
  start: Instant,
  end: Instant,
  language: Language,
  now: Instant,
): string {
  return countKoreaDays(start, end) === 0
    ? `${formatDateWithTime(start, language, now)} – ${formatTime(end)} KST`
    : `${formatDate(start, language, now)} – ${formatDateTime(end, language, now)}`;
}
