import { tz } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { subHours } from 'date-fns/subHours';

export function getTimeHoursAgo(hourCount: number): Date {
  return subHours(new Date(), hourCount);
}

/** Returns `hour` o'clock in Korea on the day that is `dayOffset` days after today. */
export function getKoreaTime(dayOffset: number, hour: number): Date {
  const day = startOfDay(addDays(new Date(), dayOffset), { in: tz('+09:00') });
  return new Date(setHours(day, hour).getTime());
}
