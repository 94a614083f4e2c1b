export const COUNTDOWN_UNITS = ['days', 'hours', 'minutes', 'seconds'] as const;

export type CountdownUnit = (typeof COUNTDOWN_UNITS)[number];

/** Rounds up to whole seconds, so that every unit is zero exactly from `deadline`. */
export function getRemainingTime(deadline: string, now: number): Record<CountdownUnit, number> {
  const totalSeconds = Math.max(0, Math.ceil((Date.parse(deadline) - now) / 1000));
  return {
    days: Math.floor(totalSeconds / 86_400),
    hours: Math.floor(totalSeconds / 3600) % 24,
    minutes: Math.floor(totalSeconds / 60) % 60,
    seconds: totalSeconds % 60,
  };
}

export function padDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** `05:42:18` during the last 24 hours before `deadline`, and null earlier. */
export function formatFinalCountdown(deadline: string, now: number): string | null {
  const { days, hours, minutes, seconds } = getRemainingTime(deadline, now);
  return days > 0 ? null : [hours, minutes, seconds].map(padDigits).join(':');
}
