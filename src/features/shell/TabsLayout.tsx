import { Tabs } from 'expo-router/js-tabs';
import Earth from 'lucide-react-native/icons/earth';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Route from 'lucide-react-native/icons/route';
import Search from 'lucide-react-native/icons/search';
import Settings2 from 'lucide-react-native/icons/settings-2';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../services/ServicesContext';
import { Icon } from '../../ui/Icon';
import { FONTS, useColors } from '../../ui/theme';

const TAB_BAR_HEIGHT = 58;
const TABS = [
  { name: 'index', title: 'Log', icon: NotebookPen },
  { name: 'routes', title: 'Routes', icon: Route },
  { name: 'world', title: 'World', icon: Earth },
  { name: 'search', title: 'Search', icon: Search },
  { name: 'settings', title: 'Settings', icon: Settings2 },
];

export function TabsLayout(): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { haptics } = useServices();

  return (
    <Tabs
      screenListeners={{ tabPress: () => haptics.playSelection() }}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontFamily: FONTS.sansMedium, fontSize: 11, lineHeight: 16 },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingTop: 2,
          backgroundColor: colors.surface,
          borderTopColor: colors.border,
          elevation: 0,
        },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => (
              <Icon icon={icon} size={24} color={focused ? 'accent' : 'textSecondary'} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
