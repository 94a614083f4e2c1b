import { roundToNearestHours } from 'date-fns/roundToNearestHours';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { getServerTime } from '@/api/serverClock';
import type { FieldBinding } from '@/components/form/fieldBinding';
import type { FieldProps } from '@/components/ui/Field';
import { SelectField } from '@/components/ui/SelectField';
import { useFormat } from '@/components/useFormat';
import { useServices } from '@/services/ServicesContext';
import { spacing } from '@/theme/tokens';

interface DateTimeProps extends Omit<FieldProps, 'error'> {
  disabled?: boolean;
}

function getNextFullHour(): string {
  return roundToNearestHours(getServerTime(), { roundingMethod: 'ceil' }).toISOString();
}

/** A date and time, chosen and shown in Korea time. The value is RFC 3339 text, or empty. */
export function FormDateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FieldBinding<Values, Output, string> & DateTimeProps): ReactElement {
  const { t } = useTranslation('forms');
  const { formatDateTime } = useFormat();
  const { DateTimePicker } = useServices();
  const { field, fieldState } = useController({ control, name });
  const [isExpanded, setIsExpanded] = useState(false);
  const isPickerOpen = isExpanded && field.value !== '';

  function togglePicker(): void {
    Keyboard.dismiss();
    // An inline picker reports changes only, so the field takes the time that it starts at.
    if (field.value === '') field.onChange(getNextFullHour());
    setIsExpanded(!isPickerOpen);
  }

  return (
    <View style={styles.container}>
      <SelectField
        {...fieldProps}
        icon={CalendarClock}
        value={field.value && formatDateTime(field.value)}
        placeholder={t('dateTimePlaceholder')}
        error={fieldState.error?.message}
        onPress={togglePicker}
        onClear={fieldProps.isOptional ? () => field.onChange('') : undefined}
      />
      {isPickerOpen && (
        <DateTimePicker
          label={fieldProps.label}
          value={new Date(field.value)}
          onChange={(date) => field.onChange(date.toISOString())}
          onClose={() => setIsExpanded(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
