import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Icon } from '../components/common';
import { useLayout } from '../hooks/useLayout';
import { AccountScreen } from '../screens/AccountScreen';
import { ExamplesScreen } from '../screens/ExamplesScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { MyRoutesScreen } from '../screens/MyRoutesScreen';
import { breakpoints, sizes, spacing } from '../theme';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(
  label: string,
  icon: 'map' | 'sparkles' | 'bookmark' | 'person-circle',
): BottomTabNavigationOptions {
  return {
    title: label,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        color={focused ? 'accentColor' : 'secondaryText'}
      />
    ),
    tabBarLabel: ({ focused }) => (
      <AppText
        variant="caption"
        color={focused ? 'accentColor' : 'secondaryText'}
        maxFontSizeMultiplier={breakpoints.largeFontScale}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label}
      </AppText>
    ),
    tabBarAccessibilityLabel: label,
  };
}

export function TabNavigator() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { fontScale } = useLayout();
  const barHeight = sizes.tabBar + (fontScale > 1 ? spacing.sm : 0);

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: barHeight + insets.bottom, elevation: 0 },
      }}
    >
      <Tab.Screen
        name="Map"
        component={HomeScreen}
        options={createTabOptions(t('tabs.map'), 'map')}
      />
      <Tab.Screen
        name="Examples"
        component={ExamplesScreen}
        options={createTabOptions(t('tabs.examples'), 'sparkles')}
      />
      <Tab.Screen
        name="MyRoutes"
        component={MyRoutesScreen}
        options={createTabOptions(t('tabs.myRoutes'), 'bookmark')}
      />
      <Tab.Screen
        name="Account"
        component={AccountScreen}
        options={createTabOptions(t('tabs.account'), 'person-circle')}
      />
    </Tab.Navigator>
  );
}
