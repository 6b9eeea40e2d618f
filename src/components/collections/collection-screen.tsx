import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { stylesIn } from '@/catalogue/collections';
import type { Category } from '@/catalogue/types';
import { Text } from '@/components/ui/text';
import { useMessages } from '@/hooks/use-messages';
import { COLLECTIONS } from '@/i18n/collections';
import { STYLE_TERMS } from '@/i18n/style-terms';
import { AgesScreen } from './ages-screen';
import { CollectionPage } from './collection-page';
import { Cover } from './cover';
import { IndividualScreen } from './individual-screen';
import { PlayfulScreen } from './playful-screen';

export function CollectionScreen({ category }: { category: Category }): ReactElement {
  const t = useMessages(COLLECTIONS);
  const terms = useMessages(STYLE_TERMS);
  switch (category) {
    case 'retro':
      return <Redirect href="/eras" />;
    case 'ageGroup':
      return <AgesScreen />;
    case 'individual':
      return <IndividualScreen />;
    case 'fun':
    case 'creative':
      return <PlayfulScreen category={category} />;
    default:
      return (
        <CollectionPage collection={category} title={terms.category[category]} styles={stylesIn(category)}>
          <Cover category={category} />
          <Text>{t.introductions[category]}</Text>
        </CollectionPage>
      );
  }
}
