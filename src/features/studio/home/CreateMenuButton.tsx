import { router } from 'expo-router';
import PenLine from 'lucide-react-native/icons/pen-line';
import Shapes from 'lucide-react-native/icons/shapes';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Store from 'lucide-react-native/icons/store';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showActionMenu } from '@/components/ui/ActionMenu';
import { useCurrentUser } from '@/features/auth/SessionProvider';
import { NewButton } from '@/features/studio/shared/NewButton';

/** `name` is a key of the `home.create` strings. */
const CREATE_ACTIONS = [
  { role: 'brand_manager', name: 'collab', icon: Sparkles, path: '/studio/collabs/new' },
  { role: 'brand_manager', name: 'event', icon: Ticket, path: '/studio/events/new' },
  { role: 'editor', name: 'article', icon: PenLine, path: '/studio/articles/new' },
  { role: 'admin', name: 'brand', icon: Store, path: '/studio/brands/new' },
  { role: 'admin', name: 'category', icon: Shapes, path: '/studio/categories/new' },
] as const;

/** Offers what the user's roles can create. */
export function CreateMenuButton(): ReactElement | null {
  const { t } = useTranslation('studio', { keyPrefix: 'home.create' });
  const { roles } = useCurrentUser();
  const actions = CREATE_ACTIONS.filter(({ role }) => roles.includes(role)).map(
    ({ name, icon, path }) => ({
      label: t(`${name}.title`),
      subtitle: t(`${name}.subtitle`),
      icon,
      onPress: () => router.push(path),
    }),
  );
  if (actions.length === 0) return null;
  return <NewButton onPress={() => showActionMenu({ title: t('title'), actions })} />;
}
