import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { dirname } from 'node:path';
import { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import sharp from 'sharp';
import type { Backend, TryOnRequest } from '@/services/backend/types';
import { failureOf } from '@/types/failure';
import { explain } from './explain';
import { createNodeBackend } from './node-backend';
import { readPhoto } from './read-photo';
import { runCommand } from './run-command';
import { planTryOns, USAGE, type Plan } from './try-on-plan';
import { openStack } from './try-on-stack';

/** Each render takes a core and most of a gigabyte. */
const MOST_AT_ONCE = 4;
const RATE_LIMIT_PAUSE_MS = 5000;

interface Job {
  label: string;
  request: Omit<TryOnRequest, 'requestId'>;
  path: string;
}

function fail(label: string, error: unknown): void {
  console.error(`✗ ${label}: ${explain(error)}`);
  process.exitCode = 1;
}

async function* jobsOf({ photos, colour }: Plan): AsyncGenerator<Job> {
  for (const { label, path: source, results } of photos) {
    const photoBase64 = await readPhoto(source).catch((error) => fail(label, error));
    if (!photoBase64) continue;
    for (const { style, path } of results) {
      yield {
        label,
        path,
        request: { styleId: style.id, promptHints: style.promptHints, colour, photoBase64 },
      };
    }
  }
}

async function generateJpeg(backend: Backend, request: Job['request'], signal: AbortSignal): Promise<Buffer> {
  try {
    const { image, imageType } = await backend.generate({ ...request, requestId: randomUUID() }, { signal });
    const picture = Buffer.from(image, 'base64');
    return imageType === 'image/jpeg' ? picture : await sharp(picture).jpeg({ quality: 92 }).toBuffer();
  } catch (error) {
    if (failureOf(error).kind !== 'rateLimited') throw error;
    await sleep(RATE_LIMIT_PAUSE_MS, undefined, { signal });
    return generateJpeg(backend, request, signal);
  }
}

await runCommand(async ({ signal, onExit }) => {
  const args = process.argv.slice(2);
  if (args.includes('--help')) return console.log(USAGE);

  // npm runs scripts from the project's root, wherever the command was typed.
  const plan = planTryOns(args, process.env.INIT_CWD ?? '.');
  const paths = plan.photos.flatMap(({ results }) => results.map(({ path }) => path));
  for (const folder of new Set(paths.map(dirname))) await mkdir(folder, { recursive: true });
  for (const renaming of plan.renamings) console.warn(renaming);

  const concurrency = Math.min(paths.length, availableParallelism(), MOST_AT_ONCE);
  const stack = await openStack(concurrency);
  onExit(stack.close);
  const backend = createNodeBackend(stack);
  await backend.quota();
  await stack.setIdentity((await backend.anonId())!, { packCredits: paths.length });

  let written = 0;
  async function run({ label, request, path }: Job): Promise<void> {
    try {
      await writeFile(path, await generateJpeg(backend, request, signal));
      written += 1;
      console.log(`✓ ${label} → ${path}`);
    } catch (error) {
      if (!signal.aborted) fail(`${label} (${request.styleId})`, error);
    }
  }
  await Readable.from(jobsOf(plan), { highWaterMark: 1 }).forEach(run, { concurrency, signal });
  console.log(`${written} of ${paths.length} written.`);
});
