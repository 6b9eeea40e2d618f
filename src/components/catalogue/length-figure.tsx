import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import type { OwnLength } from '@/catalogue/growth';
import { PALETTES } from '@/config/theme';

const SHOULDERS = 'M8.5 42.3C11 38.5 16 37.5 20.5 36V30h7v6c4.5 1.5 9.5 2.5 12 6.3a24 24 0 0 1-31 0Z';
const FACE = 'M15 20c0-7 4-10.5 9-10.5s9 3.5 9 10.5c0 7.5-4.5 12.5-9 12.5S15 27.5 15 20Z';
const EARS = 'M15.5 19.5c-3.5-1.5-3 5.5.5 5.5h16c3.5 0 4-7 .5-5.5Z';
const PARTED = 'M13.5 23C12.5 12 17 7 24 7s11.5 5 10.5 16c-3.5-2-7-5.5-8.5-9.5-2.5 4.5-7.5 8-12.5 9.5Z';

function hangingTo(end: number, flare: number): string {
  return `M12.5 19c0-8 5-12.5 11.5-12.5S35.5 11 35.5 19L${35.5 + flare} ${end - 2}q-4 3.5-${7 + flare} 1.5V28h-9V${end - 0.5}q-${3 + flare} 2-${7 + flare}-1.5Z`;
}

const HAIR: Record<OwnLength, { over: string; behind?: string }> = {
  shaved: { over: 'M14.8 19c0-6.5 4-10 9.2-10s9.2 3.5 9.2 10c-1.2-5-4.2-7-9.2-7s-8 2-9.2 7Z' },
  cropped: { over: 'M14.5 20C13.5 11.5 18 7.5 24 7.5s10.5 4 9.5 12.5l-3-5.5h-13Z' },
  short: { over: 'M14.5 20C11.5 12 16 6.5 22 6c3-.3 6-.5 9-1l.3 3c4 2 4 7 2.2 12l-3-6c-4 2-9 2.5-13 1.5Z' },
  ears: { over: 'M13.5 25.5C9.5 15 15 6 24 6s14.5 9 10.5 19.5c-3-2-5.5-6-6.5-10.5-3 3-7 4.5-11.5 5Z' },
  chin: { over: PARTED, behind: hangingTo(33, 1) },
  shoulders: { over: PARTED, behind: hangingTo(39, 2) },
  chest: { over: PARTED, behind: hangingTo(45.5, 1) },
};

/** A small head that shows a length. Like the catalogue's pictures, it is the same in light and dark. */
export function LengthFigure({ length, size = 44 }: { length: OwnLength; size?: number }): ReactElement {
  const colours = PALETTES.light;
  const { over, behind } = HAIR[length];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Circle cx={24} cy={24} r={24} fill={colours['accent-soft']} />
      <Path d={SHOULDERS} fill={colours.accent} opacity={0.55} />
      <Path d={behind ?? EARS} fill={behind ? colours.ink : colours.accent} />
      <Path d={FACE} fill={colours.accent} />
      <Path d={over} fill={colours.ink} />
    </Svg>
  );
}
