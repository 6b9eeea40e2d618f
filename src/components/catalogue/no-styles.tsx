import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useMessages } from '@/hooks/use-messages';
import { CATALOGUE } from '@/i18n/catalogue';
import { COMMON } from '@/i18n/common';
import { useBrowsing } from '@/stores/browsing';
import { usePreferences } from '@/stores/preferences';

export function NoStyles({ onClear }: { onClear: () => void }): ReactElement {
  const t = useMessages(CATALOGUE);
  const { browseStyles } = useMessages(COMMON);
  const { favouritesOnly, startOver } = useBrowsing();
  const hasFavourites = usePreferences(({ favouriteIds }) => favouriteIds.length > 0);

  if (favouritesOnly && !hasFavourites) {
    return (
      <EmptyState icon="heart-outline" {...t.noFavourites}>
        <Button label={browseStyles} onPress={() => startOver()} />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon="content-cut" {...t.noMatch}>
      <Button label={t.clearFilters} onPress={onClear} />
    </EmptyState>
  );
}
