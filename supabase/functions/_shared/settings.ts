import { demand } from './api-error.ts';

export type SettingName =
  | 'SUPABASE_URL'
  | 'SUPABASE_SECRET_KEYS'
  | 'IMAGE_MODEL_URL'
  | 'IMAGE_MODEL_KEY'
  | 'IMAGE_MODEL_NAME'
  | 'IMAGE_MODEL_SIZE'
  | 'IMAGE_MODEL_TIMEOUT_MS'
  | 'ANDROID_PACKAGE'
  | 'GOOGLE_SERVICE_ACCOUNT'
  | 'GOOGLE_API_URL'
  | 'APPLE_TEAM_ID'
  | 'APPLE_BUNDLE_ID'
  | 'APP_ATTEST_ENVIRONMENTS'
  | 'APP_STORE_ENVIRONMENTS';

export interface Settings {
  optional(name: SettingName): string | undefined;
  /** Refuses the call, naming the setting, if it is missing. */
  required(name: SettingName): string;
  /** The same, and also if `parse` throws. */
  parsed<Value>(name: SettingName, parse: (text: string) => Value | Promise<Value>): Promise<Value>;
}

export function settingsFrom(read: (name: string) => string | undefined): Settings {
  const optional = (name: SettingName): string | undefined => read(name)?.trim() || undefined;

  function required(name: SettingName): string {
    const text = optional(name);
    demand(text, 'serverError', `The setting ${name} is missing.`);
    return text;
  }

  return {
    optional,
    required,
    async parsed(name, parse) {
      const value = await Promise.resolve(required(name))
        .then(parse)
        .catch(() => undefined);
      demand(value !== undefined, 'serverError', `The setting ${name} is not valid.`);
      return value;
    },
  };
}
