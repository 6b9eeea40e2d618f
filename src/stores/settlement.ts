import { create } from 'zustand';
import type { CancelRequest, CreditOutcome } from '@contract/generate';
import { loadBackend } from '@/services/backend';
import { failGeneration, pendingGenerations } from '@/services/records';
import type { FailureKind } from '@/types/failure';
import { useQuota } from './quota';

interface Settlement {
  /** A try-on brought no picture, and the server has not yet said what became of its credit. */
  outstanding: boolean;
  /** The server's latest word on such a try-on. */
  latest: { id: string; credit: CreditOutcome } | null;
}

export const useSettlement = create<Settlement>(() => ({ outstanding: false, latest: null }));

const inHand = new Set<string>();

/** Keeps `settleAll` away from a request while it is being worked on. */
export function holding<T>(id: string, work: () => Promise<T>): Promise<T> {
  inHand.add(id);
  return work().finally(() => inHand.delete(id));
}

/** Tells the server that a request brought no picture. Failing that, its row stays pending for `settleAll`. */
export async function settle(id: string, cause: FailureKind): Promise<CreditOutcome | 'unknown'> {
  const reason: CancelRequest['reason'] = cause === 'cancelled' ? 'cancelled' : 'undelivered';
  try {
    const { credit, quota } = await (await loadBackend()).cancel({ requestId: id, reason });
    useQuota.getState().accept(quota);
    await closeRecord(id, cause);
    useSettlement.setState({ latest: { id, credit } });
    return credit;
  } catch {
    useSettlement.setState({ outstanding: true });
    return 'unknown';
  }
}

/** On a full disk the row may stay pending. That is harmless: the server gives the same answer again. */
export function closeRecord(id: string, cause: FailureKind): Promise<void> {
  return failGeneration(id, cause).catch(() => undefined);
}

/** Settles every try-on that a lost connection or a killed app left open. */
export async function settleAll(): Promise<void> {
  useSettlement.setState({ outstanding: false });
  const abandoned = (await pendingGenerations().catch(() => [])).filter(({ id }) => !inHand.has(id));
  await Promise.all(abandoned.map(({ id }) => holding(id, () => settle(id, 'unreachable'))));
}
