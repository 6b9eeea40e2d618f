import { useMemo } from 'react';
import { underTag } from '@/catalogue/tags';
import type { Style } from '@/catalogue/types';
import { usePreferences } from '@/stores/preferences';

/** Those of `styles` that go with the remembered tag. */
export function useTaggedStyles(styles: readonly Style[]): Style[] {
  const tag = usePreferences((preferences) => preferences.tag);
  return useMemo(() => underTag(styles, tag), [styles, tag]);
}
