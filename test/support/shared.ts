import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

/** Real portraits and Apple's vectors are not ours to ship, so they live beside the project. */
export function sharedPath(...parts: string[]): string {
  return resolve('..', 'shared', ...parts);
}

export const hasShared = existsSync(sharedPath('photos'));
