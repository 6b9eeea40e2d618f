import type { ReactElement } from 'react';
import type { TextInputProps } from 'react-native';
import { SearchField } from '@/components/ui/text-field';
import { useMessages } from '@/hooks/use-messages';
import { CATALOGUE } from '@/i18n/catalogue';
import { useSearchIndex } from '@/stores/search-index';

const MAX_QUERY_LENGTH = 80;

export function StyleSearchField(
  input: Pick<TextInputProps, 'value' | 'onChangeText' | 'onSubmitEditing'>,
): ReactElement {
  const t = useMessages(CATALOGUE);
  const load = useSearchIndex((index) => index.load);
  return (
    <SearchField
      label={t.search}
      placeholder={t.searchHint}
      maxLength={MAX_QUERY_LENGTH}
      onFocus={load}
      {...input}
    />
  );
}
