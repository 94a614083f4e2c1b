import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useState, type ReactElement, type Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type FocusEvent,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';
import { inputTypography, maxFontScales } from '@/theme/typography';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** The themed input without a box, for custom controls such as a composer. Works in a Sheet. */
export function TextInput({
  value,
  onChangeText,
  onFocus,
  style,
  ...inputProps
}: TextInputProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const sheet = useBottomSheetInternal(true);

  // A Sheet's portal delivers `value` one commit late. Rendering the stale value in between would
  // reset the native text and break Hangul composition, so the typed text is also kept here.
  const [localState, setLocalState] = useState({ value, text: value });
  if (localState.value !== value) setLocalState({ value, text: value });

  function handleChangeText(text: string): void {
    if (sheet) setLocalState({ value, text });
    onChangeText?.(text);
  }

  function handleFocus(event: FocusEvent): void {
    // The sheet moves above the keyboard only while it knows which input has focus.
    const { target } = event.nativeEvent;
    sheet?.animatedKeyboardState.set({ ...sheet.animatedKeyboardState.get(), target });
    onFocus?.(event);
  }

  return (
    <NativeTextInput
      value={localState.text}
      onChangeText={handleChangeText}
      onFocus={handleFocus}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accentText}
      selectionColor={colors.logoBack}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={maxFontScales.default}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  input: {
    ...inputTypography,
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: 0,
    color: colors.text,
    // The box around the input shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
