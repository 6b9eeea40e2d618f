import { useCallback } from 'react';
import { HISTORY } from '@/i18n/history';
import { STORAGE, wordTrouble } from '@/i18n/storage';
import { discardGenerations, purgeGenerations, restoreGenerations } from '@/services/records';
import { SHOWN_WITH_ACTION_MS, showToast } from '@/services/toast';
import { failureOf } from '@/types/failure';
import { useMessages } from './use-messages';

/** A little longer than the toast, so that its Undo works for as long as it can be seen. */
const UNDO_MS = SHOWN_WITH_ACTION_MS + 500;

/** Takes entries out of History at once and offers Undo, then deletes their files. Tells whether it could. */
export function useUndoableDelete(): (ids: string[]) => Promise<boolean> {
  const t = useMessages(HISTORY);
  const { troubles } = useMessages(STORAGE);

  return useCallback(
    async (ids) => {
      function report(error: unknown): false {
        showToast({ kind: 'error', message: wordTrouble(troubles, failureOf(error)).message });
        return false;
      }
      try {
        await discardGenerations(ids);
      } catch (error) {
        return report(error);
      }
      const purge = setTimeout(() => purgeGenerations(ids).catch(report), UNDO_MS);
      function undo(): void {
        clearTimeout(purge);
        restoreGenerations(ids).catch(report);
      }
      showToast({
        kind: 'success',
        message: t.deleted(ids.length),
        action: { label: t.undo, onPress: undo },
      });
      return true;
    },
    [t, troubles],
  );
}
