import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import type { Style } from '@/catalogue/types';
import { browse, openStyle } from '@/components/catalogue/links';
import { StylePicture } from '@/components/catalogue/style-picture';
import { StyleSearchField } from '@/components/catalogue/style-search-field';
import { StyleTag } from '@/components/catalogue/style-tag';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useMessages } from '@/hooks/use-messages';
import { useStyleSearch } from '@/hooks/use-style-search';
import { useStyleText } from '@/hooks/use-style-text';
import { CATALOGUE } from '@/i18n/catalogue';
import { HOME } from '@/i18n/home';
import { SHELL } from '@/i18n/shell';

const SUGGESTIONS = 3;
const PILL = 'grow gap-1 border-0 bg-fill-strong px-1.5';

function Shortcuts(): ReactElement {
  const t = useMessages(HOME);
  const { tabs } = useMessages(SHELL);
  return (
    <View className="flex-row flex-wrap gap-1.5">
      <Chip label={t.catalogue} icon="view-grid-outline" onPress={() => browse()} className={PILL} />
      <Chip
        label={tabs.finder}
        icon="compass-outline"
        onPress={() => router.navigate('/finder')}
        className={PILL}
      />
      <Chip
        label={tabs.history}
        icon="clock-outline"
        onPress={() => router.navigate('/history')}
        className={PILL}
      />
    </View>
  );
}

function Suggestion({ hairstyle }: { hairstyle: Style }): ReactElement {
  const { name } = useStyleText(hairstyle);
  return (
    <Touchable onPress={() => openStyle(hairstyle)} className="flex-row items-center gap-3 px-1">
      <StylePicture hairstyle={hairstyle} className="w-11" />
      <View className="flex-1">
        <Text weight="semibold">{name}</Text>
        <StyleTag hairstyle={hairstyle} />
      </View>
      <Icon name="chevron-right" tone="muted" />
    </Touchable>
  );
}

function Suggestions({ query, onSeeAll }: { query: string; onSeeAll: () => void }): ReactElement {
  const t = useMessages(HOME);
  const { noMatch } = useMessages(CATALOGUE);
  const found = useStyleSearch(query);
  if (found?.length === 0) {
    return (
      <Text role="status" tone="muted" className="py-2.5 text-center">
        {noMatch.title}
      </Text>
    );
  }
  return (
    <>
      {found?.slice(0, SUGGESTIONS).map((style) => (
        <Suggestion key={style.id} hairstyle={style} />
      ))}
      <Button compact label={t.allResults} onPress={onSeeAll} />
    </>
  );
}

export function SearchCard(): ReactElement {
  const [query, setQuery] = useState('');

  function seeAll(): void {
    Keyboard.dismiss();
    browse({ query });
    setQuery('');
  }

  return (
    <View className="mx-4 mb-5 mt-2 gap-2 rounded-card bg-surface p-2 shadow-md shadow-scrim/10">
      <StyleSearchField value={query} onChangeText={setQuery} onSubmitEditing={seeAll} />
      {query.trim() === '' ? <Shortcuts /> : <Suggestions query={query} onSeeAll={seeAll} />}
    </View>
  );
}
