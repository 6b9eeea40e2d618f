import { readFile, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import type { Style } from '@/catalogue/types';

const STYLES_FILE = new URL('../src/catalogue/styles.json', import.meta.url);
const SERVER_FILE = new URL('../supabase/functions/_shared/catalogue.json', import.meta.url);

/** The server builds prompts from its own copy, so no text from a client reaches the model. */
export async function writeServerCatalogue(): Promise<void> {
  const styles: Style[] = JSON.parse(await readFile(STYLES_FILE, 'utf8'));
  const entries = styles.map(({ id, name, promptHints, length, features }) => [
    id,
    { name, promptHints, length, features },
  ]);
  await writeFile(SERVER_FILE, `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`);
}

if (process.argv[1] === fileURLToPath(import.meta.url)) await writeServerCatalogue();
