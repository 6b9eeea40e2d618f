import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ActivityEntry } from '@contract/quota';
import { Button } from '@/components/ui/button';
import { Icon, IconDisc, type IconName } from '@/components/ui/icon';
import { SectionHeader } from '@/components/ui/section-header';
import { LoadingState } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import type { Tint } from '@/components/ui/tones';
import { useCreditActivity } from '@/hooks/use-credit-activity';
import { useMessages } from '@/hooks/use-messages';
import { COMMON } from '@/i18n/common';
import { STORE } from '@/i18n/store';
import { classNames } from '@/utils/class-names';

const SHOWN_AT_FIRST = 6;

const LOOKS: Record<ActivityEntry['kind'], { name: IconName; tint: Tint }> = {
  tryOn: { name: 'content-cut', tint: 'accent' },
  refund: { name: 'arrow-u-left-top', tint: 'success' },
  purchase: { name: 'star', tint: 'credit' },
  recoveredIn: { name: 'tray-arrow-down', tint: 'info' },
  recoveredOut: { name: 'tray-arrow-up', tint: 'ink' },
};

function Entry({ entry, first }: { entry: ActivityEntry; first: boolean }): ReactElement {
  const { activity: t, sources } = useMessages(STORE);
  const gained = entry.amount > 0;
  return (
    <View
      accessible
      role="listitem"
      className={classNames('flex-row items-center gap-3 py-3', !first && 'border-t border-line')}
    >
      <IconDisc {...LOOKS[entry.kind]} />
      <View className="flex-1">
        <Text weight="semibold">{t.kinds[entry.kind]}</Text>
        <Text variant="small" tone="muted">
          {`${sources[entry.source]} · ${t.when(entry.at)}`}
        </Text>
      </View>
      <Text variant="action" weight="bold" tone={gained ? 'success' : 'ink'} className="pr-1">
        {`${gained ? '+' : '−'}${Math.abs(entry.amount)}`}
      </Text>
    </View>
  );
}

function NoEntries({
  icon,
  title,
  message,
  children,
}: {
  icon: IconName;
  title: string;
  message: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <View className="items-center gap-1 px-2 py-6">
      <Icon name={icon} size={32} tone="muted" />
      <Text weight="semibold" className="pt-1 text-center">
        {title}
      </Text>
      <Text variant="small" tone="muted" className="text-center">
        {message}
      </Text>
      {children}
    </View>
  );
}

function Entries(): ReactElement {
  const t = useMessages(STORE).activity;
  const common = useMessages(COMMON);
  const { value: entries, failed, withheld, retry } = useCreditActivity();
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);

  if (withheld) return <NoEntries icon="shield-lock-outline" title={t.withheldTitle} message={t.withheld} />;
  if (!entries && failed) {
    return (
      <NoEntries icon="cloud-off-outline" title={t.failedTitle} message={t.failed}>
        <Button compact variant="outline" label={common.retry} onPress={retry} className="mt-2" />
      </NoEntries>
    );
  }
  if (!entries) return <LoadingState />;
  if (entries.length === 0) return <NoEntries icon="star-outline" title={t.emptyTitle} message={t.empty} />;
  return (
    <>
      <View role="list" aria-label={t.section}>
        {entries.slice(0, limit).map((entry, index) => (
          <Entry key={entry.id} entry={entry} first={index === 0} />
        ))}
      </View>
      {entries.length > limit && (
        <View className="border-t border-line py-1">
          <Button compact variant="quiet" label={t.showMore} onPress={() => setLimit(Infinity)} />
        </View>
      )}
    </>
  );
}

export function ActivitySection(): ReactElement {
  const t = useMessages(STORE).activity;
  return (
    <View className="gap-3">
      <SectionHeader title={t.section} />
      <View className="rounded-card border border-line bg-surface px-3">
        <Entries />
      </View>
    </View>
  );
}
