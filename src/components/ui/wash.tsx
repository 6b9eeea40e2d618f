import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePalette } from '@/hooks/use-theme';
import { Gradient } from './gradient';

/** The soft diagonal backdrop at the top of a page. */
export function Wash(): ReactElement {
  const palette = usePalette();
  return (
    <View className="pointer-events-none absolute inset-x-0 top-0 h-[560px] max-h-full">
      <Gradient
        colors={[palette['wash-peach'], palette['wash-rose'], palette['wash-lilac'], palette['wash-sky']]}
        locations={[0, 0.3, 0.55, 0.8]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0.8 }}
      />
      <Gradient colors={[`${palette.canvas}00`, palette.canvas]} locations={[0.45, 1]} />
    </View>
  );
}
