import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { StoredPicture } from '@/components/history/stored-picture';
import { AnotherStyleButton } from '@/components/result/another-style-button';
import { Button } from '@/components/ui/button';
import { Choice } from '@/components/ui/choice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useGenerations } from '@/hooks/use-generations';
import { MOST_LOOKS } from '@/hooks/use-looks';
import { useLookName } from '@/hooks/use-look-name';
import { useLanguage, useMessages } from '@/hooks/use-messages';
import { formatDate } from '@/i18n/dates';
import { RESULT } from '@/i18n/result';
import type { Generation } from '@/types/generation';

const PAGE = 20;

interface LookPickerProps {
  looks: Generation[];
  onToggle: (id: string) => void;
  onClose: () => void;
}

export function LookPicker({ looks, onToggle, onClose }: LookPickerProps): ReactElement {
  const t = useMessages(RESULT);
  const language = useLanguage();
  const nameOf = useLookName();
  const [limit, setLimit] = useState(PAGE);
  const { generations, loading } = useGenerations({ limit });
  const [first] = looks;
  const others = generations.filter(({ id }) => id !== first.id);
  const isEmpty = !loading && others.length === 0;

  return (
    <Sheet
      open
      title={t.pickerTitle}
      onClose={onClose}
      footer={
        isEmpty ? <AnotherStyleButton generation={first} /> : <Button label={t.done} onPress={onClose} />
      }
    >
      <Text role="status" tone="muted">
        {isEmpty ? t.noEarlierLooks : t.pickerHint(looks.length - 1, MOST_LOOKS - 1)}
      </Text>
      <View className="gap-2">
        {others.map((other) => {
          const chosen = looks.some(({ id }) => id === other.id);
          return (
            <Choice
              key={other.id}
              role="checkbox"
              label={nameOf(other)}
              detail={formatDate(other.createdAt, 'date', language)}
              leading={<StoredPicture path={other.thumbnailPath} className="h-16 w-12 rounded-photo" />}
              selected={chosen}
              disabled={!chosen && looks.length >= MOST_LOOKS}
              onPress={() => onToggle(other.id)}
            />
          );
        })}
        {generations.length === limit && (
          <Button compact variant="quiet" label={t.showOlder} onPress={() => setLimit(limit + PAGE)} />
        )}
      </View>
    </Sheet>
  );
}
