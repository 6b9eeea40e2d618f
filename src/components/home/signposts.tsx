import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { stylesForAge, stylesIn } from '@/catalogue/collections';
import { AGE_GROUPS, ERAS, FAMILIES, type AgeGroup } from '@/catalogue/types';
import { browse, openAgeGroup, openCategory, openEra } from '@/components/catalogue/links';
import { StylePicture } from '@/components/catalogue/style-picture';
import { Poster } from '@/components/collections/collection-theme';
import { Motif } from '@/components/collections/motif';
import { PictureFan } from '@/components/collections/picture-fan';
import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useMessages } from '@/hooks/use-messages';
import { useTaggedStyles } from '@/hooks/use-tagged-styles';
import { COLLECTIONS } from '@/i18n/collections';
import { ERA_MESSAGES } from '@/i18n/eras';
import { HOME } from '@/i18n/home';
import { STYLE_TERMS } from '@/i18n/style-terms';
import { CategorySection, HomeSection } from './home-section';

export function DecadeSignposts(): ReactElement {
  const { decades } = useMessages(ERA_MESSAGES);
  const terms = useMessages(STYLE_TERMS);
  return (
    <CategorySection category="retro">
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="gap-3 px-4">
        {ERAS.map((era) => (
          <Touchable key={era} onPress={() => openEra(era)}>
            <Poster collection={era} className="w-32 grow p-3">
              <Motif of={era} size={76} className="mb-3 mt-1 self-center" />
              <Text variant="title" maxFontSizeMultiplier={1.4}>
                {terms.era(era)}
              </Text>
              <Text variant="caption" weight="semibold" maxFontSizeMultiplier={1.4}>
                {decades[era].title}
              </Text>
            </Poster>
          </Touchable>
        ))}
      </ScrollView>
    </CategorySection>
  );
}

function AgeSignpost({ group }: { group: AgeGroup }): ReactElement {
  const terms = useMessages(STYLE_TERMS);
  // The first is usually on the shelf just above.
  const [, pictured] = useTaggedStyles(stylesForAge(group));
  return (
    <Touchable onPress={() => openAgeGroup(group)} className="flex-1">
      <Poster collection={group} className="grow rounded-t-bar">
        <StylePicture hairstyle={pictured} className="rounded-none" />
        <Text variant="small" weight="bold" maxFontSizeMultiplier={1.3} className="py-2 text-center">
          {terms.ageGroup[group]}
        </Text>
      </Poster>
    </Touchable>
  );
}

export function AgeSignposts(): ReactElement {
  return (
    <CategorySection category="ageGroup">
      <View className="flex-row gap-1.5 px-4">
        {AGE_GROUPS.map((group) => (
          <AgeSignpost key={group} group={group} />
        ))}
      </View>
    </CategorySection>
  );
}

export function IndividualSignpost(): ReactElement {
  const { taglines } = useMessages(COLLECTIONS);
  const terms = useMessages(STYLE_TERMS);
  const styles = useTaggedStyles(stylesIn('individual'));
  return (
    <Touchable onPress={() => openCategory('individual')} className="m-4">
      <Poster collection="individual" className="gap-4 rounded-sheet p-5">
        <PictureFan styles={styles.slice(1)} className="w-full max-w-96 self-center" />
        <View className="flex-row items-end gap-3">
          <View className="flex-1 gap-1">
            <Text weight="semibold" tone="on-scrim">
              {`${terms.category.individual} · ${terms.styleCount(styles.length)}`}
            </Text>
            <Text variant="heading" className="uppercase tracking-tight">
              {taglines.individual}
            </Text>
          </View>
          <Icon name="arrow-right" size={28} />
        </View>
      </Poster>
    </Touchable>
  );
}

export function ShapeSignposts(): ReactElement {
  const t = useMessages(HOME);
  const terms = useMessages(STYLE_TERMS);
  return (
    <HomeSection {...t.shapes}>
      <View className="flex-row flex-wrap gap-2 px-4">
        {FAMILIES.map((family) => (
          <Chip key={family} label={terms.family[family]} onPress={() => browse({ filters: { family } })} />
        ))}
      </View>
    </HomeSection>
  );
}

export function FinderSignpost(): ReactElement {
  const t = useMessages(HOME);
  return (
    <View className="px-4 pb-8 pt-2">
      <ListRow
        icon="compass-outline"
        tint="accent"
        {...t.finder}
        onPress={() => router.navigate('/finder')}
      />
    </View>
  );
}
