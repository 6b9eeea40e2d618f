import { router } from 'expo-router';
import { useEffect } from 'react';
import { takeInterruptedStyle } from '@/services/photo/interrupted-pick';

/** At launch, returns to Photo Pick if Android closed the app behind the camera. */
export function useInterruptedPick(): void {
  useEffect(() => {
    void takeInterruptedStyle().then((style) => {
      if (style) router.push({ pathname: '/photo', params: { style } });
    });
  }, []);
}
