import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import type { Quota } from '@contract/quota';
import { useQuota } from '@/stores/quota';
import { afterPaint } from './after-paint';

/** The last known balance at once, brought up to date each time that the screen is opened. */
export function useFreshQuota(): Quota | null {
  const refresh = useQuota((state) => state.refresh);
  useFocusEffect(useCallback(() => afterPaint(refresh), [refresh]));
  return useQuota((state) => state.quota);
}
