import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Style } from '@/catalogue/types';
import { Picture } from '@/components/ui/picture';
import { stylePicture } from '@/config/style-pictures';
import { classNames } from '@/utils/class-names';

/** The front view at 3:4, as wide as it is given room for. */
export function StylePicture({
  hairstyle,
  className,
}: {
  hairstyle: Style;
  className?: string;
}): ReactElement {
  return (
    <View className={classNames('aspect-[3/4] overflow-hidden rounded-photo bg-fill-strong', className)}>
      <Picture source={stylePicture(hairstyle.id)} recyclingKey={hairstyle.id} className="h-full w-full" />
    </View>
  );
}
