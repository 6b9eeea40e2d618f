import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { colorScheme } from 'nativewind';
import type { AppWindow } from './types';

export const appWindow: AppWindow = {
  cover: () => void preventAutoHideAsync(),
  reveal: hide,
  setAppearance: (choice) => colorScheme.set(choice),
  // A phone's screen reader tells the language from the text.
  setLanguage: () => undefined,
};
