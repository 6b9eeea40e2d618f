import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useMessages } from '@/hooks/use-messages';
import { useRecordsQuery } from '@/hooks/use-records-query';
import { COMMON } from '@/i18n/common';
import { SETTINGS } from '@/i18n/settings';
import { STORAGE, wordTrouble } from '@/i18n/storage';
import { measureStorage } from '@/services/records';
import { formatBytes } from '@/utils/format-bytes';

export function StorageSetting(): ReactElement {
  const t = useMessages(SETTINGS);
  const { loading } = useMessages(COMMON);
  const { troubles } = useMessages(STORAGE);
  const { value, failure } = useRecordsQuery(measureStorage);

  if (failure) return <Notice icon="folder-alert-outline" tint="info" {...wordTrouble(troubles, failure)} />;
  return (
    <ListRow
      icon="image-multiple-outline"
      tint="accent"
      label={t.storage}
      detail={value ? t.tries(value.generations) : loading}
      trailing={value && <Text weight="semibold">{formatBytes(value.bytes)}</Text>}
    />
  );
}
