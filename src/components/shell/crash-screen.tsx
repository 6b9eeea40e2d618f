import { router, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useDisplaySettings } from '@/hooks/use-display-settings';
import { useMessages } from '@/hooks/use-messages';
import { COMMON } from '@/i18n/common';
import { SHELL } from '@/i18n/shell';
import { appWindow } from '@/services/window';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const t = useMessages(SHELL);
  const common = useMessages(COMMON);
  // This screen replaces AppFrame, which normally applies the settings and hides the splash screen.
  useDisplaySettings();
  useEffect(() => appWindow.reveal(), []);

  async function goHome(): Promise<void> {
    router.replace('/');
    await retry();
  }

  return (
    <Screen header={null} backdrop>
      <EmptyState icon="content-cut" {...t.crash}>
        <Button label={common.retry} onPress={retry} />
        <Button variant="quiet" label={t.goHome} onPress={goHome} />
      </EmptyState>
    </Screen>
  );
}
