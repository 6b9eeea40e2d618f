import { memo, type ReactElement } from 'react';
import type { Style } from '@/catalogue/types';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useStyleText } from '@/hooks/use-style-text';
import { openStyle } from './links';
import { StyleMarks } from './style-marks';
import { StylePicture } from './style-picture';
import { StyleTag } from './style-tag';

interface StyleCardProps {
  hairstyle: Style;
  className?: string;
}

export const StyleCard = memo(function StyleCard({ hairstyle, className }: StyleCardProps): ReactElement {
  const { name } = useStyleText(hairstyle);
  return (
    <Touchable testID={`style-${hairstyle.id}`} onPress={() => openStyle(hairstyle)} className={className}>
      <StylePicture hairstyle={hairstyle} />
      <Text variant="small" weight="semibold" className="mt-1.5">
        {name}
      </Text>
      <StyleTag hairstyle={hairstyle} />
      <StyleMarks hairstyle={hairstyle} />
    </Touchable>
  );
});
