import { existsSync, readFileSync } from 'node:fs';
import { parse } from 'dotenv';
import { DEFAULT_PORT } from '../stack/cli';
import type { StackOptions } from '../stack';
import { isThisComputer } from './addresses';

type Environment = Record<string, string | undefined>;

const URL_SETTING = 'EXPO_PUBLIC_SUPABASE_URL';
const KEY_SETTING = 'EXPO_PUBLIC_SUPABASE_ANON_KEY';
const DEFAULT_APP_PORT = 8081;
const HIGHEST_PORT = 65535;

export type BackendChoice =
  /** With a key, the settings named this stack. Without, the CLI is asked for one. */
  { kind: 'local'; port: number; anonKey?: string } | { kind: 'hosted'; url: string; anonKey: string };

export interface Settings {
  appPort: number;
  backend: BackendChoice;
  /** This computer as a phone sees it, where the guess would be wrong. */
  lanHost?: string;
  stack: Pick<StackOptions, 'settings' | 'standInHost'>;
}

function readEnvFile(path: string): object {
  try {
    return parse(new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(path)));
  } catch (cause) {
    throw new Error(`${path} could not be read. Save it as plain text in UTF-8.`, { cause });
  }
}

/** The real environment wins over .env.local, and that over .env, as in Expo's own commands. */
export function loadEnvFiles(env: Environment = process.env, paths = ['.env.local', '.env']): Environment {
  for (const path of paths.filter(existsSync)) {
    for (const [name, value] of Object.entries(readEnvFile(path))) env[name] ||= value;
  }
  return env;
}

export function modelSettings(env: Environment): Environment {
  return Object.fromEntries(Object.entries(env).filter(([name]) => name.startsWith('IMAGE_MODEL_')));
}

function portSetting(env: Environment, name: string, usual: number): number {
  const port = Number(env[name]?.trim() || usual);
  if (Number.isInteger(port) && port > 0 && port <= HIGHEST_PORT) return port;
  throw new Error(
    `${name} is "${env[name]}". Set it to a number from 1 to ${HIGHEST_PORT}, or leave it out.`,
  );
}

function isSecretKey(key: string): boolean {
  const claims = Buffer.from(key.split('.')[1] ?? '', 'base64url').toString();
  return key.startsWith('sb_secret_') || claims.includes('service_role');
}

function chooseBackend(env: Environment): BackendChoice {
  const url = env[URL_SETTING]?.trim();
  const anonKey = env[KEY_SETTING]?.trim();
  if (!url && !anonKey) return { kind: 'local', port: portSetting(env, 'FORELOCK_STACK_PORT', DEFAULT_PORT) };
  if (!url || !anonKey) {
    throw new Error(
      `${url ? KEY_SETTING : URL_SETTING} is missing. Set both the URL and the key, or neither for a local stack.`,
    );
  }
  if (!/^https?:\/\//i.test(url) || !URL.canParse(url)) {
    throw new Error(
      `${URL_SETTING} is "${url}". It must be an address that starts with http:// or https://.`,
    );
  }
  if (isSecretKey(anonKey)) {
    throw new Error(
      `${KEY_SETTING} holds a secret key, which must never be in an app. Use the publishable key.`,
    );
  }

  const { hostname, port } = new URL(url);
  if (!isThisComputer(hostname)) return { kind: 'hosted', url, anonKey };
  if (!port)
    throw new Error(`${URL_SETTING} needs the local stack's port, as \`supabase status\` prints it.`);
  return { kind: 'local', port: Number(port), anonKey };
}

/** Throws an error that names the setting at fault and its remedy. */
export function readSettings(env: Environment = loadEnvFiles()): Settings {
  return {
    appPort: portSetting(env, 'PORT', DEFAULT_APP_PORT),
    backend: chooseBackend(env),
    lanHost: env.FORELOCK_LAN_HOST?.trim() || undefined,
    stack: { settings: modelSettings(env), standInHost: env.FORELOCK_STAND_IN_HOST?.trim() },
  };
}
