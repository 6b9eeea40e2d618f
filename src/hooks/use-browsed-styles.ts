import { useMemo } from 'react';
import { filterStyles } from '@/catalogue/filters';
import { passesTag, underTag } from '@/catalogue/tags';
import type { Style } from '@/catalogue/types';
import { useBrowsing } from '@/stores/browsing';
import { usePreferences } from '@/stores/preferences';
import { useStyleSearch } from './use-style-search';

export interface BrowsedStyles {
  /** False while a search waits for its index. */
  ready: boolean;
  shown: Style[];
  /** What the filters choose among, for counting their options. */
  candidates: Style[];
  favouriteCount: number;
  hiddenByTag: number;
}

export function useBrowsedStyles(): BrowsedStyles {
  const { query, filters, favouritesOnly } = useBrowsing();
  const tag = usePreferences((preferences) => preferences.tag);
  const favouriteIds = usePreferences((preferences) => preferences.favouriteIds);
  const found = useStyleSearch(query);
  const ranked = query.trim() !== '';

  return useMemo(() => {
    const isFavourite = (style: Style): boolean => favouriteIds.includes(style.id);
    const anyTag = (found ?? []).filter((style) => !favouritesOnly || isFavourite(style));
    const candidates = ranked ? anyTag.filter((style) => passesTag(style, tag)) : underTag(anyTag, tag);
    const shown = filterStyles(candidates, filters);
    return {
      ready: found !== undefined,
      shown,
      candidates,
      favouriteCount: shown.filter(isFavourite).length,
      hiddenByTag: filterStyles(anyTag, filters).length - shown.length,
    };
  }, [found, ranked, filters, favouritesOnly, favouriteIds, tag]);
}
