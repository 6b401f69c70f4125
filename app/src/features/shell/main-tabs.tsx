import { Tabs } from 'expo-router/js-tabs';
import House from 'lucide-react-native/icons/house';
import Search from 'lucide-react-native/icons/search';
import Tv from 'lucide-react-native/icons/tv';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/ui/icon';
import { Logo } from '@/ui/logo';
import { colors, space, TOUCH, typeScale } from '@/ui/tokens';
import { useWide } from '@/ui/window-shape';

const BAR_HEIGHT = 58;

const TABS = [
  { route: 'index', label: 'tabs.home', icon: House },
  { route: 'live', label: 'tabs.live', icon: Tv },
  { route: 'search', label: 'tabs.search', icon: Search },
  { route: 'my', label: 'tabs.my', icon: User },
] as const;

/** In a wide window the tabs stand at the top, after the logo. */
const TOP_BAR = {
  tabBarPosition: 'top',
  tabBarLabelStyle: typeScale.strong,
  tabBarItemStyle: { maxWidth: 120 },
  tabBarBackground: (): ReactNode => (
    <View style={styles.logo}>
      <Logo />
    </View>
  ),
} as const;

export function MainTabs(): ReactNode {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  // On a phone on its side, each label stands beside its icon.
  const { width, height } = useWindowDimensions();
  const barHeight = width > height ? TOUCH + 2 : BAR_HEIGHT;
  const bar = useWide()
    ? { ...TOP_BAR, tabBarStyle: [styles.topBar, { height: BAR_HEIGHT + top }] }
    : { tabBarLabelStyle: typeScale.tag, tabBarStyle: { height: barHeight + bottom } };
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarAllowFontScaling: false,
        tabBarActiveTintColor: colors.text,
        tabBarInactiveTintColor: colors.muted,
        ...bar,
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

const styles = StyleSheet.create({
  topBar: { paddingHorizontal: 176 },
  logo: {
    flex: 1,
    justifyContent: 'flex-end',
    paddingBottom: (BAR_HEIGHT - typeScale.title.lineHeight) / 2,
    paddingLeft: 2 * space.xl,
    backgroundColor: colors.ground,
  },
});
