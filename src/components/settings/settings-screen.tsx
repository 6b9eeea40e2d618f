import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useMessages } from '@/hooks/use-messages';
import { SETTINGS } from '@/i18n/settings';
import { SHELL } from '@/i18n/shell';
import { useProfile } from '@/stores/profile';
import { ABOUT_PAGES } from './about-pages';
import { ConsentSetting } from './consent-setting';
import { DeleteAll } from './delete-all';
import { Preferences } from './preferences';
import { Section } from './section';
import { StorageSetting } from './storage-setting';

const ID_SUFFIX_LENGTH = 4;

export function SettingsScreen(): ReactElement {
  const t = useMessages(SETTINGS);
  const anonId = useProfile((profile) => profile.anonId);
  return (
    <Screen title={useMessages(SHELL).settings}>
      <Section title={t.yourData}>
        <ConsentSetting />
        <StorageSetting />
      </Section>
      <Section title={t.preferences}>
        <Preferences />
      </Section>
      <Section title={t.about}>
        {ABOUT_PAGES.map(({ page, ...look }) => (
          <ListRow key={page} {...look} label={t.pages[page]} onPress={() => router.push(`/about/${page}`)} />
        ))}
        <ListRow
          icon="information-outline"
          label={t.version}
          trailing={<Text tone="muted">{Constants.expoConfig?.version}</Text>}
        />
        {anonId !== null && (
          <ListRow icon="incognito" label={t.anonId} detail={`•••• ${anonId.slice(-ID_SUFFIX_LENGTH)}`} />
        )}
      </Section>
      <DeleteAll />
    </Screen>
  );
}
