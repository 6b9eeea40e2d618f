import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Icon, type IconName } from '@/components/ui/icon';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useMessages } from '@/hooks/use-messages';
import { useSaveAndShare } from '@/hooks/use-save-and-share';
import { RESULT } from '@/i18n/result';
import type { Generation } from '@/types/generation';
import { AnotherStyleButton } from './another-style-button';
import { ExportSheet, type ExportAction } from './export-sheet';

interface RoundActionProps {
  icon: IconName;
  label: string;
  busy?: boolean;
  onPress: () => void;
}

function RoundAction({ icon, label, busy, onPress }: RoundActionProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={busy}
      onPress={onPress}
      className="flex-1 items-center gap-1"
    >
      <View className="h-12 w-12 items-center justify-center rounded-full bg-fill-strong">
        {busy ? <Spinner /> : <Icon name={icon} />}
      </View>
      <Text variant="caption" weight="semibold" className="text-center">
        {label}
      </Text>
    </Touchable>
  );
}

export function ResultActions({ generation }: { generation: Generation }): ReactElement {
  const t = useMessages(RESULT);
  const exporter = useSaveAndShare();
  const [asking, setAsking] = useState<ExportAction | null>(null);
  const { id } = generation;
  return (
    <View className="gap-2">
      <View className="mb-1 flex-row">
        <RoundAction
          icon="tray-arrow-down"
          label={t.save}
          busy={exporter.busy === 'save'}
          onPress={() => setAsking('save')}
        />
        <RoundAction
          icon="export-variant"
          label={t.share}
          busy={exporter.busy === 'share'}
          onPress={() => setAsking('share')}
        />
        <RoundAction
          icon="view-grid-plus-outline"
          label={t.compare}
          onPress={() => router.navigate({ pathname: '/compare', params: { ids: id } })}
        />
      </View>
      <Button
        icon="card-text-outline"
        label={t.orderCard}
        onPress={() => router.navigate({ pathname: '/order-card', params: { generation: id } })}
      />
      <AnotherStyleButton generation={generation} />
      <ExportSheet
        generation={generation}
        action={asking}
        exporter={exporter}
        onClose={() => setAsking(null)}
      />
    </View>
  );
}
