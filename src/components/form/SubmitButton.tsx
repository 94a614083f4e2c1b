import type { ComponentProps, ReactElement } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/query/online';
import { spacing } from '@/theme/tokens';

type SubmitButtonProps<Values extends FieldValues, Output> = Omit<
  ComponentProps<typeof Button>,
  'onPress' | 'isBusy'
> & {
  /** The result of `useAppForm`. */
  form: { control: Control<Values, unknown, Output>; submit: () => Promise<void> };
};

/** Submits `form`. It is disabled offline, and points to errors that may be scrolled out of view. */
export function SubmitButton<Values extends FieldValues, Output>({
  form,
  disabled,
  style,
  ...buttonProps
}: SubmitButtonProps<Values, Output>): ReactElement {
  const { t } = useTranslation('forms');
  const isOnline = useIsOnline();
  const { isSubmitting, errors } = useFormState({ control: form.control });
  return (
    <View style={[styles.container, style]}>
      {Object.keys(errors).length > 0 && (
        <Text variant="caption" tone="danger" align="center">
          {t('checkFields')}
        </Text>
      )}
      <Button
        {...buttonProps}
        isBusy={isSubmitting}
        disabled={disabled || !isOnline}
        onPress={form.submit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
