import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Style } from '@/catalogue/types';
import { StylePicture } from '@/components/catalogue/style-picture';
import { classNames } from '@/utils/class-names';

/** From the back of the pile to the front. */
const PLACES = [
  'left-[3%] top-[12%] w-[38%] -rotate-12',
  'right-[3%] top-[12%] w-[38%] rotate-12',
  'left-[27%] top-0 w-[46%]',
];

/** The first three styles, spread like a hand of prints. */
export function PictureFan({
  styles,
  className,
}: {
  styles: readonly Style[];
  className?: string;
}): ReactElement {
  const pile = styles.slice(0, PLACES.length).reverse();
  return (
    <View aria-hidden className={classNames('aspect-[8/5]', className)}>
      {pile.map((style, place) => (
        <View key={style.id} className={classNames('absolute rounded-row bg-paper p-0.5', PLACES[place])}>
          <StylePicture hairstyle={style} />
        </View>
      ))}
    </View>
  );
}
