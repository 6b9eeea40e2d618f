import { memo, type ReactElement } from 'react';
import type { Style } from '@/catalogue/types';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useStyleText } from '@/hooks/use-style-text';
import { useIsNarrowViewport } from '@/hooks/use-viewport';
import { openStyle } from './links';
import { StyleMarks } from './style-marks';
import { StylePicture } from './style-picture';
import { StyleTag } from './style-tag';

interface StyleCardProps {
  hairstyle: Style;
}

export const StyleCard = memo(function StyleCard({ hairstyle }: StyleCardProps): ReactElement {
  const { name } = useStyleText(hairstyle);
  const isNarrow = useIsNarrowViewport();
  return (
    <Touchable testID={`style-${hairstyle.id}`} onPress={() => openStyle(hairstyle)}>
      <StylePicture hairstyle={hairstyle} />
      <Text
        variant={isNarrow ? 'caption' : 'small'}
        maxFontSizeMultiplier={1.5}
        weight="semibold"
        className="mt-1.5"
      >
        {name}
      </Text>
      <StyleTag hairstyle={hairstyle} />
      <StyleMarks hairstyle={hairstyle} />
    </Touchable>
  );
});
