import { useSyncExternalStore } from 'react';

const subscribe = () => (): void => undefined;

/**
 * False while the web export draws a page ahead of time, and while React takes that page over.
 * Both passes must agree, so anything that depends on the device waits for this.
 */
export function useOnDevice(): boolean {
  return useSyncExternalStore(
    subscribe,
    () => true,
    () => false,
  );
}
