import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Picture } from '@/components/ui/picture';
import { Text } from '@/components/ui/text';
import { stylePicture } from '@/config/style-pictures';
import { useMessages } from '@/hooks/use-messages';
import { useViewport } from '@/hooks/use-viewport';
import { PHOTO } from '@/i18n/photo';
import { Illustration } from './illustration';

const TIPS = ['straight', 'light', 'room'] as const;
const CARD_SHARE_OF_HEIGHT = 0.2;

/** What Photo Pick shows before there is a photo: the style that is waiting, and how to take a good one. */
export function PhotoInvitation({ styleId }: { styleId: string }): ReactElement {
  const t = useMessages(PHOTO);
  const height = useViewport().height * CARD_SHARE_OF_HEIGHT;
  const card = { height, width: (height * 3) / 4 };
  return (
    <View className="grow justify-evenly gap-5">
      <View className="items-center gap-1">
        <View aria-hidden className="mb-4 mt-1 flex-row items-center">
          <View className="-rotate-6 rounded-[20px] bg-paper p-1" style={card}>
            <Illustration name="you" className="flex-1" />
            <Badge label={t.you} tint="paper-ink" className="absolute bottom-2.5 self-center" />
          </View>
          <View className="z-10 -mx-4 h-10 w-10 items-center justify-center rounded-full bg-accent">
            <Icon name="plus" tone="on-accent" />
          </View>
          <View className="rotate-6 rounded-[20px] bg-paper p-1" style={card}>
            <Picture source={stylePicture(styleId)} className="flex-1 rounded-card" />
          </View>
        </View>
        <Text role="heading" aria-level={2} variant="heading" className="text-center">
          {t.heading}
        </Text>
        <Text variant="small" tone="muted" className="max-w-64 text-center">
          {t.privacy}
        </Text>
      </View>
      <View role="list" className="flex-row gap-3">
        {TIPS.map((tip) => (
          <View key={tip} role="listitem" className="flex-1 gap-1.5">
            <Illustration name={tip} className="aspect-square w-full" />
            <Text variant="small" weight="semibold" className="text-center">
              {t.tips[tip]}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
