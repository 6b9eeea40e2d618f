// Android may close the app while the camera or the library is in front. A note of the chosen style
// outlives that, and leads the next launch back to Photo Pick.
import { Platform } from 'react-native';
import { keyValueStore } from '@/services/key-value-store';

const KEY = 'forelock.pick-under-way';

/** After this long, opening the app is a new visit. */
const NOTE_LIFETIME_MS = 30 * 60_000;

interface Note {
  styleId: string;
  startedAt: number;
}

export async function notingStyle<Result>(styleId: string, pick: () => Promise<Result>): Promise<Result> {
  if (Platform.OS !== 'android') return pick();
  await keyValueStore.setItem(KEY, JSON.stringify({ styleId, startedAt: Date.now() } satisfies Note));
  try {
    return await pick();
  } finally {
    await keyValueStore.removeItem(KEY);
  }
}

/** The style whose pick was cut short, if there is one. It is given once. */
export async function takeInterruptedStyle(): Promise<string | null> {
  const stored = await keyValueStore.getItem(KEY);
  if (stored === null) return null;
  await keyValueStore.removeItem(KEY);
  const { styleId, startedAt } = JSON.parse(stored) as Note;
  return Date.now() - startedAt < NOTE_LIFETIME_MS ? styleId : null;
}
