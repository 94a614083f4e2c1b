import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { getServerTime } from '@/api/serverClock';
import { useLanguage } from '@/i18n/i18n';
import {
  countKoreaDays,
  formatDate,
  formatDateRange,
  formatDateTime,
  formatDateTimeRange,
  type Instant,
} from '@/lib/dates';
import type { Language } from '@/lib/language';
import { formatCompactCount, formatWon } from '@/lib/numbers';

interface Formatters {
  /** `48.2K` */
  formatCompactCount: (count: number) => string;
  /** `₩219,000` */
  formatWon: (priceKrw: number) => string;
  /** `Jan 15` */
  formatDate: (instant: Instant) => string;
  /** `Jan 15, 11:00 KST` */
  formatDateTime: (instant: Instant) => string;
  /** `Jan 10 – 15` */
  formatDateRange: (start: Instant, end: Instant) => string;
  /** `Jan 8 – Jan 13, 23:59 KST` */
  formatDateTimeRange: (start: Instant, end: Instant) => string;
  /** `Today`, `Yesterday` or the date. */
  formatRelativeDay: (instant: Instant) => string;
  /** `Today · KST`, above entries that show only their time of day. */
  formatDayHeading: (instant: Instant) => string;
  /** `Now`, `12 min ago`, `3 hours ago`, `2 days ago`, and the date after a week. */
  formatRelativeTime: (instant: Instant) => string;
}

function formatRelativeDay(instant: Instant, language: Language, t: TFunction): string {
  const now = getServerTime();
  const dayCount = countKoreaDays(instant, now);
  if (dayCount === 0) return t('time.today');
  if (dayCount === 1) return t('time.yesterday');
  return formatDate(instant, language, now);
}

function formatRelativeTime(instant: Instant, language: Language, t: TFunction): string {
  const now = getServerTime();
  const minuteCount = differenceInMinutes(now, instant);
  if (minuteCount < 1) return t('time.now');
  if (minuteCount < 60) return t('time.minutesAgo', { count: minuteCount });
  const hourCount = differenceInHours(now, instant);
  if (hourCount < 24) return t('time.hoursAgo', { count: hourCount });
  const dayCount = Math.floor(hourCount / 24);
  return dayCount < 7 ? t('time.daysAgo', { count: dayCount }) : formatDate(instant, language, now);
}

/** The formatters that depend on the language. Every date is in Korea time. */
export function useFormat(): Formatters {
  const language = useLanguage();
  const { t } = useTranslation();
  return {
    formatCompactCount: (count) => formatCompactCount(count, language),
    formatWon: (priceKrw) => formatWon(priceKrw, language),
    formatDate: (instant) => formatDate(instant, language, getServerTime()),
    formatDateTime: (instant) => formatDateTime(instant, language, getServerTime()),
    formatDateRange: (start, end) => formatDateRange(start, end, language, getServerTime()),
    formatDateTimeRange: (start, end) => formatDateTimeRange(start, end, language, getServerTime()),
    formatRelativeDay: (instant) => formatRelativeDay(instant, language, t),
    formatDayHeading: (instant) => `${formatRelativeDay(instant, language, t)} · KST`,
    formatRelativeTime: (instant) => formatRelativeTime(instant, language, t),
  };
}
