import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { ILLUSTRATION } from '@/config/illustration-colours';

/** A bob, curls and a crop: one for each of the illustration's people. */
const HAIRCUTS = [
  {
    behind: 'M60 20C41 20 32 33 32 51c0 12-3 20 1 28 5 7 17 6 27 6s22 1 27-6c4-8 1-16 1-28 0-18-9-31-28-31Z',
    fringe: 'M39 54c-2-18 7-27 21-27s23 9 21 27c-6-4-11-10-14-17-6 8-16 13-28 17Z',
  },
  {
    behind:
      'M41 70a11 11 0 0 1-11-16 12 12 0 0 1 4-20 13 13 0 0 1 16-13 14 14 0 0 1 20 0 13 13 0 0 1 16 13 12 12 0 0 1 4 20 11 11 0 0 1-11 16Z',
    fringe: 'M39 52V28h42v24a8 8 0 0 1-6-9 8 8 0 0 1-10-3 8 8 0 0 1-10 0 8 8 0 0 1-10 3 8 8 0 0 1-6 9Z',
  },
  {
    behind: 'M40 56c-5-12-4-24 4-28 4-8 20-11 30-4 10 3 11 18 6 32Z',
    fringe: 'M40 56V36l20-9 20 9v20c-3-4-4-9-5-14-8 2-21 1-28-2-3 4-4 11-7 16Z',
  },
];

interface DrawnPersonProps {
  who: 0 | 1 | 2;
  transform?: string;
}

/** Head and shoulders in a 120-unit square. The body runs on below it, for when the figure is shrunk. */
export function DrawnPerson({ who, transform }: DrawnPersonProps): ReactElement {
  const { skin, shade, hair, top } = ILLUSTRATION.people[who];
  return (
    <G transform={transform}>
      <Path d={HAIRCUTS[who].behind} fill={hair} />
      <Path d="M14 200l4-78c1-20 14-28 33-32h18c19 4 32 12 33 32l4 78Z" fill={top} />
      <Path d="M35 134l-1 66M85 134l1 66" stroke={ILLUSTRATION.ink} strokeOpacity={0.25} strokeWidth={2.5} />
      <Path d="M52 70h16v15l3 5c-3 12-19 12-22 0l3-5Z" fill={shade} />
      <Ellipse cx={41} cy={58} rx={3} ry={4.5} fill={shade} />
      <Ellipse cx={79} cy={58} rx={3} ry={4.5} fill={shade} />
      <Path d="M41 50c0-13 8-19 19-19s19 6 19 19c0 18-7 29-19 29S41 68 41 50Z" fill={skin} />
      <Path d={HAIRCUTS[who].fringe} fill={hair} />
      <G fill={ILLUSTRATION.blush} opacity={0.3}>
        <Circle cx={48.5} cy={64} r={3.4} />
        <Circle cx={71.5} cy={64} r={3.4} />
      </G>
      <G fill={ILLUSTRATION.ink}>
        <Ellipse cx={52} cy={56.5} rx={1.7} ry={2.1} />
        <Ellipse cx={68} cy={56.5} rx={1.7} ry={2.1} />
      </G>
      <G fill="none" strokeWidth={1.4} strokeLinecap="round">
        <Path d="M58.2 63q1.8 1.4 3.6 0" stroke={shade} />
        <Path d="M55 68.5q5 4 10 0" stroke={ILLUSTRATION.ink} />
      </G>
    </G>
  );
}
