import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Picture } from '@/components/ui/picture';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useLanguage, useMessages } from '@/hooks/use-messages';
import { PHOTO } from '@/i18n/photo';
import { SAMPLE_PHOTOS } from '@/services/photo/samples';
import type { PickedFile } from '@/services/photo/types';

export function SampleRow({ onChoose }: { onChoose: (file: PickedFile) => void }): ReactElement | null {
  const t = useMessages(PHOTO);
  const language = useLanguage();
  if (SAMPLE_PHOTOS.length === 0) return null;
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2 rounded-card bg-fill px-3 py-2">
      <Text variant="small" tone="muted">
        {t.samples}
      </Text>
      <View className="flex-row gap-1.5">
        {SAMPLE_PHOTOS.map(({ name, file }) => (
          <Touchable key={file.uri} aria-label={name[language]} onPress={() => onChoose(file)}>
            <Picture source={file.uri} className="h-11 w-11 rounded-full" />
          </Touchable>
        ))}
      </View>
    </View>
  );
}
