import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { createPhotoPick, type PhotoPick } from '@/stores/photo-pick';

/** One visit to Photo Pick. Leaving the screen abandons any check and frees the photo. */
export function usePhotoPick(): PhotoPick {
  const [store] = useState(createPhotoPick);
  useEffect(() => {
    const { enter, leave } = store.getState();
    void enter();
    return leave;
  }, [store]);
  return useStore(store);
}
