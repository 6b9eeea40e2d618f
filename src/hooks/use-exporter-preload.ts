import { useEffect } from 'react';
import { prepareExports } from '@/services/export';
import { listGenerations, onRecordsChanged } from '@/services/records';
import { mayHaveRecords, useProfile } from '@/stores/profile';
import { afterPaint } from './after-paint';

/** Loads the picture exporter once History has an entry, so that a later export works offline. */
export function useExporterPreload(): void {
  const isEnabled = useProfile(mayHaveRecords);

  useEffect(() => {
    if (!isEnabled) return;

    async function preloadIfHistoryHasEntries(): Promise<void> {
      const generations = await listGenerations(1).catch(() => []);
      if (generations.length === 0) return;
      unsubscribe();
      prepareExports();
    }

    const cancelPreload = afterPaint(preloadIfHistoryHasEntries);
    const unsubscribe = onRecordsChanged(() => afterPaint(preloadIfHistoryHasEntries));
    return () => {
      cancelPreload();
      unsubscribe();
    };
  }, [isEnabled]);
}
