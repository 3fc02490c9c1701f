import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../../components/Icon';
import { WhileSignedIn } from '../../providers/AccountProvider';
import { colors, typography } from '../../theme';

// Japanese labels clip at the default height.
const BAR_HEIGHT = 60;

const TABS = [
  { route: 'index', label: 'tabs.calendar', icon: 'calendar' },
  { route: 'clients', label: 'tabs.clients', icon: 'people' },
  { route: 'settings', label: 'tabs.settings', icon: 'settings' },
] as const;

export function MainTabs(): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();

  return (
    <WhileSignedIn>
      <Tabs
        screenOptions={{
          headerShown: false,
          tabBarActiveTintColor: colors.wine,
          tabBarInactiveTintColor: colors.softInk,
          tabBarLabelPosition: 'below-icon',
          tabBarLabelStyle: typography.caption,
          tabBarAllowFontScaling: false,
          tabBarStyle: {
            height: BAR_HEIGHT + bottom,
            borderColor: colors.rule,
            backgroundColor: colors.card,
          },
        }}
      >
        {TABS.map(({ route, label, icon }) => (
          <Tabs.Screen
            key={route}
            name={route}
            options={{
              title: t(label),
              tabBarAccessibilityLabel: t(label),
              tabBarIcon: ({ focused }) => (
                <Icon
                  name={focused ? icon : `${icon}-outline`}
                  size={24}
                  color={focused ? colors.wine : colors.softInk}
                />
              ),
            }}
          />
        ))}
      </Tabs>
    </WhileSignedIn>
  );
}
