import { AppError } from '@/types/failure';
import type * as Native from './sole-access';

/** Long enough for a page that is being reloaded to let go. */
const PATIENCE_MS = 1500;

let isHeld = false;

/** Only one tab can open the database. The first to ask keeps it until it closes. */
export const claimSoleAccess: typeof Native.claimSoleAccess = () =>
  new Promise((resolve, reject) => {
    if (isHeld) return resolve();
    navigator.locks
      .request('forelock-records', { signal: AbortSignal.timeout(PATIENCE_MS) }, () => {
        isHeld = true;
        resolve();
        return new Promise<never>(() => {});
      })
      .catch((cause: unknown) => reject(new AppError({ kind: 'otherTab' }, { cause })));
  });
