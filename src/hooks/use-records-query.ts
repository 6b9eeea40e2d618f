import { useEffect, useReducer, useState } from 'react';
import { onRecordsChanged } from '@/services/records';
import { failureOf, type Failure } from '@/types/failure';

export interface QueryState {
  loading: boolean;
  failure: Failure | null;
  retry: () => void;
}

interface Answer<T> {
  load: () => Promise<T>;
  value?: T;
  failure?: Failure;
}

/** Runs a memoised query, and again whenever the records change. The last value stays while the next loads. */
export function useRecordsQuery<T>(
  load: () => Promise<T>,
  { live = true } = {},
): QueryState & { value: T | undefined } {
  const [answer, setAnswer] = useState<Answer<T>>();
  const [round, retry] = useReducer((count: number) => count + 1, 0);

  useEffect(() => (live ? onRecordsChanged(retry) : undefined), [live]);
  useEffect(() => {
    let isLatest = true;
    load().then(
      (value) => isLatest && setAnswer({ load, value }),
      (error: unknown) => isLatest && setAnswer({ load, failure: failureOf(error) }),
    );
    return () => {
      isLatest = false;
    };
  }, [load, round]);

  return { value: answer?.value, loading: answer?.load !== load, failure: answer?.failure ?? null, retry };
}
