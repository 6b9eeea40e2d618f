import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { DEFAULT_PORT, workdirOf } from './cli';

/** Certificates in base64, which stand in for the two that the functions pin. */
export interface AppleRoots {
  appAttest: string;
  appStore: string;
}

export type FunctionSettings = Record<string, string | undefined>;

function envFile(settings: FunctionSettings): string {
  const lines = Object.entries(settings).map(([name, value = '']) => {
    if (/['\n]/.test(value.trim())) throw new Error(`The setting ${name} cannot hold a ' or a line break.`);
    return `${name}='${value.trim()}'\n`;
  });
  return lines.join('');
}

/** Another project id gives the official CLI other containers, and so other data. */
function configFor(port: number, config: string): string {
  if (port === DEFAULT_PORT) return config;
  return config
    .replace(/^(project_id = ".*)"/m, `$1-${port}"`)
    .replace(/^port = (\d+)/gm, (_, own) => `port = ${Number(own) - DEFAULT_PORT + port}`);
}

/** Copies supabase/ for the stack at `port`, and gives the copy its own ports and settings. */
export async function writeWorkdir(
  port: number,
  settings: FunctionSettings,
  roots?: AppleRoots,
): Promise<void> {
  const copy = join(workdirOf(port), 'supabase');
  for (const folder of ['functions', 'migrations', 'tests']) {
    await rm(join(copy, folder), { recursive: true, force: true });
    await cp(join('supabase', folder), join(copy, folder), {
      recursive: true,
      filter: (path) => !path.endsWith('.test.ts'),
    });
  }

  await writeFile(join(copy, 'config.toml'), configFor(port, await readFile('supabase/config.toml', 'utf8')));
  await writeFile(join(copy, 'functions/.env'), envFile(settings), { mode: 0o600 });
  if (roots) await writeFile(join(copy, 'functions/_shared/apple/roots.json'), JSON.stringify(roots));
}
