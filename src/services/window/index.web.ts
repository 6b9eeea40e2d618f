import { colorScheme } from 'nativewind';
import type { AppWindow } from './types';

export const appWindow: AppWindow = {
  // The page's own head covers it, before this code has arrived.
  cover: () => undefined,
  reveal: () => {
    document.documentElement.removeAttribute('data-waiting');
    document.body.removeAttribute('aria-busy');
  },
  // Class-based dark mode does not follow the system in a browser, so it is told the outcome.
  setAppearance: (_choice, scheme) => colorScheme.set(scheme),
  setLanguage: (language) => document.documentElement.setAttribute('lang', language),
};
