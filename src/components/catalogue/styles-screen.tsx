import type { FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Style } from '@/catalogue/types';
import { TabHeader } from '@/components/shell/tab-header';
import { Chip } from '@/components/ui/chip';
import { Screen } from '@/components/ui/screen';
import { LoadingState } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { afterPaint } from '@/hooks/after-paint';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useBrowsedStyles } from '@/hooks/use-browsed-styles';
import { useMessages } from '@/hooks/use-messages';
import { CATALOGUE } from '@/i18n/catalogue';
import { SHELL } from '@/i18n/shell';
import { STYLE_TERMS } from '@/i18n/style-terms';
import { useBrowsing } from '@/stores/browsing';
import { usePreferences } from '@/stores/preferences';
import { useSearchIndex } from '@/stores/search-index';
import { FilterBar } from './filter-bar';
import { NoStyles } from './no-styles';
import { StyleList } from './style-list';
import { StyleSearchField } from './style-search-field';
import { OtherTags, TagControl } from './tag-control';

const Header = memo(function Header({ favouriteCount }: { favouriteCount: number }): ReactElement {
  const t = useMessages(CATALOGUE);
  const { tabs } = useMessages(SHELL);
  const favouritesOnly = useBrowsing((browsing) => browsing.favouritesOnly);
  const refine = useBrowsing((browsing) => browsing.refine);
  return (
    <TabHeader
      title={tabs.styles}
      actions={
        <Chip
          label={t.favourites}
          icon={favouritesOnly ? 'heart' : 'heart-outline'}
          count={favouriteCount || undefined}
          selected={favouritesOnly}
          onPress={() => refine({ favouritesOnly: !favouritesOnly })}
          className="mr-1 shrink"
        />
      }
    />
  );
});

export function StylesScreen(): ReactElement {
  const t = useMessages(CATALOGUE);
  const terms = useMessages(STYLE_TERMS);
  const { query, filters, favouritesOnly, refine, startOver } = useBrowsing();
  const { tag, setTag } = usePreferences();
  const { ready, shown, candidates, favouriteCount, hiddenByTag } = useBrowsedStyles();
  const list = useRef<FlashListRef<Style>>(null);

  const narrowed = query !== '' || favouritesOnly || tag !== 'all' || Object.values(filters).some(Boolean);
  const withUnisex = (tag === 'men' || tag === 'women') && shown.some((style) => style.gender === 'unisex');
  const count = terms.styleCount(shown.length);

  useAnnouncement(ready && narrowed ? count : undefined);
  useEffect(() => afterPaint(useSearchIndex.getState().load), []);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, filters, favouritesOnly, tag]);

  function clear(): void {
    startOver();
    setTag('all');
  }

  return (
    <Screen inTabs scroll={false} header={<Header favouriteCount={favouriteCount} />}>
      <View className="gap-2 pb-2">
        <View className="px-4">
          <StyleSearchField value={query} onChangeText={(text) => refine({ query: text })} />
        </View>
        <FilterBar candidates={candidates} />
      </View>
      <StyleList
        ref={list}
        styles={shown}
        header={
          <>
            <TagControl />
            {shown.length > 0 && (
              <View className="min-h-11 flex-row items-center gap-3">
                <Text role="status" variant="small" tone="muted" className="flex-1 py-2">
                  {withUnisex ? t.unisexIncluded(count) : count}
                </Text>
                {narrowed && (
                  <Touchable onPress={clear} className="justify-center">
                    <Text variant="small" weight="semibold" tone="accent">
                      {t.clearFilters}
                    </Text>
                  </Touchable>
                )}
              </View>
            )}
          </>
        }
        footer={
          <>
            <OtherTags hidden={hiddenByTag} />
            {shown.length === 0 && (
              <View role="status">{ready ? <NoStyles onClear={clear} /> : <LoadingState />}</View>
            )}
          </>
        }
      />
    </Screen>
  );
}
