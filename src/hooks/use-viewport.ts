import { useWindowDimensions } from 'react-native';
import { MAX_APP_WIDTH } from '@/config/theme';
import type { Size } from '@/types/size';
import { useOnDevice } from './use-on-device';

const COMMON_PHONE: Size = { width: 390, height: 844 };
const NARROW_BREAKPOINT = 360;

/** The room that the app has, which on a wide window is less than the window. */
export function useViewport(): Size {
  const { width, height } = useWindowDimensions();
  return useOnDevice() ? { width: Math.min(width, MAX_APP_WIDTH), height } : COMMON_PHONE;
}

export function useIsNarrowViewport(): boolean {
  return useViewport().width < NARROW_BREAKPOINT;
}
