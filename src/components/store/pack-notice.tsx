import type { ReactElement } from 'react';
import type { IconName } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import type { Tint } from '@/components/ui/tones';
import { useMessages } from '@/hooks/use-messages';
import { PURCHASE } from '@/i18n/purchase';

export type PackNoticeKind = keyof typeof PURCHASE.en.pack;

const LOOKS: Record<PackNoticeKind, { icon: IconName; tint: Tint }> = {
  unavailable: { icon: 'store-off-outline', tint: 'ink' },
  offline: { icon: 'wifi-off', tint: 'ink' },
  noPrice: { icon: 'tag-off-outline', tint: 'ink' },
  pending: { icon: 'clock-outline', tint: 'info' },
  cancelled: { icon: 'close-circle-outline', tint: 'ink' },
  failed: { icon: 'credit-card-off-outline', tint: 'danger' },
  unreachable: { icon: 'cloud-off-outline', tint: 'danger' },
  unconfirmed: { icon: 'cloud-sync-outline', tint: 'info' },
  refused: { icon: 'alert-circle-outline', tint: 'danger' },
};

export function hasPackNotice(state: string): state is PackNoticeKind {
  return state in LOOKS;
}

export function PackNotice({ kind }: { kind: PackNoticeKind }): ReactElement {
  const t = useMessages(PURCHASE).pack;
  return <Notice urgent={kind !== 'unavailable'} {...LOOKS[kind]} {...t[kind]} className="rounded-row p-3" />;
}
