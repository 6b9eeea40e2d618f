import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Picture } from '@/components/ui/picture';
import { Text } from '@/components/ui/text';
import { stylePicture } from '@/config/style-pictures';
import { useMessages } from '@/hooks/use-messages';
import { STORE } from '@/i18n/store';

/** Says why Try led here. */
export function WaitingStyle({ id, name }: { id: string; name: string }): ReactElement {
  const t = useMessages(STORE).waiting;
  return (
    <View accessible className="flex-row items-center gap-3 rounded-card bg-fill p-3">
      <Picture source={stylePicture(id)} className="h-16 w-12 rounded-photo" />
      <View className="flex-1">
        <Text weight="semibold">{t.title}</Text>
        <Text variant="small" tone="muted">
          {t.message(name)}
        </Text>
      </View>
    </View>
  );
}
