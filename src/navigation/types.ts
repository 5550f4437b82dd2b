import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { RouteView } from '../services/routes/routeView';
import type { SignInReason } from '../stores/signInPromptStore';

export type TabParamList = {
  Map: undefined;
  Examples: undefined;
  MyRoutes: undefined;
  Account: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** `section` is scrolled into view. */
  ShapePicker: { section: 'shape' | 'distance' } | undefined;
  Draw: undefined;
  Results: undefined;
  RouteDetail: { route: RouteView };
  /** Opened by `requestSignIn`, never directly. */
  SignIn: { reason: SignInReason };
  /** My routes, pushed above a route so that Back returns to it. */
  ManageRoutes: { pendingRouteName: string };
};

export type RootStackScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
