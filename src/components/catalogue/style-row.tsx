import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Style } from '@/catalogue/types';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useStyleText } from '@/hooks/use-style-text';
import { useIsNarrowViewport } from '@/hooks/use-viewport';
import { openStyle } from './links';
import { StyleMarks } from './style-marks';
import { StylePicture } from './style-picture';
import { StyleTag } from './style-tag';

interface StyleRowProps {
  hairstyle: Style;
  /** Its place in a ranking. */
  rank?: number;
  /** Why it is in this list. */
  children: ReactNode;
}

export function StyleRow({ hairstyle, rank, children }: StyleRowProps): ReactElement {
  const { name } = useStyleText(hairstyle);
  const isNarrow = useIsNarrowViewport();
  return (
    <Touchable
      testID={`style-${hairstyle.id}`}
      onPress={() => openStyle(hairstyle)}
      className="flex-row-reverse items-center gap-3.5 rounded-card border border-line bg-surface p-2"
    >
      <View className="flex-1 py-1 pr-1">
        <Text variant={isNarrow ? 'body' : 'action'} weight="bold">
          {rank === undefined ? name : `${rank}. ${name}`}
        </Text>
        <StyleTag hairstyle={hairstyle} />
        <View className="mt-2">{children}</View>
      </View>
      <View className="w-[36%] max-w-36 self-start">
        <StylePicture hairstyle={hairstyle} />
        <StyleMarks hairstyle={hairstyle} />
      </View>
    </Touchable>
  );
}
