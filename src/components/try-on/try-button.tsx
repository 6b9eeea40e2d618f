import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { BACKEND_SETTINGS } from '@/config/settings';
import { useFreshQuota } from '@/hooks/use-fresh-quota';
import { useMessages } from '@/hooks/use-messages';
import { COMMON } from '@/i18n/common';
import { TRY_ON } from '@/i18n/try-on';
import { isOnline } from '@/services/network';
import { showToast } from '@/services/toast';
import { withConsent } from '@/stores/consent-prompt';
import { useProfile } from '@/stores/profile';
import { creditsLeft, useQuota } from '@/stores/quota';

function Closed({ icon, label, note }: { icon: IconName; label: string; note: string }): ReactElement {
  return (
    <View className="gap-1.5">
      <Button disabled variant="quiet" icon={icon} label={label} className="bg-fill-strong opacity-100" />
      <Text variant="caption" tone="muted" className="text-center">
        {note}
      </Text>
    </View>
  );
}

export function TryButton({ styleId }: { styleId: string }): ReactElement {
  const t = useMessages(TRY_ON);
  const common = useMessages(COMMON);
  const quota = useFreshQuota();
  const consented = useProfile((profile) => profile.consentAt !== null);
  // Without consent the switch cannot be read again, so a remembered pause would last for ever.
  const enabled = useQuota((state) => state.generationEnabled) || !consented;

  if (!BACKEND_SETTINGS)
    return <Closed icon="cloud-off-outline" label={t.unavailable} note={t.unavailableNote} />;
  if (!enabled) return <Closed icon="pause-circle-outline" label={t.paused} note={t.pausedNote} />;

  async function proceed(): Promise<void> {
    if (!(await isOnline())) return showToast({ kind: 'error', message: common.offline });
    router.navigate({ pathname: creditsLeft(quota) > 0 ? '/photo' : '/store', params: { style: styleId } });
  }

  return (
    <Button
      variant="accent"
      label={t.tryStyle}
      cost={1}
      accessibilityHint={t.costHint}
      onPress={() => withConsent(proceed)}
    />
  );
}
