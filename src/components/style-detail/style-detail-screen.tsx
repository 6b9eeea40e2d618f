import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { similarStyles } from '@/catalogue/similar';
import { STYLES } from '@/catalogue/styles';
import type { Style } from '@/catalogue/types';
import { openEra } from '@/components/catalogue/links';
import { Shelf } from '@/components/catalogue/shelf';
import { EraLink } from '@/components/collections/era-link';
import { TryButton } from '@/components/try-on/try-button';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { useMessages } from '@/hooks/use-messages';
import { useStyleText } from '@/hooks/use-style-text';
import { CATALOGUE } from '@/i18n/catalogue';
import { STYLE_DETAIL } from '@/i18n/style-detail';
import { STYLE_TERMS } from '@/i18n/style-terms';
import { usePreferences } from '@/stores/preferences';
import { AgeReasons } from './age-reasons';
import { GrowthCheck } from './growth-check';
import { SalonFacts } from './salon-facts';
import { StyleSummary } from './style-summary';
import { StyleViews } from './style-views';

function FavouriteButton({ styleId }: { styleId: string }): ReactElement {
  const t = useMessages(CATALOGUE);
  const { favouriteIds, toggleFavourite } = usePreferences();
  const favourite = favouriteIds.includes(styleId);
  return (
    <IconButton
      role="checkbox"
      aria-checked={favourite}
      label={t.favourite}
      icon={favourite ? 'heart' : 'heart-outline'}
      tone={favourite ? 'danger' : 'ink'}
      onPress={() => toggleFavourite(styleId)}
    />
  );
}

interface SectionProps {
  title: string;
  subtitle?: string;
  children: ReactNode;
}

function Section({ children, ...heading }: SectionProps): ReactElement {
  return (
    <View className="gap-3">
      <SectionHeader {...heading} />
      {children}
    </View>
  );
}

export function StyleDetailScreen({ hairstyle }: { hairstyle: Style }): ReactElement {
  const t = useMessages(STYLE_DETAIL);
  const terms = useMessages(STYLE_TERMS);
  const { styling, origin } = useStyleText(hairstyle);
  const { id, era, isCreative, stylingMinutes } = hairstyle;

  return (
    <Screen
      actions={<FavouriteButton styleId={id} />}
      footer={<TryButton styleId={id} />}
      contentClassName="pt-0"
    >
      <StyleViews hairstyle={hairstyle} />
      <StyleSummary hairstyle={hairstyle} />
      {isCreative ? (
        <Notice icon="party-popper" tint="fun" {...t.creative} />
      ) : (
        <GrowthCheck hairstyle={hairstyle} />
      )}
      <Section title={isCreative ? t.ifReal : t.forHairdresser}>
        <SalonFacts hairstyle={hairstyle} />
      </Section>
      <Section title={t.styling} subtitle={t.stylingTime(stylingMinutes)}>
        <Text>{styling}</Text>
      </Section>
      {era !== null && (
        <Section title={t.origin}>
          <Text>{origin}</Text>
          <EraLink era={era} label={t.exploreEra(terms.era(era))} onPress={() => openEra(era)} />
        </Section>
      )}
      <Section title={t.suggestedFor} subtitle={t.anyAge}>
        <AgeReasons hairstyle={hairstyle} />
      </Section>
      <Section title={t.similar}>
        <View className="-mx-4">
          <Shelf styles={similarStyles(STYLES, hairstyle)} />
        </View>
      </Section>
    </Screen>
  );
}
