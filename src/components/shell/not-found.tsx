import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useMessages } from '@/hooks/use-messages';
import { SHELL } from '@/i18n/shell';

export function NotFound(): ReactElement {
  const t = useMessages(SHELL);
  return (
    <Screen backdrop>
      <EmptyState icon="map-marker-question-outline" {...t.notFound}>
        <Button label={t.goHome} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
