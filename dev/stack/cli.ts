import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { promisify } from 'node:util';

/** The port in supabase/config.toml, where the developer's own stack runs. */
export const DEFAULT_PORT = 54321;

export interface StackStatus {
  url: string;
  anonKey: string;
  serviceKey: string;
  databaseUrl: string;
}

const INSTALL_HINT =
  'The supabase CLI is not on PATH. Install it: https://supabase.com/docs/guides/local-development/cli/getting-started';

/** Each stack runs from its own copy of supabase/, so that no two share a settings file. */
export function workdirOf(port: number): string {
  return resolve('.cache', 'stacks', String(port));
}

async function run(args: string[]): Promise<string> {
  // Inherited IMAGE_MODEL_* variables, even blank ones, would override those in the stack's functions/.env.
  const env = { ...process.env };
  for (const name of Object.keys(env)) if (name.startsWith('IMAGE_MODEL_')) delete env[name];

  try {
    return (await promisify(execFile)('supabase', args, { env, maxBuffer: Infinity })).stdout;
  } catch (cause) {
    const { code, stdout, stderr } = cause as { code: unknown; stdout: string; stderr: string };
    const report = `supabase ${args.join(' ')} failed:\n${stdout}${stderr}`.trim();
    throw new Error(code === 'ENOENT' ? INSTALL_HINT : report, { cause });
  }
}

let help: Promise<string> | undefined;

/**
 * The official CLI runs containers, and finds a stack by its config.toml.
 * A build that runs without them takes `--port`.
 */
export async function usesContainers(): Promise<boolean> {
  help ??= run(['--help']);
  return !(await help).includes('--port');
}

/** Runs a CLI command on the stack at `port`, and gives what it printed. */
export async function supabase(port: number, ...command: string[]): Promise<string> {
  const workdir = existsSync(workdirOf(port)) ? workdirOf(port) : '.';
  const portFlag = (await usesContainers()) ? [] : ['--port', String(port)];
  return run([...command, '--workdir', workdir, ...portFlag]);
}

export async function readStatus(port: number): Promise<StackStatus> {
  const status = JSON.parse(await supabase(port, 'status', '-o', 'json'));
  return {
    url: status.API_URL,
    anonKey: status.PUBLISHABLE_KEY,
    serviceKey: status.SECRET_KEY,
    databaseUrl: status.DB_URL,
  };
}

/** Whether anything answers on the stack's port. */
export function isRunning(port: number): Promise<boolean> {
  const probe = { method: 'HEAD', signal: AbortSignal.timeout(5000) };
  return fetch(`http://127.0.0.1:${port}/auth/v1/health`, probe).then(
    () => true,
    () => false,
  );
}

/** Starts or restarts the stack with its workdir's migrations, functions and settings. */
export async function boot(port: number, { fresh }: { fresh: boolean }): Promise<void> {
  if (await usesContainers()) {
    // Containers read their settings only as they start. Stopping keeps the data.
    await supabase(port, 'stop');
    await supabase(port, 'start');
  }
  // Without containers, either of these also starts the stack.
  await supabase(port, ...(fresh ? ['db', 'reset'] : ['migration', 'up']));
}
