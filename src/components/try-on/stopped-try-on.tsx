import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import type { IconName } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { goBack, Screen } from '@/components/ui/screen';
import type { Tint } from '@/components/ui/tones';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useMessages } from '@/hooks/use-messages';
import { useStartTryOn } from '@/hooks/use-start-try-on';
import { STORAGE } from '@/i18n/storage';
import { TRY_ON } from '@/i18n/try-on';
import { useSettlement } from '@/stores/settlement';
import type { Attempt, CreditNews } from '@/stores/try-on';
import type { FailureKind } from '@/types/failure';

type Stop = keyof typeof TRY_ON.en.stops | keyof typeof STORAGE.en.troubles;
type Step = keyof typeof TRY_ON.en.steps;

const STOPS: Record<Stop, { icon: IconName; next: Step }> = {
  cancelled: { icon: 'close', next: 'retry' },
  offline: { icon: 'wifi-off', next: 'retry' },
  unreachable: { icon: 'wifi-alert', next: 'retry' },
  unavailable: { icon: 'cloud-off-outline', next: 'browse' },
  paused: { icon: 'pause', next: 'browse' },
  attestationRefused: { icon: 'shield-alert-outline', next: 'retry' },
  safetyRefusal: { icon: 'image-off-outline', next: 'photo' },
  invalidPhoto: { icon: 'image-broken-variant', next: 'photo' },
  timeout: { icon: 'timer-sand', next: 'retry' },
  modelError: { icon: 'content-cut', next: 'retry' },
  noCredits: { icon: 'star-outline', next: 'store' },
  rateLimited: { icon: 'speedometer-slow', next: 'retry' },
  serverError: { icon: 'alert-outline', next: 'retry' },
  diskFull: { icon: 'harddisk', next: 'retry' },
  newerRecords: { icon: 'update', next: 'browse' },
  otherTab: { icon: 'tab', next: 'retry' },
  damagedRecords: { icon: 'database-alert-outline', next: 'settings' },
  storageUnavailable: { icon: 'database-alert-outline', next: 'retry' },
};

const CREDIT_LOOKS: Record<CreditNews, { icon: IconName; tint: Tint }> = {
  unused: { icon: 'check-circle', tint: 'success' },
  refunded: { icon: 'check-circle', tint: 'success' },
  checking: { icon: 'dots-horizontal-circle-outline', tint: 'ink' },
  unknown: { icon: 'clock-outline', tint: 'info' },
  spent: { icon: 'star-minus-outline', tint: 'credit' },
};

function stopFor(kind: FailureKind): Stop {
  if (kind === 'tooLarge') return 'invalidPhoto';
  if (kind === 'unknownKey') return 'attestationRefused';
  return kind in STOPS ? (kind as Stop) : 'serverError';
}

interface StoppedTryOnProps {
  title: string;
  attempt: Extract<Attempt, { phase: 'stopped' }>;
}

export function StoppedTryOn({ title, attempt }: StoppedTryOnProps): ReactElement {
  const t = useMessages(TRY_ON);
  const { troubles } = useMessages(STORAGE);
  const start = useStartTryOn();
  const credit = useSettlement(({ latest }) => (latest?.id === attempt.id ? latest.credit : attempt.credit));
  const stop = stopFor(attempt.failure.kind);
  const { icon, next } = STOPS[stop];
  const wording = { ...t.stops, ...troubles }[stop];
  useAnnouncement(`${wording.title}. ${t.credit[credit]}`);

  const steps: Record<Step, () => void> = {
    retry: () => start(attempt.order),
    photo: goBack,
    store: () => router.replace({ pathname: '/store', params: { style: attempt.order.styleId } }),
    browse: () => router.dismissTo('/styles'),
    settings: () => router.replace('/settings'),
  };

  return (
    <Screen
      title={title}
      footer={
        <>
          <Button
            variant={next === 'retry' ? 'accent' : 'primary'}
            cost={next === 'retry' ? 1 : undefined}
            label={t.steps[next]}
            busy={credit === 'checking'}
            onPress={steps[next]}
          />
          {next !== 'photo' && <Button variant="quiet" label={t.backToPhoto} onPress={goBack} />}
        </>
      }
    >
      <EmptyState icon={icon} {...wording}>
        <Notice
          urgent
          {...CREDIT_LOOKS[credit]}
          message={t.credit[credit]}
          className="max-w-full self-center"
        />
      </EmptyState>
    </Screen>
  );
}
