import { router } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { findGeneration } from '@/services/records';
import type { Generation } from '@/types/generation';
import { useRecordsQuery, type QueryState } from './use-records-query';

/** A result and up to three earlier ones. */
export const MOST_LOOKS = 4;

interface Looks extends QueryState {
  looks: Generation[];
  toggle: (id: string) => void;
}

/** The try-ons being compared. Their ids live in the route, separated by commas. */
export function useLooks(idList = ''): Looks {
  const ids = useMemo(() => [...new Set(idList.split(','))].slice(0, MOST_LOOKS), [idList]);
  const { value = [], ...query } = useRecordsQuery(
    useCallback(() => Promise.all(ids.map((id) => findGeneration(id))), [ids]),
  );
  const looks = value.filter((look) => look !== null);

  function toggle(id: string): void {
    // Once loaded, a try-on that has been deleted gives up its place.
    const current = query.loading ? ids : looks.map((look) => look.id);
    const next = current.includes(id) ? current.filter((other) => other !== id) : [...current, id];
    router.setParams({ ids: next.join(',') });
  }

  return { ...query, looks, toggle };
}
