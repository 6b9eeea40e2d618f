import type { ReactElement } from 'react';
import { View } from 'react-native';

export function DrawerMenu(_: { onClose: () => void }): ReactElement {
  return <View />;
}
