import { useKeepAwake } from 'expo-keep-awake';

/** Prevents auto-lock while the calling component is mounted. */
export function useScreenWakeLock(): void {
  // Releasing a lock that the platform refused would otherwise be an unhandled rejection.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
}
