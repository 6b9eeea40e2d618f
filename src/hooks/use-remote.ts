import { useEffect, useState } from 'react';

export interface Remote<T> {
  /** Undefined until the first answer. An earlier answer stays while the next is fetched. */
  value?: T;
  failed: boolean;
  retry: () => void;
}

/** Runs `load` now and whenever it or `revision` changes. With null in its place, nothing is asked. */
export function useRemote<T>(load: (() => Promise<T>) | null, revision?: unknown): Remote<T> {
  const [answer, setAnswer] = useState<Omit<Remote<T>, 'retry'>>({ failed: false });
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let wanted = true;
    load?.().then(
      (value) => wanted && setAnswer({ value, failed: false }),
      () => wanted && setAnswer(({ value }) => ({ value, failed: true })),
    );
    return () => {
      wanted = false;
    };
  }, [load, revision, attempt]);

  function retry(): void {
    setAnswer({ value: answer.value, failed: false });
    setAttempt(attempt + 1);
  }

  return { ...answer, retry };
}
