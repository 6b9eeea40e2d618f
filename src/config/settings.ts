export interface BackendSettings {
  url: string;
  anonKey: string;
}

// Expo writes these into the bundle only where they are spelled out in full.
const webUrl = process.env.EXPO_OS === 'web' && process.env.EXPO_PUBLIC_SUPABASE_WEB_URL;
const url = (webUrl || process.env.EXPO_PUBLIC_SUPABASE_URL)?.trim();
const anonKey = process.env.EXPO_PUBLIC_SUPABASE_ANON_KEY?.trim();

/** Null in a build made with no backend, which browses but cannot try on. */
export const BACKEND_SETTINGS: BackendSettings | null = url && anonKey ? { url, anonKey } : null;

/** The Google Cloud project that Play Integrity reports to. */
export const PLAY_PROJECT_NUMBER: string | undefined = process.env.EXPO_PUBLIC_PLAY_PROJECT_NUMBER?.trim();
