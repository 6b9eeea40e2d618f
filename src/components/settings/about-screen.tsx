import type { ReactElement } from 'react';
import { View } from 'react-native';
import { NotFound } from '@/components/shell/not-found';
import { IconDisc } from '@/components/ui/icon';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useLanguage } from '@/hooks/use-messages';
import { DISCLAIMER } from '@/i18n/about/disclaimer';
import { LICENCES } from '@/i18n/about/licences';
import { PRIVACY } from '@/i18n/about/privacy';
import { TERMS } from '@/i18n/about/terms';
import { SETTINGS } from '@/i18n/settings';
import { ABOUT_PAGES } from './about-pages';
import { LicenceList } from './licence-list';
import { Section } from './section';

const WORDING = { disclaimer: DISCLAIMER, terms: TERMS, privacy: PRIVACY, licences: LICENCES };

export function AboutScreen({ page }: { page: string }): ReactElement {
  const language = useLanguage();
  const found = ABOUT_PAGES.find((each) => each.page === page);
  if (!found) return <NotFound />;

  const wording = WORDING[found.page][language];
  return (
    <Screen backdrop title={SETTINGS[language].pages[found.page]}>
      <View className="gap-3 rounded-card bg-surface p-4 shadow-sm shadow-scrim/10">
        <IconDisc name={found.icon} tint={found.tint} size={48} />
        <Text variant="action">{wording.lead}</Text>
      </View>
      {'sections' in wording ? (
        wording.sections.map(({ heading, body }) => (
          <Section key={heading} title={heading}>
            <Text>{body}</Text>
          </Section>
        ))
      ) : (
        <LicenceList />
      )}
    </Screen>
  );
}
