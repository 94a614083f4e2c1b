import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

interface NewButtonProps {
  /** The accessible name, such as "New collab". */
  label?: string;
  onPress: () => void;
}

/** The header button that creates a record. */
export function NewButton({ label, onPress }: NewButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      label={t('actions.new')}
      aria-label={label}
      icon={Plus}
      size="small"
      onPress={onPress}
    />
  );
}
