import { BACKEND_SETTINGS } from '@/config/settings';
import { AppError } from '@/types/failure';
import type { Backend } from './types';

export type { Backend } from './types';

let backend: Backend | undefined;

/** Loads Supabase's SDK on first use, so that Home never waits for it. Sends nothing by itself. */
export async function loadBackend(): Promise<Backend> {
  if (!BACKEND_SETTINGS) throw new AppError({ kind: 'unavailable', noCreditUsed: true });
  const { createDeviceBackend } = await import('./device-backend').catch((cause: unknown) => {
    // In a browser this code is itself a download.
    throw new AppError({ kind: 'offline', noCreditUsed: true }, { cause });
  });
  return (backend ??= createDeviceBackend(BACKEND_SETTINGS));
}
