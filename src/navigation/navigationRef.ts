import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootStackParamList } from './types';

/** For navigation that no screen starts, such as opening Sign-in after a refused refresh. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
