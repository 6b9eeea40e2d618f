import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import type { CreditOutcome } from '@contract/generate';
import type { HairColour } from '@contract/hair-colours';
import { styleById } from '@/catalogue/styles';
import { alignAfter } from '@/services/alignment';
import { loadBackend } from '@/services/backend';
import { beginGeneration, finishGeneration } from '@/services/records';
import { AppError, failureOf, type Failure } from '@/types/failure';
import type { Jpeg } from '@/types/jpeg';
import { useQuota } from './quota';
import { closeRecord, holding, settle, settleAll, useSettlement } from './settlement';

export const STAGES = ['sending', 'styling', 'saving'] as const;

export type Stage = (typeof STAGES)[number];

/** `checking` while the server is being asked, and `unknown` when it could not be reached. */
export type CreditNews = CreditOutcome | 'checking' | 'unknown';

export interface Order {
  styleId: string;
  colour: HairColour;
  photo: Jpeg;
}

type Progress =
  | { phase: 'working'; stage: Stage; /** The share of the photo that has been sent. */ sent: number }
  | { phase: 'done' }
  | { phase: 'stopped'; failure: Failure; credit: CreditNews };

export type Attempt = { id: string; order: Order } & Progress;

interface TryOn {
  /** What the Generating screen shows. */
  attempt: Attempt | null;
  /** False when one is already under way, so a double tap is charged once. */
  start: (order: Order) => boolean;
  /** Does nothing once the picture has arrived: it is paid for, so it is kept. */
  cancel: () => void;
  /** The user has left the screen, which cancels. */
  leave: () => void;
}

type Report = (progress: Progress) => void;

async function fetchPicture(
  id: string,
  { photo, ...choice }: Order,
  signal: AbortSignal,
  report: Report,
): Promise<void> {
  const promptHints = styleById(choice.styleId)?.promptHints ?? '';
  const backend = await loadBackend();
  let answered = false;
  const answer = await backend
    .generate(
      { ...choice, requestId: id, promptHints, photoBase64: photo.base64 },
      {
        signal,
        // Progress is throttled, so the last report can trail the answer.
        onUploadProgress: (sent) =>
          answered || report({ phase: 'working', stage: sent < 1 ? 'sending' : 'styling', sent }),
      },
    )
    .finally(() => (answered = true));

  report({ phase: 'working', stage: 'saving', sent: 1 });
  useQuota.getState().accept(answer.quota);
  const after = await alignAfter(photo, answer).catch((cause: unknown) => {
    throw new AppError({ kind: 'modelError' }, { cause });
  });
  await finishGeneration(id, { after, creditSource: answer.creditSource });
}

async function accountFor(id: string, failure: Failure, report: Report): Promise<void> {
  if ('noCreditUsed' in failure && failure.noCreditUsed) {
    report({ phase: 'stopped', failure, credit: 'unused' });
    // The refusal may be news: no credits left, or a pause.
    void useQuota.getState().refresh();
    return closeRecord(id, failure.kind);
  }
  report({ phase: 'stopped', failure, credit: 'checking' });
  report({ phase: 'stopped', failure, credit: await settle(id, failure.kind) });
}

async function run(id: string, order: Order, signal: AbortSignal, report: Report): Promise<void> {
  try {
    // An earlier try-on may be holding the last credit.
    if (useSettlement.getState().outstanding) await settleAll();
    await beginGeneration({ id, styleId: order.styleId, colour: order.colour, before: order.photo });
  } catch (error) {
    return report({ phase: 'stopped', failure: failureOf(error), credit: 'unused' });
  }
  try {
    await fetchPicture(id, order, signal, report);
    report({ phase: 'done' });
  } catch (error) {
    await accountFor(id, failureOf(error), report);
  }
}

export const useTryOn = create<TryOn>((set, get) => {
  let request = new AbortController();
  return {
    attempt: null,
    start: (order) => {
      if (get().attempt?.phase === 'working') return false;
      const id = randomUUID();
      request = new AbortController();
      set({ attempt: { id, order, phase: 'working', stage: 'sending', sent: 0 } });
      const report: Report = (progress) => {
        if (get().attempt?.id === id) set({ attempt: { id, order, ...progress } });
      };
      void holding(id, () => run(id, order, request.signal, report));
      return true;
    },
    cancel: () => request.abort(),
    leave: () => {
      request.abort();
      set({ attempt: null });
    },
  };
});
