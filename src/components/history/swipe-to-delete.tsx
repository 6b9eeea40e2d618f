import { useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useMessages } from '@/hooks/use-messages';
import { HISTORY } from '@/i18n/history';

const DELETES_AFTER = 110;

interface SwipeToDeleteProps {
  enabled: boolean;
  onDrag: () => void;
  /** The row slides back when this gives false. */
  onDelete: () => Promise<boolean>;
  children: ReactNode;
}

function Behind(): ReactElement {
  return (
    <View aria-hidden className="flex-1 flex-row items-center justify-end gap-2 bg-danger-soft px-5">
      <Icon name="trash-can-outline" tone="danger" />
      <Text weight="semibold" tone="danger">
        {useMessages(HISTORY).delete}
      </Text>
    </View>
  );
}

const renderBehind = (): ReactElement => <Behind />;

export function SwipeToDelete({ enabled, onDrag, onDelete, children }: SwipeToDeleteProps): ReactElement {
  const swipeable = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      ref={swipeable}
      enabled={enabled}
      rightThreshold={DELETES_AFTER}
      overshootRight={false}
      renderRightActions={renderBehind}
      onSwipeableOpenStartDrag={onDrag}
      onSwipeableOpen={() => void onDelete().then((isGone) => isGone || swipeable.current?.close())}
    >
      {children}
    </Swipeable>
  );
}
