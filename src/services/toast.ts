import type Ionicons from '@expo/vector-icons/Ionicons';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export const TOAST_TYPE = 'notice';

export interface ToastContent {
  icon: keyof typeof Ionicons.glyphMap;
}

/** Shows and announces a short confirmation. An error that needs action belongs inline. */
export function showToast(message: string, icon: ToastContent['icon'] = 'checkmark-circle'): void {
  Toast.show({ type: TOAST_TYPE, text1: message, props: { icon } satisfies ToastContent });
  AccessibilityInfo.announceForAccessibility(message);
}
