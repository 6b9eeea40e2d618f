import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { RecordsTrouble } from '@/components/history/records-trouble';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { LoadingState } from '@/components/ui/spinner';
import { useMessages } from '@/hooks/use-messages';
import type { QueryState } from '@/hooks/use-records-query';
import { COMMON } from '@/i18n/common';
import { RESULT } from '@/i18n/result';

function Reason({ loading, failure, retry }: QueryState): ReactElement {
  const t = useMessages(RESULT);
  const common = useMessages(COMMON);
  if (failure) return <RecordsTrouble failure={failure} retry={retry} />;
  if (loading) return <LoadingState />;
  return (
    <EmptyState icon="image-off-outline" {...t.gone}>
      <Button label={common.browseStyles} onPress={() => router.dismissTo('/styles')} />
    </EmptyState>
  );
}

/** Stands in for a screen whose try-on is still loading, cannot be read or no longer exists. */
export function NoResult(query: QueryState): ReactElement {
  return (
    <Screen>
      <Reason {...query} />
    </Screen>
  );
}
