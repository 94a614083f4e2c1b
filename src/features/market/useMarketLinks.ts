import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Handshake from 'lucide-react-native/icons/handshake';
import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';

import type { MenuAction } from '@/components/ui/ActionMenu';

/** The links to the user's own listings, trades, saves and alerts. */
export function useMarketLinks(): MenuAction[] {
  const { t } = useTranslation(['market', 'trades']);
  return [
    { label: t('selling.title'), icon: Tag, onPress: () => router.push('/listings/mine') },
    { label: t('trades:title'), icon: Handshake, onPress: () => router.push('/trades') },
    { label: t('saved.title'), icon: Bookmark, onPress: () => router.push('/listings/saved') },
    { label: t('alerts.title'), icon: BellRing, onPress: () => router.push('/listings/alerts') },
  ];
}
