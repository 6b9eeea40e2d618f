import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { MOST_LOOKS } from '@/hooks/use-looks';
import { useMessages } from '@/hooks/use-messages';
import { HISTORY } from '@/i18n/history';

export function SelectionBar({ ids, onDelete }: { ids: string[]; onDelete: () => void }): ReactElement {
  const t = useMessages(HISTORY);
  const canCompare = ids.length > 1 && ids.length <= MOST_LOOKS;
  return (
    <View className="gap-2 pb-1">
      <Text role="status" variant="small" tone="muted" className="text-center">
        {canCompare ? t.selected(ids.length) : `${t.selected(ids.length)} · ${t.compareHint}`}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Button
          compact
          variant="destructive"
          icon="trash-can-outline"
          label={t.delete}
          disabled={ids.length === 0}
          onPress={onDelete}
          className="grow"
        />
        <Button
          compact
          icon="view-grid-outline"
          label={t.compare}
          disabled={!canCompare}
          onPress={() => router.push({ pathname: '/compare', params: { ids: ids.join() } })}
          className="grow-[2]"
        />
      </View>
    </View>
  );
}
