import type { ReactElement } from 'react';
import { useMessages } from '@/hooks/use-messages';
import { COMMON } from '@/i18n/common';
import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

interface ConfirmSheetProps {
  open: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  busy?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before something that cannot be undone. */
export function ConfirmSheet({
  message,
  confirmLabel,
  busy,
  onConfirm,
  ...sheet
}: ConfirmSheetProps): ReactElement {
  const t = useMessages(COMMON);
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          <Button variant="destructive" label={confirmLabel} busy={busy} onPress={onConfirm} />
          <Button variant="quiet" label={t.cancel} onPress={sheet.onClose} />
        </>
      }
    >
      <Text tone="muted">{message}</Text>
    </Sheet>
  );
}
