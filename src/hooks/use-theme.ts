import { useColorScheme } from 'react-native';
import { PALETTES, type Palette, type Scheme } from '@/config/theme';
import { useProfile } from '@/stores/profile';

export function useScheme(): Scheme {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return useProfile(({ restored, appearance }) => {
    if (!restored) return 'light';
    return appearance === 'system' ? system : appearance;
  });
}

/** For props that take a colour. Anything with a `className` names the token there. */
export function usePalette(): Palette {
  return PALETTES[useScheme()];
}
