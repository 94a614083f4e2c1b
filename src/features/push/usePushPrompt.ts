import { createOverlayChannel } from '@/components/ui/overlayChannel';
import { useUserStorage } from '@/query/useStoredValue';
import { useServices } from '@/services/ServicesContext';

type PromptReason = 'follow' | 'entry' | 'reminder' | 'listingAlert';

const PROMPTED_STORAGE_KEY = 'hasSeenPushPrompt';

export const pushPromptChannel = createOverlayChannel<{ reason: PromptReason }>();

/**
 * Returns a function that shows the permission sheet when alerts are off. A follow or an entry
 * asks only once. The other reasons always ask, because the user has just requested an alert.
 */
export function usePushPrompt(): (reason: PromptReason) => void {
  const { push } = useServices();
  const storage = useUserStorage();

  async function promptForPush(reason: PromptReason): Promise<void> {
    const permission = await push.getPermission();
    if (permission === 'granted') return;
    const hasDeclined = permission === 'denied' || Boolean(storage.getItem(PROMPTED_STORAGE_KEY));
    if (hasDeclined && (reason === 'follow' || reason === 'entry')) return;
    storage.setItem(PROMPTED_STORAGE_KEY, 'true');
    pushPromptChannel.setRequest({ reason });
  }

  return (reason) => void promptForPush(reason);
}
