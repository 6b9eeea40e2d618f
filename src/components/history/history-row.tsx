import { router } from 'expo-router';
import { memo, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { getStyleName } from '@/catalogue/style-name';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useLanguage } from '@/hooks/use-messages';
import { formatDate } from '@/i18n/dates';
import { HAIR_COLOUR_NAMES } from '@/i18n/hair-colours';
import { HISTORY } from '@/i18n/history';
import { CARD } from '@/i18n/order-card';
import type { Generation } from '@/types/generation';
import { classNames } from '@/utils/class-names';
import { StoredPicture } from './stored-picture';
import { SwipeToDelete } from './swipe-to-delete';

interface HistoryRowProps {
  generation: Generation;
  /** Undefined outside select mode. */
  selected?: boolean;
  onToggle: (id: string) => void;
  onDelete: (ids: string[]) => Promise<boolean>;
}

export const HistoryRow = memo(function HistoryRow({
  generation,
  selected,
  onToggle,
  onDelete,
}: HistoryRowProps): ReactElement {
  const language = useLanguage();
  const t = HISTORY[language];
  const { id, colour } = generation;
  const name = getStyleName(generation.styleId, language);
  const time = formatDate(generation.createdAt, 'time', language);
  const isSelecting = selected !== undefined;
  // A browser reports a click at the end of a swipe with the mouse.
  const wasDragged = useRef(false);
  const unlessDragged = (action: () => void) => (): void => {
    if (!wasDragged.current) action();
  };
  const onPressIn = (): void => {
    wasDragged.current = false;
  };

  return (
    <SwipeToDelete
      enabled={!isSelecting}
      onDrag={() => (wasDragged.current = true)}
      onDelete={() => onDelete([id])}
    >
      <View className={classNames('flex-row items-center', selected ? 'bg-fill-strong' : 'bg-canvas')}>
        <Touchable
          role={isSelecting ? 'checkbox' : 'button'}
          aria-checked={selected}
          onPressIn={onPressIn}
          onPress={unlessDragged(() =>
            isSelecting ? onToggle(id) : router.push({ pathname: '/result', params: { id } }),
          )}
          onLongPress={unlessDragged(() => onToggle(id))}
          className={classNames(
            'flex-1 select-none flex-row items-center gap-3 py-2 pl-4',
            isSelecting && 'pr-4',
          )}
        >
          <StoredPicture
            path={generation.thumbnailPath}
            className="h-[84px] w-16 rounded-photo bg-fill-strong"
          />
          <View className="flex-1 gap-0.5">
            <Text weight="semibold">{name}</Text>
            <Text variant="small" tone="muted">
              {colour === 'keep' ? time : `${time} · ${HAIR_COLOUR_NAMES[language][colour]}`}
            </Text>
            {generation.hasCard && (
              <Badge tint="accent" icon="card-text-outline" label={CARD[language].title} className="mt-1" />
            )}
          </View>
          {isSelecting && (
            <Icon
              name={selected ? 'check-circle' : 'circle-outline'}
              tone={selected ? 'ink' : 'muted'}
              size={24}
            />
          )}
        </Touchable>
        {!isSelecting && (
          <IconButton
            icon="trash-can-outline"
            tone="muted"
            label={t.deleteOne(name)}
            onPressIn={onPressIn}
            onPress={unlessDragged(() => void onDelete([id]))}
            className="mr-1.5"
          />
        )}
      </View>
    </SwipeToDelete>
  );
});
