import { AppState } from 'react-native';

/**
 * While the app is not active, expo-gl on iOS runs no GL command. A call that returns a value, as in creating a context
 * or compiling a shader, would block JavaScript, and with it auto-save, until the user comes back.
 */
export function isAppActive(): boolean {
  return AppState.currentState !== 'inactive' && AppState.currentState !== 'background';
}

/** Returns a function that unsubscribes. */
export function subscribeToAppActivity(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}
