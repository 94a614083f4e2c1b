import type { ReactElement } from 'react';
import { useController, type FieldPathByValue } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { TextInput } from '@/components/ui/TextInput';
import type { ArticleControl, ArticleValues } from '@/features/studio/articles/editor/articleForm';
import { sizes, spacing } from '@/theme/tokens';
import { typography, type TextVariant } from '@/theme/typography';

interface ArticleTextInputProps {
  control: ArticleControl;
  name: FieldPathByValue<ArticleValues, string>;
  label: string;
  placeholder: string;
  variant: TextVariant;
  /** Makes Return insert a line break. By default it closes the keyboard. */
  allowsLineBreaks?: boolean;
}

/** An input without a box, which grows with its text and sets it as the article does. */
export function ArticleTextInput({
  control,
  name,
  label,
  placeholder,
  variant,
  allowsLineBreaks = false,
}: ArticleTextInputProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <Field label={label} isLabelHidden error={fieldState.error?.message}>
      <View style={styles.row}>
        <TextInput
          ref={ref}
          aria-label={label}
          placeholder={placeholder}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          multiline
          scrollEnabled={false}
          submitBehavior={allowsLineBreaks ? 'newline' : 'blurAndSubmit'}
          style={[typography[variant], styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  input: { minHeight: sizes.touchTarget, paddingVertical: spacing.sm, textAlignVertical: 'top' },
});
