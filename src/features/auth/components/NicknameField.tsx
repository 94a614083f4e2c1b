import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { toApiError } from '@/api/errors';
import { limits } from '@/api/generated/limits.gen';
import type { FieldBinding } from '@/components/form/fieldBinding';
import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import { TextField } from '@/components/ui/TextField';
import { useNicknameAvailabilityQuery } from '@/features/auth/queries';
import { normalizeText } from '@/lib/text';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

const CHECK_DELAY_MS = 400;
const nicknameLimits = limits.Registration.nickname;

interface NicknameStatus {
  isChecking: boolean;
  isAvailable: boolean;
  /** Why the nickname cannot be used. A failed check has none: the submission decides. */
  refusal?: string;
}

function useNicknameStatus(nickname: string): NicknameStatus {
  const { t } = useTranslation('auth');
  const checkedNickname = useDebouncedValue(nickname, CHECK_DELAY_MS);
  const { data, error, isLoading } = useNicknameAvailabilityQuery(checkedNickname);
  const status = { isChecking: isLoading, isAvailable: false };
  if (checkedNickname !== nickname) return status;
  if (error) return { ...status, refusal: toApiError(error).fieldErrors.nickname };
  if (!data) return status;
  if (data.availability === 'available') return { ...status, isAvailable: true };
  return { ...status, refusal: t(`nickname.${data.availability}`) };
}

interface NicknameFieldProps {
  /** The user's saved nickname, which is not checked. */
  currentNickname?: string | null;
}

/** A nickname input that checks availability while the user types. */
export function NicknameField<Values extends FieldValues, Output>({
  control,
  name,
  currentNickname,
}: FieldBinding<Values, Output, string> & NicknameFieldProps): ReactElement {
  const { t } = useTranslation('auth');
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const nickname = normalizeText(value);
  const changedNickname = nickname === currentNickname ? '' : nickname;
  const { isChecking, isAvailable, refusal } = useNicknameStatus(changedNickname);
  const error = fieldState.error?.message ?? refusal;
  const availableIcon = isAvailable && !error && <Icon icon={CircleCheck} tone="success" />;

  return (
    <TextField
      ref={ref}
      label={t('nickname.label')}
      placeholder={t('nickname.placeholder')}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error}
      hint={isAvailable ? t('nickname.available') : t('nickname.hint', nicknameLimits)}
      maxCharacters={nicknameLimits.maxLength}
      trailing={isChecking ? <Spinner /> : availableIcon}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="done"
    />
  );
}
