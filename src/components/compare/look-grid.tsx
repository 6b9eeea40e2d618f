import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StoredPicture } from '@/components/history/stored-picture';
import type { Tile } from '@/components/result/collage';
import { Badge } from '@/components/ui/badge';
import { IconDisc } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { GUTTER } from '@/config/theme';
import { MOST_LOOKS } from '@/hooks/use-looks';
import { useMessages } from '@/hooks/use-messages';
import { useViewport } from '@/hooks/use-viewport';
import { RESULT } from '@/i18n/result';
import { clamp } from '@/services/photo/geometry';
import type { Size } from '@/types/size';

const GAP = 8;
const HEADER_AND_FOOTER = 180;

/** Tiles go from 3:4 towards square so that the whole grid fits the screen. */
function useTileSize(count: number): Size {
  const viewport = useViewport();
  const { top, bottom } = useSafeAreaInsets();
  const rows = Math.ceil(count / 2);
  const width = Math.floor((viewport.width - 2 * GUTTER - GAP) / 2);
  const fitting = (viewport.height - top - bottom - HEADER_AND_FOOTER - (rows - 1) * GAP) / rows;
  return { width, height: clamp(fitting, width, (width * 4) / 3) };
}

interface LookGridProps {
  /** The original has no id. */
  tiles: (Tile & { id?: string })[];
  onRemove?: (id: string) => void;
  onAdd: () => void;
}

export function LookGrid({ tiles, onRemove, onAdd }: LookGridProps): ReactElement {
  const t = useMessages(RESULT);
  const hasRoom = tiles.length <= MOST_LOOKS;
  const size = useTileSize(tiles.length + Number(hasRoom));
  return (
    <View className="flex-row flex-wrap justify-center" style={{ gap: GAP }}>
      {tiles.map(({ id, path, label }) => (
        <View key={path} className="overflow-hidden rounded-card" style={size}>
          <StoredPicture path={path} contentPosition={{ top: '30%' }} className="flex-1" />
          <View className="absolute inset-x-2 bottom-2">
            <Badge tint={id ? 'on-scrim' : 'paper-ink'} label={label} className="rounded-row" />
          </View>
          {id !== undefined && (
            <Touchable
              aria-label={label}
              onPress={() => router.push({ pathname: '/result', params: { id } })}
              className="absolute inset-0 active:bg-scrim/20"
            />
          )}
          {id !== undefined && onRemove && (
            <Touchable
              aria-label={t.removeLook(label)}
              onPress={() => onRemove(id)}
              className="absolute right-0 top-0 items-center justify-center"
            >
              <IconDisc name="close" tint="on-scrim" size={30} />
            </Touchable>
          )}
        </View>
      ))}
      {hasRoom && (
        <Touchable
          onPress={onAdd}
          className="grow items-center justify-center gap-2 rounded-card border-2 border-dashed border-line bg-fill p-2"
          style={size}
        >
          <IconDisc name="plus" tint="accent" size={48} />
          <Text weight="semibold" className="text-center">
            {t.addLook}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
