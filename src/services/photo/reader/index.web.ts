import { wrap, type Remote } from 'comlink';
import { AppError } from '@/types/failure';
import type { PictureReader } from '../types';
import type { PictureWorker } from './web-worker';

interface Connection {
  remote: Remote<PictureWorker>;
  /** Rejects if the worker's script cannot be fetched, which would leave every call unanswered. */
  lost: Promise<never>;
}

let connection: Connection | undefined;

function connect(): Connection {
  if (connection) return connection;
  const worker = new Worker(new URL('./web-worker', window.location.href));
  const lost = new Promise<never>((_, reject) => {
    worker.onerror = (): void => {
      connection = undefined;
      reject(new AppError({ kind: navigator.onLine ? 'unexpected' : 'offline' }));
    };
  });
  // Nobody is waiting during a warm-up, and the next call starts a new worker.
  lost.catch(() => undefined);
  connection = { remote: wrap(worker), lost };
  return connection;
}

export const pictureReader: PictureReader = {
  warmUp: connect,

  async open({ uri }) {
    const { remote, lost } = connect();
    const opening = remote.open(uri).catch((cause: unknown) => {
      throw new AppError({ kind: 'photoUnreadable' }, { cause });
    });
    const { id, size } = await Promise.race([opening, lost]);
    return {
      size,
      findFaces: () => remote.findFaces(id),
      cut: (region, longSide) => remote.cut(id, region, longSide),
      close: () => void remote.close(id),
    };
  },

  discard: ({ uri }) => URL.revokeObjectURL(uri),
};
