// npm test -- [STEP...]
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { ensurePrerequisites } from './support/prerequisites';

const DENO_CONFIG = ['--config', 'supabase/functions/deno.json'];

function filesIn(folder: string, ending: RegExp) {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((path) => ending.test(path))
    .map((path) => join(folder, path));
}

function nodeTests(...folders: string[]) {
  const files = folders.flatMap((folder) => filesIn(folder, /\.test\.ts$/));
  return ['tsx', '--test', '--test-concurrency=1', '--test-reporter=spec', ...files];
}

const STEPS: Record<string, string[]> = {
  lint: ['npm', 'run', '--silent', 'lint'],
  types: ['tsc'],
  'function-types': ['deno', 'check', ...DENO_CONFIG, ...filesIn('supabase/functions', /^[a-z]+.index\.ts$/)],
  unit: ['jest', '--maxWorkers=2'],
  tools: nodeTests('art', 'dev', 'scripts'),
  functions: [
    'deno',
    'test',
    ...DENO_CONFIG,
    '--allow-read',
    '--allow-env',
    '--allow-net=127.0.0.1',
    '--reporter=dot',
    'supabase/functions',
  ],
  server: nodeTests('test/server'),
  release: nodeTests('test/release'),
  browser: ['playwright', 'test'],
};

/** The lanes run side by side. Two Metros would overwrite each other's styles, so all exports share one. */
const LANES = [
  ['server', 'functions', 'function-types', 'lint', 'types', 'unit', 'tools'],
  ['release', 'browser'],
];

async function run(step: string) {
  const began = Date.now();
  const [command, ...args] = STEPS[step];
  console.log(`Running ${step}…`);
  // Deno fetches the functions' packages itself, and should trust what the rest of the computer does.
  const child = spawn(command, args, {
    env: { DENO_TLS_CA_STORE: 'mozilla,system', ...process.env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const output: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => output.push(chunk));
  const [code] = await once(child, 'close');
  const verdict = `${code === 0 ? 'ok    ' : 'FAILED'} ${step} (${Math.round((Date.now() - began) / 1000)} s)`;
  console.log(`\n${Buffer.concat(output)}\n${verdict}\n`);
  if (code !== 0) process.exitCode = 1;
  return verdict;
}

async function runInOrder(steps: string[]) {
  const verdicts = [];
  for (const step of steps) verdicts.push(await run(step));
  return verdicts;
}

const asked = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(STEPS);
const unknown = asked.find((step) => !Object.hasOwn(STEPS, step));
if (unknown) {
  console.error(`There is no step "${unknown}". The steps are: ${Object.keys(STEPS).join(', ')}.`);
  process.exit(2);
}
ensurePrerequisites(asked);
const verdicts = await Promise.all(
  LANES.map((lane) => runInOrder(lane.filter((step) => asked.includes(step)))),
);
console.log(verdicts.flat().join('\n'));
