import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribe(onChange: () => void): () => void {
  const listeners = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => listeners.forEach((listener) => listener.remove());
}

/** Always false in a browser, which keeps a focused field in view by itself. */
export function useKeyboardOpen(): boolean {
  return useSyncExternalStore(
    subscribe,
    () => Keyboard.isVisible(),
    () => false,
  );
}
