import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { RouteView } from '../services/routes/routeView';

export type TabParamList = {
  Map: undefined;
  Examples: undefined;
  MyRoutes: undefined;
  Account: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ShapePicker: undefined;
  Draw: undefined;
  Results: undefined;
  RouteDetail: { route: RouteView };
  SignIn: undefined;
  /** My routes, pushed above a route so that Back returns to it. */
  ManageRoutes: undefined;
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
