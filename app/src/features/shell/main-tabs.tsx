import { Tabs } from 'expo-router/js-tabs';
import House from 'lucide-react-native/icons/house';
import Search from 'lucide-react-native/icons/search';
import Tv from 'lucide-react-native/icons/tv';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/ui/icon';
import { colors } from '@/ui/tokens';

const BAR_HEIGHT = 58;

const TABS = [
  { route: 'index', label: 'tabs.home', icon: House },
  { route: 'live', label: 'tabs.live', icon: Tv },
  { route: 'search', label: 'tabs.search', icon: Search },
  { route: 'my', label: 'tabs.my', icon: User },
] as const;

export function MainTabs(): ReactNode {
  const { t } = useTranslation();
  const height = BAR_HEIGHT + useSafeAreaInsets().bottom;
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.text,
        tabBarInactiveTintColor: colors.muted,
        tabBarStyle: { height },
      }}
    >
      {TABS.map(({ route, label, icon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title: t(label),
            tabBarIcon: ({ focused }) => <Icon icon={icon} color={focused ? 'text' : 'muted'} />,
          }}
        />
      ))}
    </Tabs>
  );
}
