import { useEffect, useMemo } from 'react';
import { STYLES } from '@/catalogue/styles';
import type { Style } from '@/catalogue/types';
import { useSearchIndex } from '@/stores/search-index';

/** The styles that match, best first, or undefined until the index has loaded. */
export function useStyleSearch(query: string): readonly Style[] | undefined {
  const search = useSearchIndex((index) => index.search);
  const load = useSearchIndex((index) => index.load);

  useEffect(() => {
    if (query !== '') void load();
  }, [query, load]);

  return useMemo(() => (query === '' ? STYLES : search?.(query)), [query, search]);
}
