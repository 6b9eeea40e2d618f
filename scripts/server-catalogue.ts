import { readFile, writeFile } from 'node:fs/promises';
import { problemsIn } from '@/catalogue/schema';
import type { Style } from '@/catalogue/types';

export const STYLES_FILE = new URL('../src/catalogue/styles.json', import.meta.url);
export const SERVER_FILE = new URL('../supabase/functions/_shared/catalogue.json', import.meta.url);

function parse(bytes: Uint8Array): unknown {
  let text = '';
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    return JSON.parse(text);
  } catch (cause) {
    const lineAt = (position: string): number => text.slice(0, Number(position)).split('\n').length;
    const reason = (cause as Error).message.replace(
      /position (\d+).*/,
      (_, position) => `line ${lineAt(position)}`,
    );
    throw new Error(`styles.json is not JSON in UTF-8: ${reason}`, { cause });
  }
}

/** The server's copy of a styles.json. A mistake throws, with the style's id and the field. */
export function serverCatalogueOf(stylesJson: Uint8Array): string {
  const styles = parse(stylesJson);
  const problems = problemsIn(styles);
  if (problems.length > 0) throw new Error(['styles.json needs correcting:', ...problems].join('\n  '));

  const entries = (styles as Style[]).map(
    ({ id, name, promptHints, length, features: { bangs, flow, texture } }) => [
      id,
      { name, promptHints, length, features: { bangs, flow, texture } },
    ],
  );
  return `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`;
}

/** The server builds prompts from its own copy, so no text from a client reaches the model. */
export async function writeServerCatalogue(): Promise<void> {
  await writeFile(SERVER_FILE, serverCatalogueOf(await readFile(STYLES_FILE)));
}
