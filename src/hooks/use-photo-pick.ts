import { startTransition, useEffect, useState } from 'react';
import { createPhotoPick, type PhotoPick } from '@/stores/photo-pick';

/** One visit to Photo Pick. Leaving the screen abandons any check and frees the photo. */
export function usePhotoPick(): PhotoPick {
  const [store] = useState(createPhotoPick);
  const [state, setState] = useState(store.getState);
  useEffect(() => {
    // Each change replaces most of the screen. React draws a transition in slices, and `useStore` in one go.
    const unsubscribe = store.subscribe((next) => startTransition(() => setState(next)));
    void store.getState().enter();
    return () => {
      unsubscribe();
      store.getState().leave();
    };
  }, [store]);
  return state;
}
