import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { useInputStyles } from '@/components/ui/inputStyles';
import { Text } from '@/components/ui/Text';
import { TextInput } from '@/components/ui/TextInput';
import { fixedColors } from '@/theme/colors';
import { spacing } from '@/theme/tokens';
import { maxFontScales } from '@/theme/typography';

export const CODE_LENGTH = 6;

/** Finds the code in typed or pasted `text`. A pasted code replaces the digits typed before it. */
function extractCode(text: string): string {
  const digitRuns = text.normalize('NFKC').replace(/[\s-]/g, '').match(/\d+/g) ?? [];
  const completeRun = digitRuns.find((run) => run.length >= CODE_LENGTH);
  return (completeRun ?? digitRuns.join('')).slice(-CODE_LENGTH);
}

interface CodeInputProps {
  code: string;
  error?: string;
  onChange: (code: string) => void;
}

/** Six boxes under one invisible input, so that paste, autofill and screen readers work natively. */
export function CodeInput({ code, error, onChange }: CodeInputProps): ReactElement {
  const { t } = useTranslation('auth');
  const inputStyles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={t('verify.code')} isLabelHidden error={error}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                inputStyles.box,
                styles.box,
                isFocused && index === code.length && inputStyles.focused,
                !!error && inputStyles.invalid,
              ]}
            >
              <Text variant="numericLarge" maxFontSizeMultiplier={maxFontScales.compact}>
                {code[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={t('verify.code')}
          accessibilityHint={error}
          value={code}
          onChangeText={(text) => onChange(extractCode(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: { flex: 1, height: 60, justifyContent: 'center', paddingHorizontal: 0 },
  // iOS sends no touches to a view whose opacity is under 0.01.
  input: { opacity: 0.02, color: fixedColors.transparent },
});
