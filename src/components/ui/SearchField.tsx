import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useInputStyles } from '@/components/ui/inputStyles';
import { TextInput, type TextInputProps } from '@/components/ui/TextInput';
import { radii } from '@/theme/tokens';

interface SearchFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name. */
  placeholder: string;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ style, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const inputStyles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[inputStyles.box, styles.pill, isFocused && inputStyles.focused, style]}>
      <Icon icon={Search} size={18} tone="secondary" />
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={CircleX}
          label={t('actions.clear')}
          size="small"
          tone="secondary"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { minHeight: 48, paddingRight: 0, borderRadius: radii.pill },
});
