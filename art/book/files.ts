import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { View } from './views';

export const projectFile = (path: string): string => fileURLToPath(new URL(`../../${path}`, import.meta.url));
export const styleFile = (id: string, view: View): string => projectFile(`assets/styles/${id}-${view}.webp`);

export async function save(file: string, content: Uint8Array | string): Promise<void> {
  await mkdir(dirname(file), { recursive: true });
  await writeFile(file, content);
}
