import type { Language } from '@/types/language';

/** Each in its own language, so that it can be found by someone who reads no other. */
export const LANGUAGE_OPTIONS: { value: Language; label: string }[] = [
  { value: 'en', label: 'English' },
  { value: 'ja', label: '日本語' },
];
