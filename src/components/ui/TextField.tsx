import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field, type FieldProps } from '@/components/ui/Field';
import { Icon, type IconComponent } from '@/components/ui/Icon';
import { useInputStyles } from '@/components/ui/inputStyles';
import { Text } from '@/components/ui/Text';
import { TextInput, type TextInputProps } from '@/components/ui/TextInput';
import { countCharacters } from '@/lib/text';
import { spacing } from '@/theme/tokens';
import { typography } from '@/theme/typography';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  icon?: IconComponent;
  /** Fixed text before the value, such as `₩`. */
  prefix?: string;
  /** Content after the value, such as a unit or a Spinner. */
  trailing?: ReactNode;
  /** Shows a counter of grapheme clusters. Longer text is kept, and the counter turns red. */
  maxCharacters?: number;
}

export function TextField({
  label,
  isLabelHidden,
  isOptional,
  error,
  hint,
  style,
  icon,
  prefix,
  trailing,
  maxCharacters,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const inputStyles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  const counter =
    maxCharacters === undefined
      ? undefined
      : { count: countCharacters(inputProps.value ?? ''), max: maxCharacters };

  return (
    <Field {...{ label, isLabelHidden, isOptional, error, hint, counter, style }}>
      <View
        style={[
          inputStyles.box,
          isFocused && inputStyles.focused,
          !!error && inputStyles.invalid,
          inputProps.editable === false && styles.readOnly,
        ]}
      >
        {icon && <Icon icon={icon} tone="secondary" />}
        {!!prefix && <Text variant="bodyStrong">{prefix}</Text>}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={inputProps.multiline && styles.multiline}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 112,
    maxHeight: 244,
    paddingVertical: spacing.md,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
  readOnly: { opacity: 0.6 },
});
