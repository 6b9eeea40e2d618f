import { router } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { RecordsTrouble } from '@/components/history/records-trouble';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { LoadingState } from '@/components/ui/spinner';
import { useMessages } from '@/hooks/use-messages';
import { useRecordsQuery } from '@/hooks/use-records-query';
import { CARD, CARD_EDITOR } from '@/i18n/order-card';
import { findCard, findGeneration } from '@/services/records';
import { EMPTY_DRAFT } from '@/utils/card-draft';
import { CardEditor } from './card-editor';

export function OrderCardScreen({ generationId }: { generationId: string }): ReactElement {
  const t = useMessages(CARD_EDITOR);
  const { title } = useMessages(CARD);
  const load = useCallback(
    () => Promise.all([findGeneration(generationId), findCard(generationId)]),
    [generationId],
  );
  // The editor holds the draft from then on, so its own saves need not load it again.
  const { value, loading, failure, retry } = useRecordsQuery(load, { live: false });
  const [generation, saved] = value ?? [];

  if (generation && !loading) return <CardEditor generation={generation} saved={saved ?? EMPTY_DRAFT} />;
  return (
    <Screen backdrop title={title}>
      {loading ? (
        <LoadingState />
      ) : failure ? (
        <RecordsTrouble failure={failure} retry={retry} />
      ) : (
        <EmptyState icon="image-off-outline" {...t.gone}>
          <Button label={t.openHistory} onPress={() => router.dismissTo('/history')} />
        </EmptyState>
      )}
    </Screen>
  );
}
