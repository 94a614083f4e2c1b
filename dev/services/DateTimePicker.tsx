import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import type { ReactElement } from 'react';

import type { DateTimePickerProps } from '@/services/types';

const KOREA_OFFSET = '+09:00';

function formatInputValue(date: Date): string {
  return format(date, "yyyy-MM-dd'T'HH:mm", { in: tz(KOREA_OFFSET) });
}

export function DateTimePicker({ label, value, onChange }: DateTimePickerProps): ReactElement {
  return (
    <input
      type="datetime-local"
      aria-label={label}
      defaultValue={formatInputValue(value)}
      onChange={(event) => {
        const date = new Date(`${event.target.value}${KOREA_OFFSET}`);
        if (isValid(date)) onChange(date);
      }}
      style={{ font: '16px system-ui', padding: 12 }}
    />
  );
}
