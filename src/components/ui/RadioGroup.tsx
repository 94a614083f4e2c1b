import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import type { Option } from '@/components/ui/types';
import { createStyles } from '@/theme/createStyles';
import { radii } from '@/theme/tokens';

interface RadioGroupProps<Value> {
  /** The accessible name of the group. */
  label?: string;
  options: readonly (Option<Value> & Pick<ListRowProps, 'subtitle' | 'icon'>)[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

/** Radio rows, for use in a Sheet or a ListGroup. */
export function RadioGroup<Value>({
  label,
  options,
  value,
  onChange,
  disabled,
}: RadioGroupProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option, index) => (
        <Fragment key={String(option.value)}>
          {index > 0 && <Divider />}
          <ListRow
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.subtitle}
            icon={option.icon}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            trailing={
              <View style={[styles.radio, option.value === value && styles.checkedRadio]} />
            }
          />
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  radio: {
    width: 22,
    height: 22,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
  },
  checkedRadio: { borderWidth: 7, borderColor: colors.accentText },
}));
