import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Era } from '@/catalogue/types';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useMessages } from '@/hooks/use-messages';
import { ERA_MESSAGES } from '@/i18n/eras';
import { Poster } from './collection-theme';
import { Motif } from './motif';

interface EraLinkProps {
  era: Era;
  label: string;
  onPress: () => void;
}

export function EraLink({ era, label, onPress }: EraLinkProps): ReactElement {
  const { title } = useMessages(ERA_MESSAGES).decades[era];
  return (
    <Touchable onPress={onPress}>
      <Poster collection={era} className="flex-row items-center gap-4 p-4">
        <Motif of={era} size={52} />
        <View className="flex-1">
          <Text variant="small">{label}</Text>
          <Text variant="action" weight="bold">
            {title}
          </Text>
        </View>
        <Icon name="arrow-right" />
      </Poster>
    </Touchable>
  );
}
