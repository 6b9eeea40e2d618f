import type { ReactElement } from 'react';
import { View } from 'react-native';
import { stylesIn } from '@/catalogue/collections';
import type { Style } from '@/catalogue/types';
import { StyleCard } from '@/components/catalogue/style-card';
import { Text } from '@/components/ui/text';
import { useMessages } from '@/hooks/use-messages';
import { COLLECTIONS } from '@/i18n/collections';
import { STYLE_TERMS } from '@/i18n/style-terms';
import { classNames } from '@/utils/class-names';
import { CollectionPage } from './collection-page';
import { Poster } from './collection-theme';
import { Motif } from './motif';
import { PictureFan } from './picture-fan';
import { SurpriseButton } from './surprise-button';

const TILTS = ['-rotate-2', 'rotate-2', 'rotate-1', '-rotate-3', '-rotate-1'];

/** A photo-booth print, dropped a little askew. */
function renderPrint(style: Style, place: number): ReactElement {
  return (
    <View
      className={classNames(
        'mt-1 rounded-card border-2 border-primary bg-surface p-2',
        TILTS[place % TILTS.length],
      )}
    >
      <StyleCard hairstyle={style} />
    </View>
  );
}

export function PlayfulScreen({ category }: { category: 'fun' | 'creative' }): ReactElement {
  const t = useMessages(COLLECTIONS);
  const terms = useMessages(STYLE_TERMS);
  const styles = stylesIn(category);
  return (
    <CollectionPage
      collection={category}
      title={terms.category[category]}
      styles={styles}
      renderStyle={renderPrint}
    >
      <Poster collection={category} className="gap-2 rounded-bar p-5">
        <Motif of={category} size={52} className="absolute left-3 top-4 -rotate-12" />
        <Motif of={category} size={44} className="absolute right-2 top-4 rotate-12" />
        <PictureFan
          styles={styles.filter((style) => style.isCreative)}
          className="w-2/3 max-w-72 self-center"
        />
        <Text
          role="heading"
          aria-level={2}
          variant="display"
          maxFontSizeMultiplier={1.3}
          className="mt-1 text-center tracking-tight"
        >
          {t.taglines[category]}
        </Text>
        <Text className="text-center">{t.introductions[category]}</Text>
        <SurpriseButton styles={styles} className="mt-2" />
      </Poster>
    </CollectionPage>
  );
}
