import type { ReactElement } from 'react';
import { View } from 'react-native';
import { stylesIn } from '@/catalogue/collections';
import type { Style } from '@/catalogue/types';
import { openStyle } from '@/components/catalogue/links';
import { StyleMarks } from '@/components/catalogue/style-marks';
import { StylePicture } from '@/components/catalogue/style-picture';
import { StyleTag } from '@/components/catalogue/style-tag';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { COLLECTION_COLOURS } from '@/config/collection-colours';
import { useLanguage, useMessages } from '@/hooks/use-messages';
import { useStyleText } from '@/hooks/use-style-text';
import { COLLECTIONS } from '@/i18n/collections';
import { STYLE_TERMS } from '@/i18n/style-terms';
import { classNames } from '@/utils/class-names';
import { CollectionPage } from './collection-page';
import { Poster } from './collection-theme';
import { Motif } from './motif';

const HIGHLIGHTER = { backgroundColor: COLLECTION_COLOURS.individual.bright };

/** A print pasted into a fanzine, on alternate sides of the page. */
function Cutting({ hairstyle, place }: { hairstyle: Style; place: number }): ReactElement {
  const { name, description } = useStyleText(hairstyle);
  const onLeft = place % 2 === 0;
  return (
    <Touchable
      testID={`style-${hairstyle.id}`}
      onPress={() => openStyle(hairstyle)}
      className={classNames('items-center gap-5 py-3', onLeft ? 'flex-row-reverse pl-1' : 'flex-row pr-2')}
    >
      <View className="flex-1 gap-1">
        <View aria-hidden className="-rotate-3 self-start px-2" style={HIGHLIGHTER}>
          <Text variant="title" tone="paper-ink">
            {String(place + 1).padStart(2, '0')}
          </Text>
        </View>
        <Text variant="title" className="mt-1 leading-6 tracking-tight">
          {name}
        </Text>
        <StyleTag hairstyle={hairstyle} />
        <Text variant="small">{description}</Text>
      </View>
      <View className={classNames('w-[46%]', onLeft ? '-rotate-2' : 'rotate-2')}>
        <View className="absolute left-2 top-2 h-full w-full bg-primary" />
        <StylePicture hairstyle={hairstyle} className="rounded-none border-2 border-scrim" />
        <StyleMarks hairstyle={hairstyle} />
      </View>
    </Touchable>
  );
}

export function IndividualScreen(): ReactElement {
  const t = useMessages(COLLECTIONS);
  const terms = useMessages(STYLE_TERMS);
  const language = useLanguage();
  return (
    <CollectionPage
      collection="individual"
      title={terms.category.individual}
      styles={stylesIn('individual')}
      layout="rows"
      renderStyle={(style, place) => <Cutting hairstyle={style} place={place} />}
    >
      <Poster collection="individual" className="gap-4 rounded-none border-b-8 border-ink p-5">
        <View className="flex-row items-center gap-1">
          <Text
            role="heading"
            aria-level={2}
            variant="display"
            maxFontSizeMultiplier={1}
            className={classNames(
              'flex-1 uppercase tracking-tighter',
              language === 'ja' ? 'text-[28px] leading-9' : 'leading-[38px]',
            )}
          >
            {t.taglines.individual}
          </Text>
          <Motif of="individual" size={72} />
        </View>
        <Text tone="on-scrim">{t.introductions.individual}</Text>
      </Poster>
    </CollectionPage>
  );
}
