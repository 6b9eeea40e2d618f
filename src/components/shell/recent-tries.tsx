import type { Href } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StoredPicture } from '@/components/history/stored-picture';
import { Icon } from '@/components/ui/icon';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useGenerations } from '@/hooks/use-generations';
import { useLookName } from '@/hooks/use-look-name';
import { useMessages } from '@/hooks/use-messages';
import { SHELL } from '@/i18n/shell';

export function RecentTries({ onOpen }: { onOpen: (href: Href) => void }): ReactElement {
  const t = useMessages(SHELL);
  const nameOf = useLookName();
  const { generations, loading } = useGenerations({ limit: 4 });
  const isEmpty = generations.length === 0;
  return (
    <View className="gap-2">
      <SectionHeader
        title={t.recent}
        action={isEmpty ? undefined : { label: t.seeAll, onPress: () => onOpen('/history') }}
        className="min-h-11"
      />
      {isEmpty && !loading && (
        <Text variant="small" tone="muted">
          {t.noRecent}
        </Text>
      )}
      {generations.map((generation) => (
        <Touchable
          key={generation.id}
          onPress={() => onOpen({ pathname: '/result', params: { id: generation.id } })}
          className="flex-row items-center gap-3"
        >
          <StoredPicture path={generation.thumbnailPath} className="h-16 w-12 rounded-photo" />
          <Text weight="semibold" className="flex-1">
            {nameOf(generation)}
          </Text>
          <Icon name="chevron-right" tone="muted" />
        </Touchable>
      ))}
    </View>
  );
}
