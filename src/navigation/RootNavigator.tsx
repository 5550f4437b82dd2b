import { NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useMemo } from 'react';

import { useSignInPrompt } from '../hooks/useSignInPrompt';
import { DrawScreen } from '../screens/DrawScreen';
import { MyRoutesScreen } from '../screens/MyRoutesScreen';
import { ResultsScreen } from '../screens/ResultsScreen';
import { RouteDetailScreen } from '../screens/RouteDetailScreen';
import { ShapePickerScreen } from '../screens/ShapePickerScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { durationsMs, useTheme } from '../theme';
import { navigationRef } from './navigationRef';
import { createNavigationTheme } from './navigationTheme';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

// A card that slides up, instead of `presentation: 'modal'`. On iOS a presented controller would
// cover the offline banner and toasts, and a dialog cannot open while it is being dismissed.
const MODAL_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: durationsMs.panel,
  gestureDirection: 'vertical',
};

// From iOS 26 a swipe anywhere goes back, which would compete with a screen's own drag gestures.
const DRAG_OPTIONS: NativeStackNavigationOptions = { fullScreenGestureEnabled: false };

export function RootNavigator() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  useSignInPrompt();

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="ShapePicker" component={ShapePickerScreen} options={DRAG_OPTIONS} />
        <Stack.Screen name="Draw" component={DrawScreen} options={DRAG_OPTIONS} />
        <Stack.Screen name="Results" component={ResultsScreen} />
        <Stack.Screen name="RouteDetail" component={RouteDetailScreen} options={DRAG_OPTIONS} />
        <Stack.Screen name="ManageRoutes" component={MyRoutesScreen} options={DRAG_OPTIONS} />
        <Stack.Screen name="SignIn" component={SignInScreen} options={MODAL_OPTIONS} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
