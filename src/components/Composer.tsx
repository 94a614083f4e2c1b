import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TextInput, type TextInputProps } from '@/components/ui/TextInput';
import { countCharacters, normalizeText } from '@/lib/text';
import { getDraftKey } from '@/query/draftStorage';
import { useIsOnline } from '@/query/online';
import { parseStoredJson } from '@/query/userStorage';
import { useStoredValue, useUserStorage } from '@/query/useStoredValue';
import { createStyles } from '@/theme/createStyles';
import { sizes, spacing } from '@/theme/tokens';

const MAX_INPUT_HEIGHT = 120;
const COMPOSITION_COMMIT_TIMEOUT_MS = 300;
const TRAILING_HANGUL_PATTERN = /[ㄱ-ㅣ가-힣]$/;

interface ComposerProps extends Pick<TextInputProps, 'autoFocus' | 'onChangeText' | 'ref'> {
  /** Unsent text is stored under this name, so it survives leaving the screen and a restart. */
  draftName: string;
  /** Also the input's accessible name. */
  placeholder: string;
  sendLabel: string;
  maxCharacters: number;
  /** The input empties at once. When a returned promise rejects, the text is restored. */
  onSend: (text: string) => void | Promise<unknown>;
  /** A control before the input. */
  leading?: ReactNode;
}

interface SentText {
  text: string;
  sentAt: number;
}

/** A Korean keyboard may commit its composing syllable after the input was emptied. */
function isCompositionCommit(changedText: string, { text, sentAt }: SentText): boolean {
  return (
    Date.now() - sentAt < COMPOSITION_COMMIT_TIMEOUT_MS &&
    TRAILING_HANGUL_PATTERN.test(changedText) &&
    text.endsWith(changedText)
  );
}

/** A growing text input with a send button, for the footer of a ComposerScreen. */
export function Composer({
  draftName,
  placeholder,
  sendLabel,
  maxCharacters,
  onSend,
  onChangeText,
  leading,
  ...inputProps
}: ComposerProps): ReactElement {
  const { t } = useTranslation('forms');
  const styles = useStyles();
  const isOnline = useIsOnline();
  const storage = useUserStorage();
  const draftKey = getDraftKey(draftName);
  const [text, setText] = useStoredValue(draftKey, '');
  const lastSent = useRef<SentText>(null);
  const characterCount = countCharacters(text);
  const excessCount = characterCount - maxCharacters;

  function handleChangeText(changedText: string): void {
    if (lastSent.current && isCompositionCommit(changedText, lastSent.current)) return;
    lastSent.current = null;
    setText(changedText);
    onChangeText?.(changedText);
  }

  function restoreText(): void {
    const laterText = parseStoredJson<string>(storage.getItem(draftKey));
    setText(laterText ? `${text}\n${laterText}` : text);
  }

  function sendText(): void {
    lastSent.current = { text, sentAt: Date.now() };
    setText('');
    Promise.resolve(onSend(normalizeText(text))).catch(restoreText);
  }

  return (
    <>
      {excessCount > 0 && (
        <Text role="alert" variant="caption" tone="danger" align="center">
          {t('excessCharacters', { count: excessCount, max: maxCharacters })}
        </Text>
      )}
      <View style={styles.row}>
        {leading}
        <View style={styles.box}>
          <TextInput
            multiline
            aria-label={placeholder}
            placeholder={placeholder}
            value={text}
            onChangeText={handleChangeText}
            style={styles.input}
            {...inputProps}
          />
        </View>
        <IconButton
          icon={ArrowUp}
          label={sendLabel}
          variant="primary"
          disabled={!isOnline || characterCount === 0 || excessCount > 0}
          onPress={sendText}
        />
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  box: {
    flex: 1,
    flexDirection: 'row',
    minHeight: sizes.touchTarget,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.surfaceMuted,
  },
  input: {
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
  },
}));
