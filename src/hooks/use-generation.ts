import { useCallback } from 'react';
import { findGeneration } from '@/services/records';
import type { Generation } from '@/types/generation';
import { useRecordsQuery, type QueryState } from './use-records-query';

/** `generation` is null while it loads, and when History has no such entry. */
export function useGeneration(id = ''): QueryState & { generation: Generation | null } {
  const { value, ...state } = useRecordsQuery(useCallback(() => findGeneration(id), [id]));
  return { ...state, generation: value?.id === id ? value : null };
}
