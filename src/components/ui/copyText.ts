import { setStringAsync } from 'expo-clipboard';

import { showToast } from '@/components/ui/Toast';
import { i18n } from '@/i18n/i18n';

/** Writes `text` to the clipboard and confirms that in a toast. */
export async function copyText(text: string): Promise<void> {
  await setStringAsync(text);
  showToast({ message: i18n.t('copied'), tone: 'success' });
}
