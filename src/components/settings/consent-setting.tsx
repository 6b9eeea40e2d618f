import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { useLanguage, useMessages } from '@/hooks/use-messages';
import { formatDate } from '@/i18n/dates';
import { SETTINGS } from '@/i18n/settings';
import { showToast } from '@/services/toast';
import { withConsent } from '@/stores/consent-prompt';
import { useProfile } from '@/stores/profile';
import { SettingCard } from './setting-card';

export function ConsentSetting(): ReactElement {
  const t = useMessages(SETTINGS).consent;
  const language = useLanguage();
  const { consentAt, withholdConsent } = useProfile();

  function revoke(): void {
    withholdConsent();
    showToast({ kind: 'success', message: t.revoked });
  }

  if (consentAt === null) {
    return (
      <SettingCard icon="shield-off-outline" label={t.withheld} detail={t.browsingOnly}>
        <Button compact variant="outline" label={t.review} onPress={() => withConsent(() => undefined)} />
      </SettingCard>
    );
  }
  return (
    <SettingCard
      icon="shield-check-outline"
      tint="success"
      label={t.given}
      detail={t.givenOn(formatDate(consentAt, 'date', language))}
    >
      <Button compact variant="outline" label={t.revoke} onPress={revoke} />
    </SettingCard>
  );
}
