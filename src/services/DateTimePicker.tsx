import NativePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';

import { useLanguage } from '@/i18n/i18n';
import { useTheme } from '@/theme/ThemeProvider';

import type { DateTimePickerProps } from './types';

/** The iOS date and time wheels, shown below their field. */
export function DateTimePicker({ label, value, onChange }: DateTimePickerProps): ReactElement {
  const language = useLanguage();
  const { scheme } = useTheme();
  return (
    <NativePicker
      accessibilityLabel={label}
      mode="datetime"
      display="spinner"
      value={value}
      timeZoneName="Asia/Seoul"
      themeVariant={scheme}
      locale={language}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}
