import type { ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FormTextField, type FormTextFieldProps } from '@/components/form/FormTextField';
import { Badge } from '@/components/ui/Badge';
import { parseList } from '@/features/studio/shared/schemas';
import { spacing } from '@/theme/tokens';

/** Comma-separated items, with a chip for each parsed item. Validate it with `createListSchema`. */
export function FormListField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
): ReactElement {
  const items = parseList(useWatch({ control: props.control, name: props.name }));
  return (
    <View style={styles.container}>
      <FormTextField autoCorrect={false} {...props} />
      {items.length > 0 && (
        <View style={styles.items}>
          {items.map((item) => (
            <Badge key={item} label={item} tone="accent" />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  items: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, overflow: 'hidden' },
});
