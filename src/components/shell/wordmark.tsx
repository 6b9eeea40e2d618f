import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Picture } from '@/components/ui/picture';
import { Text } from '@/components/ui/text';
import { BRAND_MARK } from '@/config/brand-pictures';
import { APP_NAME } from '@/i18n/shell';

export function Wordmark(): ReactElement {
  return (
    <View className="grow flex-row items-center gap-2">
      <Picture source={BRAND_MARK} className="h-8 w-8" />
      <Text variant="title" language="en">
        {APP_NAME}
      </Text>
    </View>
  );
}
