import { Redirect, useNavigation } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { useLookName } from '@/hooks/use-look-name';
import { useMessages } from '@/hooks/use-messages';
import { COMMON } from '@/i18n/common';
import { useTryOn } from '@/stores/try-on';
import { StageProgress } from './stage-progress';
import { StoppedTryOn } from './stopped-try-on';
import { VeiledPhoto } from './veiled-photo';

const STEPS_ON_THE_WAY = ['photo', 'generating'];

/** The Result takes the place of the steps that led to it, so Back returns to the style. */
function useResultWhenDone(id: string | undefined): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (id === undefined) return;
    navigation.dispatch((stack) => {
      const kept = stack.routes.filter(({ name }) => !STEPS_ON_THE_WAY.includes(name));
      const routes = [...kept, { key: `result-${id}`, name: 'result', params: { id } }];
      return { type: 'RESET', payload: { ...stack, routes, index: kept.length } };
    });
  }, [id, navigation]);
}

export function GeneratingScreen(): ReactElement | null {
  const common = useMessages(COMMON);
  const nameOf = useLookName();
  const { attempt, cancel, leave } = useTryOn();
  // Reloaded in a browser: the try-on is gone, and is settled like any that was cut short.
  const [openedIdle] = useState(attempt === null);
  useResultWhenDone(attempt?.phase === 'done' ? attempt.id : undefined);
  useEffect(() => leave, [leave]);

  if (!attempt) return openedIdle ? <Redirect href="/" /> : null;
  const title = nameOf(attempt.order);
  if (attempt.phase === 'stopped') return <StoppedTryOn title={title} attempt={attempt} />;

  const { stage, sent } = attempt.phase === 'working' ? attempt : ({ stage: 'saving', sent: 1 } as const);
  return (
    <Screen
      title={title}
      contentClassName="gap-3 pb-3"
      footer={
        <Button variant="outline" label={common.cancel} disabled={stage === 'saving'} onPress={cancel} />
      }
    >
      <VeiledPhoto order={attempt.order} />
      <StageProgress stage={stage} sent={sent} />
    </Screen>
  );
}
