import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DateTimePickerProps } from './types';

/** Android has no combined picker, so the time dialog follows the date dialog. */
export function DateTimePicker({ value, onChange, onClose }: DateTimePickerProps): null {
  const openDialogs = useEffectEvent(() => {
    const options = { timeZoneName: 'Asia/Seoul', onDismiss: onClose, onError: onClose };
    const openTimeDialog = (day: Date): void =>
      DateTimePickerAndroid.open({
        ...options,
        mode: 'time',
        value: day,
        is24Hour: true,
        onValueChange: (_event, date) => {
          onChange(date);
          onClose();
        },
      });
    DateTimePickerAndroid.open({
      ...options,
      mode: 'date',
      value,
      onValueChange: (_event, day) => openTimeDialog(day),
    });
  });
  useEffect(() => openDialogs(), []);
  return null;
}
