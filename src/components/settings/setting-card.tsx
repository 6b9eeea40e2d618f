import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow } from '@/components/ui/list-row';

/** A row with its control underneath. */
export function SettingCard({
  children,
  ...row
}: ComponentProps<typeof ListRow> & { children: ReactNode }): ReactElement {
  return (
    <View className="rounded-row bg-fill">
      <ListRow {...row} />
      <View className="px-3 pb-3">{children}</View>
    </View>
  );
}
