import type { ReactElement } from 'react';
import { View } from 'react-native';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { Chip, ChipRow } from '@/components/ui/chip';
import { TextField } from '@/components/ui/text-field';
import type { CardEditing } from '@/hooks/use-card-draft';
import { useLanguage, useMessages } from '@/hooks/use-messages';
import { CARD, CARD_EDITOR } from '@/i18n/order-card';
import type { CardField, Phrase } from '@/types/order-card';
import { FIELD_LIMIT, hasPhrase } from '@/utils/card-draft';

interface CardFieldEditorProps {
  field: CardField;
  phrases: Phrase[];
  editing: CardEditing;
  onFocus: () => void;
  /** Gives the field's distance from the top of the page. */
  onPlaced: (y: number) => void;
}

export function CardFieldEditor({
  field,
  phrases,
  editing,
  onFocus,
  onPlaced,
}: CardFieldEditorProps): ReactElement {
  const t = useMessages(CARD_EDITOR);
  const language = useLanguage();
  const text = editing.draft[field];
  return (
    <View className="gap-2" onLayout={(event) => onPlaced(event.nativeEvent.layout.y)}>
      <TextField
        multiline
        label={CARD[language].fields[field]}
        placeholder={t.placeholders[field]}
        note={`${countGraphemes(text)}/${FIELD_LIMIT}`}
        error={editing.fullField === field ? t.full(FIELD_LIMIT) : undefined}
        value={text}
        onChangeText={(typed) => editing.type(field, typed)}
        onFocus={onFocus}
        className="max-h-44 web:[field-sizing:content]"
      />
      <ChipRow className="-mx-4">
        {phrases.map((phrase) => {
          const selected = hasPhrase(editing.draft, field, phrase);
          return (
            <Chip
              key={phrase.en}
              label={phrase[language].replace(/[.。]$/, '')}
              icon={selected ? 'check' : 'plus'}
              selected={selected}
              onPress={() => editing.toggle(field, phrase)}
              className="pl-3"
            />
          );
        })}
      </ChipRow>
    </View>
  );
}
