import { router } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { SectionList } from 'react-native';
import { TabHeader } from '@/components/shell/tab-header';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { LoadingState } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { GUTTER } from '@/config/theme';
import { useGenerations } from '@/hooks/use-generations';
import { useLanguage } from '@/hooks/use-messages';
import { useUndoableDelete } from '@/hooks/use-undoable-delete';
import { COMMON } from '@/i18n/common';
import { HISTORY } from '@/i18n/history';
import { SHELL } from '@/i18n/shell';
import { groupByDay } from './group-by-day';
import { HistoryRow } from './history-row';
import { RecordsTrouble } from './records-trouble';
import { SelectionBar } from './selection-bar';

/** History opens with this many, however long it is, and doubles that as the user scrolls. */
const FIRST_PAGE = 20;

export function HistoryScreen(): ReactElement {
  const language = useLanguage();
  const t = HISTORY[language];
  const title = SHELL[language].tabs.history;
  const [limit, setLimit] = useState(FIRST_PAGE);
  const { generations, loading, failure, retry } = useGenerations({ limit });
  const remove = useUndoableDelete();
  /** Null outside select mode. */
  const [picked, setPicked] = useState<string[] | null>(null);
  const toggle = useCallback((id: string) => {
    setPicked((ids) => (ids?.includes(id) ? ids.filter((other) => other !== id) : [...(ids ?? []), id]));
  }, []);

  if (generations.length === 0) {
    if (picked) setPicked(null);
    return (
      <Screen inTabs backdrop={!loading} header={<TabHeader title={title} />}>
        {failure ? (
          <RecordsTrouble failure={failure} retry={retry} />
        ) : loading ? (
          <LoadingState />
        ) : (
          <EmptyState icon="image-multiple-outline" {...t.empty}>
            <Button label={COMMON[language].browseStyles} onPress={() => router.navigate('/styles')} />
          </EmptyState>
        )}
      </Screen>
    );
  }

  const modeButton = (
    <Button
      compact
      variant="outline"
      label={picked ? t.done : t.select}
      onPress={() => setPicked(picked ? null : [])}
    />
  );
  return (
    <Screen
      inTabs
      scroll={false}
      header={<TabHeader title={title} actions={modeButton} />}
      footer={
        picked && (
          <SelectionBar
            ids={picked}
            onDelete={() => void remove(picked).then((isGone) => isGone && setPicked(null))}
          />
        )
      }
    >
      <SectionList
        sections={groupByDay(generations, language)}
        keyExtractor={({ id }) => id}
        stickySectionHeadersEnabled
        windowSize={7}
        contentContainerStyle={{ paddingBottom: GUTTER }}
        onEndReached={() => generations.length === limit && setLimit(2 * limit)}
        renderSectionHeader={({ section }) => (
          <Text role="heading" aria-level={2} weight="bold" className="bg-canvas px-4 pb-1 pt-3">
            {section.title}
          </Text>
        )}
        renderItem={({ item }) => (
          <HistoryRow
            generation={item}
            selected={picked?.includes(item.id)}
            onToggle={toggle}
            onDelete={remove}
          />
        )}
      />
    </Screen>
  );
}
