import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useMessages } from '@/hooks/use-messages';
import { useRecoveryCode } from '@/hooks/use-recovery';
import { useIsNarrowViewport } from '@/hooks/use-viewport';
import { COMMON } from '@/i18n/common';
import { PURCHASE } from '@/i18n/purchase';
import { copyText } from '@/services/clipboard';

function CodeCard(): ReactElement {
  const t = useMessages(PURCHASE).code;
  const common = useMessages(COMMON);
  const { value: code, failed, retry } = useRecoveryCode();
  const [copied, setCopied] = useState(false);
  const isNarrow = useIsNarrowViewport();
  useAnnouncement(copied ? t.copied : undefined);

  if (failed) {
    return (
      <Notice urgent icon="cloud-off-outline" message={t.failed}>
        <Button compact variant="outline" label={common.retry} onPress={retry} />
      </Notice>
    );
  }
  return (
    <View className="items-center gap-2 rounded-card border border-dashed border-credit bg-credit-soft px-3 py-4">
      <View className="flex-row items-center gap-1.5">
        <Icon name="key-variant" size={16} tone="credit" />
        <Text variant="small" weight="semibold" tone="credit" className="shrink">
          {t.keep}
        </Text>
      </View>
      <View className="min-h-8 justify-center">
        {code ? (
          <Text
            selectable
            testID="recovery-code"
            variant={isNarrow ? 'body' : 'title'}
            weight="bold"
            language="en"
            className="text-center"
          >
            {code}
          </Text>
        ) : (
          <Spinner />
        )}
      </View>
      <Button
        compact
        variant="outline"
        icon={copied ? 'check' : 'content-copy'}
        label={copied ? t.copied : t.copy}
        disabled={!code}
        onPress={() => code && copyText(code).then(setCopied)}
      />
    </View>
  );
}

interface RecoveryCodeSheetProps {
  open: boolean;
  /** In place of the plain title and Done, after a purchase. */
  title?: string;
  closeLabel?: string;
  onClose: () => void;
}

export function RecoveryCodeSheet({
  open,
  title,
  closeLabel,
  onClose,
}: RecoveryCodeSheetProps): ReactElement {
  const t = useMessages(PURCHASE).code;
  return (
    <Sheet
      open={open}
      title={title ?? t.title}
      onClose={onClose}
      footer={<Button label={closeLabel ?? t.done} onPress={onClose} />}
    >
      <Text tone="muted">{t.why}</Text>
      <CodeCard />
      <Text variant="small" tone="muted">
        {t.secret}
      </Text>
    </Sheet>
  );
}
