import { useCallback } from 'react';
import { listGenerations } from '@/services/records';
import type { Generation } from '@/types/generation';
import { useRecordsQuery, type QueryState } from './use-records-query';

const NONE: Generation[] = [];

/** The newest entries of History, kept up to date. */
export function useGenerations({ limit }: { limit: number }): QueryState & { generations: Generation[] } {
  const { value, ...state } = useRecordsQuery(useCallback(() => listGenerations(limit), [limit]));
  return { ...state, generations: value ?? NONE };
}
