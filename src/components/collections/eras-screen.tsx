import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { stylesOfEra } from '@/catalogue/collections';
import { styleText } from '@/catalogue/styles';
import { ERAS, type Era } from '@/catalogue/types';
import { StyleRow } from '@/components/catalogue/style-row';
import { Text } from '@/components/ui/text';
import { useLanguage, useMessages } from '@/hooks/use-messages';
import { ERA_MESSAGES } from '@/i18n/eras';
import { STYLE_TERMS } from '@/i18n/style-terms';
import { CollectionPage } from './collection-page';
import { Poster } from './collection-theme';
import { EraLink } from './era-link';
import { Motif } from './motif';
import { Timeline } from './timeline';

function turnTo(era: Era): void {
  router.setParams({ era: String(era) });
}

export function ErasScreen({ era }: { era: Era }): ReactElement {
  const t = useMessages(ERA_MESSAGES);
  const terms = useMessages(STYLE_TERMS);
  const language = useLanguage();
  const { title, introduction } = t.decades[era];
  const next = ERAS[(ERAS.indexOf(era) + 1) % ERAS.length];

  return (
    <CollectionPage
      collection={era}
      title={t.title}
      switcher={<Timeline era={era} onChange={turnTo} />}
      styles={stylesOfEra(era)}
      layout="rows"
      renderStyle={(style) => (
        <StyleRow hairstyle={style}>
          <Text variant="small">{styleText(style, language).origin}</Text>
        </StyleRow>
      )}
      closing={
        <EraLink
          era={next}
          label={`${next > era ? t.next : t.again} · ${terms.era(next)}`}
          onPress={() => turnTo(next)}
        />
      }
    >
      <Poster collection={era} className="gap-1.5 px-5 pb-5 pt-4">
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <Text
              weight="bold"
              maxFontSizeMultiplier={1}
              className="text-5xl leading-[54px] tracking-tighter"
            >
              {era}
              <Text
                weight="bold"
                maxFontSizeMultiplier={1}
                className="text-2xl leading-[54px] tracking-normal"
              >
                {t.decadeSuffix}
              </Text>
            </Text>
          </View>
          <Motif of={era} size={68} />
        </View>
        <Text role="heading" aria-level={2} variant="title">
          {title}
        </Text>
        <Text>{introduction}</Text>
      </Poster>
    </CollectionPage>
  );
}
