import { AppState } from 'react-native';

/** iOS reports `inactive` under system prompts and the share sheet, while the app is visible. */
export function isAppActive(): boolean {
  return AppState.currentState !== 'background';
}

/** Returns the function that unsubscribes. */
export function subscribeToAppActivity(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}
