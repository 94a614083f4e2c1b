import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import type { Option } from '@/components/ui/types';

interface ChoiceChipsProps<Value> {
  /** The accessible name of the group. Wrap the chips in a Field for a visible label. */
  label?: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  isScrollable?: boolean;
  disabled?: boolean;
}

/** Chips of which at most one is selected. */
export function ChoiceChips<Value>({
  label,
  options,
  value,
  onChange,
  isScrollable,
  disabled,
}: ChoiceChipsProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      <ChipRow isScrollable={isScrollable}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            disabled={disabled}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
