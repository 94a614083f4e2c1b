import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Field, type FieldProps } from '@/components/ui/Field';
import { Icon, type IconComponent } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useInputStyles } from '@/components/ui/inputStyles';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/theme/tokens';

interface SelectFieldProps extends FieldProps {
  /** The text of the current selection. */
  value: string | null | undefined;
  placeholder?: string;
  icon?: IconComponent;
  /** Shown before the value, such as an Avatar of size 28. */
  leading?: ReactNode;
  /** Opens the Sheet or picker that holds the choices. */
  onPress: () => void;
  /** Adds a Clear button while there is a value. */
  onClear?: () => void;
  disabled?: boolean;
}

export function SelectField({
  value,
  placeholder,
  icon,
  leading,
  onPress,
  onClear,
  disabled,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const { t } = useTranslation();
  const inputStyles = useInputStyles();
  const { label, error } = fieldProps;
  const canClear = onClear !== undefined && !!value && !disabled;

  return (
    <Field {...fieldProps}>
      <View style={styles.container}>
        <Pressable
          aria-label={value ? `${label}, ${value}` : label}
          feedback="fade"
          disabled={disabled}
          isDimmed={disabled}
          onPress={() => onPress()}
          style={[inputStyles.box, !!error && inputStyles.invalid, canClear && styles.clearable]}
        >
          {leading}
          {icon && <Icon icon={icon} tone="secondary" />}
          <Text tone={value ? 'default' : 'secondary'} numberOfLines={2} style={styles.value}>
            {value || (placeholder ?? t('actions.select'))}
          </Text>
          {!canClear && <Icon icon={ChevronDown} size={18} tone="secondary" />}
        </Pressable>
        {canClear && (
          <IconButton
            icon={X}
            label={t('clearField', { label })}
            size="small"
            tone="secondary"
            onPress={onClear}
            style={styles.clearButton}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  value: { flex: 1 },
  clearable: { paddingRight: sizes.touchTarget },
  clearButton: { position: 'absolute', right: spacing.xxs },
});
