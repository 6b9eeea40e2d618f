import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useMessages } from '@/hooks/use-messages';
import { useScreenWakeLock } from '@/hooks/use-screen-wake-lock';
import { TRY_ON } from '@/i18n/try-on';
import { STAGES, type Stage } from '@/stores/try-on';
import { classNames } from '@/utils/class-names';

/** Only the upload can be measured, so only its bar fills by degrees. */
export function StageProgress({ stage, sent }: { stage: Stage; sent: number }): ReactElement {
  const t = useMessages(TRY_ON);
  const { title, message } = t.working[stage];
  useAnnouncement(title);
  // Auto-lock would suspend the app and lose the response.
  useScreenWakeLock();
  return (
    <View className="gap-5">
      <View role="status" className="gap-1">
        <Text variant="title" className="text-center">
          {title}
        </Text>
        <Text variant="small" tone="muted" className="text-center">
          {message}
        </Text>
      </View>
      <View aria-hidden className="flex-row gap-2">
        {STAGES.map((step, place) => {
          const done = place < STAGES.indexOf(stage);
          const filled = step === 'sending' ? sent : Number(done);
          return (
            <View key={step} className="flex-1 gap-1.5">
              <View
                className={classNames(
                  'h-1.5 overflow-hidden rounded-full',
                  step === stage ? 'bg-accent/40' : 'bg-line',
                )}
              >
                <View className="h-full bg-accent" style={{ width: `${filled * 100}%` }} />
              </View>
              <View className="flex-row items-center justify-center gap-1">
                {done && <Icon name="check" tone="muted" size={14} />}
                <Text
                  variant="caption"
                  weight="semibold"
                  tone={step === stage ? 'ink' : 'muted'}
                  className="shrink"
                >
                  {t.stages[step]}
                </Text>
              </View>
            </View>
          );
        })}
      </View>
    </View>
  );
}
