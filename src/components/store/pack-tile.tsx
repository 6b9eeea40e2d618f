import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useMessages } from '@/hooks/use-messages';
import { usePackOffer, type PackOffer } from '@/hooks/use-pack-offer';
import { COMMON } from '@/i18n/common';
import { STORE } from '@/i18n/store';
import { usePurchase } from '@/stores/purchase';
import { PackFan } from './pack-fan';
import { hasPackNotice, PackNotice } from './pack-notice';

function Assurance({ children }: { children: string }): ReactElement {
  return (
    <View className="flex-row gap-2">
      <Icon name="check" size={18} tone="success" />
      <Text variant="small" className="flex-1">
        {children}
      </Text>
    </View>
  );
}

function BuyButton({ offer }: { offer: PackOffer }): ReactElement | null {
  const t = useMessages(STORE).pack;
  const { retry } = useMessages(COMMON);
  const { step, buy, confirm } = usePurchase();
  useAnnouncement(step === 'confirming' ? t.confirming : undefined);

  if (step === 'paying' || step === 'confirming') return <Button busy label={t[step]} />;
  if (offer.status === 'unavailable' || offer.status === 'offline') return null;
  if (step === 'unconfirmed') return <Button variant="outline" label={retry} onPress={confirm} />;
  if (offer.status === 'noPrice') return <Button variant="outline" label={retry} onPress={offer.retry} />;
  if (offer.status === 'loading') return <Button busy label={t.loadingPrice} />;
  return (
    <Button
      label={offer.price ? t.buy(offer.price) : t.buyUnpriced}
      disabled={step === 'pending'}
      onPress={buy}
    />
  );
}

export function PackTile(): ReactElement {
  const t = useMessages(STORE).pack;
  const offer = usePackOffer();
  const step = usePurchase((state) => state.step);
  return (
    <View className="overflow-hidden rounded-card border border-line bg-surface">
      <PackFan />
      <View className="gap-3 p-4">
        <View className="gap-0.5">
          <Text role="heading" aria-level={2} variant="heading">
            {t.name}
          </Text>
          <Text variant="small" tone="muted">
            {t.terms}
          </Text>
        </View>
        <View className="gap-1.5 pb-1">
          <Assurance>{t.order}</Assurance>
          <Assurance>{t.refunds}</Assurance>
        </View>
        {hasPackNotice(step) && <PackNotice kind={step} />}
        {hasPackNotice(offer.status) && <PackNotice kind={offer.status} />}
        <BuyButton offer={offer} />
      </View>
    </View>
  );
}
