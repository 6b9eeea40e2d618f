import { create } from 'zustand';
import { createSearch, type StyleSearch } from '@/catalogue/search';
import { STYLES } from '@/catalogue/styles';

interface SearchIndex {
  /** Null until the first `load` has built the index. */
  search: StyleSearch | null;
  load: () => Promise<void>;
}

let searchPromise: Promise<StyleSearch> | undefined;

export const useSearchIndex = create<SearchIndex>((set) => ({
  search: null,
  load: async () => {
    searchPromise ??= createSearch(STYLES);
    set({ search: await searchPromise });
  },
}));
