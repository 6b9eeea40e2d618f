import { create } from 'zustand';
import type { StyleSearch } from '@/catalogue/search';
import { STYLES } from '@/catalogue/styles';

interface SearchIndex {
  status: 'idle' | 'loading' | 'ready' | 'failed';
  search: StyleSearch | null;
  load: () => Promise<void>;
}

export const useSearchIndex = create<SearchIndex>((set, get) => ({
  status: 'idle',
  search: null,
  load: async () => {
    if (get().status === 'loading' || get().status === 'ready') return;
    set({ status: 'loading' });
    try {
      const { createSearch } = await import('@/catalogue/search');
      set({ search: await createSearch(STYLES), status: 'ready' });
    } catch {
      // In a browser the code is a download, which a lost connection can stop.
      set({ status: 'failed' });
    }
  },
}));
