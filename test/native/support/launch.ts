import { Image } from 'expo-image';
import type * as Files from '@/services/files';
import type * as Records from '@/services/records';
import { device } from '../mocks/device';

jest.mock('expo-image', () => ({ Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() } }));

/** Slow to load, and with no state of the app's, so every launch shares them. */
for (const name of ['sharp', 'sql.js']) {
  const library = jest.requireActual(name);
  jest.doMock(name, () => library);
}
jest.doMock('expo-image', () => ({ Image }));

/** Starts the app's storage afresh, on whatever the device holds. */
export function launch(): typeof Records & typeof Files {
  device.stepsLeft = Infinity;
  jest.resetModules();
  return { ...jest.requireActual('@/services/records'), ...jest.requireActual('@/services/files') };
}
