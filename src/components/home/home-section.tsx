import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Category } from '@/catalogue/types';
import { openCategory } from '@/components/catalogue/links';
import { SectionHeader } from '@/components/ui/section-header';
import { useMessages } from '@/hooks/use-messages';
import { CATALOGUE } from '@/i18n/catalogue';
import { COLLECTIONS } from '@/i18n/collections';
import { STYLE_TERMS } from '@/i18n/style-terms';

interface HomeSectionProps {
  title: string;
  subtitle?: string;
  onSeeAll?: () => void;
  children: ReactNode;
}

export function HomeSection({ onSeeAll, children, ...heading }: HomeSectionProps): ReactElement {
  const t = useMessages(CATALOGUE);
  return (
    <View className="gap-3 py-4">
      <SectionHeader
        {...heading}
        action={onSeeAll && { label: t.seeAll, onPress: onSeeAll }}
        className="pl-4 pr-3"
      />
      {children}
    </View>
  );
}

export function CategorySection({
  category,
  children,
}: {
  category: Category;
  children: ReactNode;
}): ReactElement {
  const { taglines } = useMessages(COLLECTIONS);
  const terms = useMessages(STYLE_TERMS);
  return (
    <HomeSection
      title={terms.category[category]}
      subtitle={taglines[category]}
      onSeeAll={() => openCategory(category)}
    >
      {children}
    </HomeSection>
  );
}
