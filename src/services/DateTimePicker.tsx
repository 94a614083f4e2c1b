import NativePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DateTimePickerProps } from './types';

/** The iOS date and time wheels, shown below their field. */
export function DateTimePicker({
  label,
  value,
  minimumDate,
  onChange,
}: DateTimePickerProps): ReactElement {
  const { i18n } = useTranslation();
  return (
    <NativePicker
      accessibilityLabel={label}
      mode="datetime"
      display="spinner"
      value={value}
      minimumDate={minimumDate}
      timeZoneName="Asia/Seoul"
      locale={i18n.language}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}
