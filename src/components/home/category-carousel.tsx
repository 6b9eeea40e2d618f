import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Category } from '@/catalogue/types';
import { openCategory } from '@/components/catalogue/links';
import { PeekingPager } from '@/components/catalogue/peeking-pager';
import { Cover, COVER_ASPECT } from '@/components/collections/cover';
import { IconButton } from '@/components/ui/icon-button';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useMessages } from '@/hooks/use-messages';
import { HOME } from '@/i18n/home';

const COVERS: Category[] = [
  'retro',
  'ageGroup',
  'individual',
  'fun',
  'classic',
  'impression',
  'date',
  'creative',
];

export function CategoryCarousel(): ReactElement {
  const t = useMessages(HOME);
  const [index, setIndex] = useState(0);
  const step = (by: number): void => setIndex((index + by + COVERS.length) % COVERS.length);

  return (
    <View className="gap-1 pt-2">
      <View className="flex-row items-center pl-4 pr-1">
        <SectionHeader title={t.collections} className="flex-1" />
        <IconButton icon="chevron-left" label={t.previousCollection} onPress={() => step(-1)} />
        <Text
          aria-hidden
          variant="small"
          tone="muted"
          maxFontSizeMultiplier={1.2}
          className="min-w-8 text-center"
        >
          {`${index + 1} / ${COVERS.length}`}
        </Text>
        <IconButton icon="chevron-right" label={t.nextCollection} onPress={() => step(1)} />
      </View>
      <PeekingPager
        pages={COVERS}
        share={0.85}
        aspectRatio={COVER_ASPECT}
        index={index}
        onIndexChange={setIndex}
        renderPage={(category, place) => (
          <Touchable
            aria-hidden={place !== index}
            tabIndex={place === index ? 0 : -1}
            onPress={() => openCategory(category)}
          >
            <Cover category={category} />
          </Touchable>
        )}
      />
    </View>
  );
}
