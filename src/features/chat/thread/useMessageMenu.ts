import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';

import type { Message } from '@/api/generated/types.gen';
import type { MenuAction } from '@/components/ui/ActionMenu';
import { showToast } from '@/components/ui/Toast';

/** The actions of a long press on `message`. */
export function useMessageMenu({ text }: Message): MenuAction[] {
  const { t } = useTranslation('chat');

  async function copyText(copiedText: string): Promise<void> {
    await setStringAsync(copiedText);
    showToast({ message: t('menu.copied') });
  }

  return text ? [{ label: t('menu.copy'), icon: Copy, onPress: () => copyText(text) }] : [];
}
