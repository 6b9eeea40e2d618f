import { fork } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { CATEGORIES } from '@/catalogue/types';
import { writeServerCatalogue } from '../scripts/server-catalogue';
import { projectFile, save, styleFile } from './book/files';
import { planJobs } from './book/jobs';
import { pictureIndex } from './book/picture-index';
import { writeSheets } from './book/sheets';
import { VIEWS } from './book/views';

const USAGE = `Usage: npm run art -- [name ...] [--sheets] [--processes N]

  name           A style's id, cover:<category>, welcome, samples or brand. With none, everything.
  --sheets       Also lay the styles out on contact sheets in out/art.
  --processes N  How many to draw at once.`;

/** Each process needs about 1 GB of memory. */
const DEFAULT_PROCESSES = Math.min(availableParallelism(), 4);

async function drawInParallel(names: readonly string[], processes: number): Promise<void> {
  const shares = Array.from({ length: Math.min(processes, names.length) }, (_, share) =>
    names.filter((_name, index) => index % processes === share),
  );
  const exits = await Promise.all(
    shares.map((share) => once(fork(projectFile('art/book/worker.ts'), share), 'exit')),
  );
  if (exits.some(([code]) => code !== 0)) throw new Error('Some pictures could not be drawn.');
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { sheets: { type: 'boolean' }, processes: { type: 'string' }, help: { type: 'boolean' } },
  });
  if (values.help) return console.log(USAGE);
  const processes = Number(values.processes ?? DEFAULT_PROCESSES);
  if (!Number.isInteger(processes) || processes < 1)
    throw new Error('--processes takes a whole number from 1 up.');

  // This checks styles.json, so it comes before the file is imported.
  await writeServerCatalogue();
  const { STYLES } = await import('@/catalogue/styles');
  const styleIds = STYLES.map(({ id }) => id);
  // The app cannot be bundled while a style lacks a picture, so new styles are always drawn.
  const undrawn = styleIds.filter((id) => VIEWS.some((view) => !existsSync(styleFile(id, view))));
  const names = new Set([...planJobs(positionals, STYLES).map(({ name }) => name), ...undrawn]);

  await drawInParallel([...names], processes);
  await save(projectFile('src/config/style-pictures.ts'), pictureIndex(styleIds, CATEGORIES));
  if (values.sheets) console.log((await writeSheets(styleIds.filter((id) => names.has(id)))).join('\n'));
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
