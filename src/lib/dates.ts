import { tz, tzOffset } from '@date-fns/tz';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type { Language } from '@/lib/language';

/** An ISO 8601 string, epoch milliseconds or a Date. */
export type Instant = string | number | Date;

/** A fixed offset: Korea has no daylight saving, and Hermes may lack named time zones. */
const KOREA_TIME_ZONE = '+09:00';
const KOREA_OFFSET_MS = tzOffset(KOREA_TIME_ZONE, new Date()) * millisecondsInMinute;

/** For date arithmetic. Each operation calls `Intl.DateTimeFormat`, which is too slow for labels. */
export const koreaTimeZone = tz(KOREA_TIME_ZONE);

const ENGLISH_MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

const TIME_SEPARATORS = { en: ', ', ko: ' ' };

interface CalendarDate {
  year: number;
  /** From 1 to 12. */
  month: number;
  day: number;
}

/** A Date whose UTC fields hold the time in Korea at `instant`. */
function shiftToKoreaTime(instant: Instant): Date {
  return new Date(new Date(instant).getTime() + KOREA_OFFSET_MS);
}

export function getKoreaDate(instant: Instant): CalendarDate {
  const date = shiftToKoreaTime(instant);
  return { year: date.getUTCFullYear(), month: date.getUTCMonth() + 1, day: date.getUTCDate() };
}

/** Days since the epoch, in Korea. */
function getKoreaDayIndex(instant: Instant): number {
  return Math.floor(shiftToKoreaTime(instant).getTime() / millisecondsInDay);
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
  const date = shiftToKoreaTime(instant);
  return [date.getUTCHours(), date.getUTCMinutes()]
    .map((value) => String(value).padStart(2, '0'))
    .join(':');
}

function formatDay(day: number, language: Language): string {
  return language === 'ko' ? `${day}일` : String(day);
}

/** Adds the month of a date to `dayText`, and its year when that differs from the year of `now`. */
function formatDaysOfMonth(
  dayText: string,
  { year, month }: CalendarDate,
  language: Language,
  now: Instant,
): string {
  const isCurrentYear = year === getKoreaDate(now).year;
  return language === 'ko'
    ? `${isCurrentYear ? '' : `${year}년 `}${month}월 ${dayText}`
    : `${ENGLISH_MONTH_NAMES[month - 1]} ${dayText}${isCurrentYear ? '' : `, ${year}`}`;
}

/** `Jan 15`, in Korea time, with the year when it differs from the year of `now`. */
export function formatDate(instant: Instant, language: Language, now: Instant): string {
  const date = getKoreaDate(instant);
  return formatDaysOfMonth(formatDay(date.day, language), date, language, now);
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
  if (countKoreaDays(start, end) === 0) return formatDate(start, language, now);
  const startDate = getKoreaDate(start);
  const endDate = getKoreaDate(end);
  if (startDate.year !== endDate.year || startDate.month !== endDate.month) {
    return `${formatDate(start, language, now)} – ${formatDate(end, language, now)}`;
  }
  const dayRange = `${formatDay(startDate.day, language)} – ${formatDay(endDate.day, language)}`;
  return formatDaysOfMonth(dayRange, startDate, language, now);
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
