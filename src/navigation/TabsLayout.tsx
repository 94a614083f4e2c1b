import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import House from 'lucide-react-native/icons/house';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Shirt from 'lucide-react-native/icons/shirt';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Ticket from 'lucide-react-native/icons/ticket';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabBar } from '@/components/ui/TabBar';
import { isStaff } from '@/features/auth/roles';
import { useCurrentUser } from '@/features/auth/SessionProvider';
import { guardStudioRoute } from '@/navigation/StudioGuard';

/** The tabs in display order. */
const TABS = [
  { routeName: 'index', labelKey: 'tabs.home', icon: House },
  { routeName: 'style', labelKey: 'tabs.style', icon: Shirt },
  { routeName: 'events', labelKey: 'tabs.events', icon: Ticket },
  { routeName: 'market', labelKey: 'tabs.market', icon: ShoppingBag },
  { routeName: 'studio', labelKey: 'tabs.studio', icon: LayoutDashboard },
  { routeName: 'me', labelKey: 'tabs.me', icon: UserRound },
] as const;

function NavigationTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const hasStudioAccess = isStaff(useCurrentUser());
  const routeKeys = new Map(state.routes.map((route) => [route.name, route.key]));
  const tabs = TABS.filter(({ routeName }) => routeKeys.has(routeName))
    .filter(({ routeName }) => routeName !== 'studio' || hasStudioAccess)
    .map(({ routeName, labelKey, icon }) => ({ key: routeName, label: t(labelKey), icon }));

  function selectTab(routeName: string): void {
    // The list of the active tab scrolls to its top on this event.
    navigation.emit({
      type: 'tabPress',
      target: routeKeys.get(routeName),
      canPreventDefault: true,
    });
    navigation.navigate(routeName);
  }

  return <TabBar tabs={tabs} activeKey={state.routes[state.index]?.name} onSelect={selectTab} />;
}

export function TabsLayout(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={guardStudioRoute}
      tabBar={(props) => <NavigationTabBar {...props} />}
    />
  );
}
