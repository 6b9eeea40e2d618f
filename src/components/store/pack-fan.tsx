import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gradient } from '@/components/ui/gradient';
import { Picture } from '@/components/ui/picture';
import { stylePicture } from '@/config/style-pictures';
import { usePalette } from '@/hooks/use-theme';

/** One print for each credit, from the back of the fan to its front. A place is counted from the middle. */
const PRINTS = [
  { styleId: 'victory-rolls', place: -2 },
  { styleId: 'space-buns', place: 2 },
  { styleId: 'textured-quiff', place: -1 },
  { styleId: 'afro', place: 1 },
  { styleId: 'french-bob', place: 0 },
];

const SPREAD = 44;
const DROP = 4;
const TILT_DEGREES = 8;

export function PackFan(): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden className="h-36 items-center justify-center">
      <Gradient
        colors={[palette['wash-peach'], palette['wash-rose'], palette['wash-lilac'], palette['wash-sky']]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
      />
      {PRINTS.map(({ styleId, place }) => (
        <View
          key={styleId}
          className="absolute rounded-row bg-paper p-0.5 shadow-md shadow-scrim/20"
          style={{
            transform: [
              { translateX: place * SPREAD },
              { translateY: (place * place - 2) * DROP },
              { rotate: `${place * TILT_DEGREES}deg` },
            ],
          }}
        >
          <Picture source={stylePicture(styleId)} className="h-24 w-[72px] rounded-photo" />
        </View>
      ))}
    </View>
  );
}
