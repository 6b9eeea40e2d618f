import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, IconDisc, type IconName } from './icon';
import { Text } from './text';
import type { Tint } from './tones';
import { Touchable } from './touchable';

interface ListRowProps {
  icon: IconName;
  tint?: Tint;
  label: string;
  detail?: string;
  /** Shown at the right, in place of the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
}

const ROW = 'min-h-16 flex-row items-center gap-3 rounded-row bg-fill p-3';

export function ListRow({ icon, tint, label, detail, trailing, onPress }: ListRowProps): ReactElement {
  const content = (
    <>
      <IconDisc name={icon} tint={tint} />
      <View className="flex-1">
        <Text weight="semibold">{label}</Text>
        {detail !== undefined && (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        )}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-right" tone="muted" />)}
    </>
  );
  if (!onPress) return <View className={ROW}>{content}</View>;
  return (
    <Touchable onPress={onPress} className={ROW}>
      {content}
    </Touchable>
  );
}
