import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Replaces the navigator's response to Android's back button while the caller is mounted. */
export function useAndroidBackButton(onPress: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [onPress]);
}
