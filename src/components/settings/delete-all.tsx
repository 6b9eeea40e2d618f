import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useMessages } from '@/hooks/use-messages';
import { SETTINGS } from '@/i18n/settings';
import { STORAGE, wordTrouble } from '@/i18n/storage';
import { deleteEverything } from '@/services/records';
import { showToast } from '@/services/toast';
import { failureOf } from '@/types/failure';

export function DeleteAll(): ReactElement {
  const t = useMessages(SETTINGS).deleteAll;
  const { troubles } = useMessages(STORAGE);
  const [step, setStep] = useState<'idle' | 'asking' | 'deleting'>('idle');

  async function confirm(): Promise<void> {
    setStep('deleting');
    try {
      await deleteEverything();
      showToast({ kind: 'success', message: t.done });
    } catch (error) {
      showToast({ kind: 'error', message: wordTrouble(troubles, failureOf(error)).message });
    }
    setStep('idle');
  }

  return (
    <>
      <Button
        compact
        variant="destructive"
        icon="trash-can-outline"
        label={t.label}
        onPress={() => setStep('asking')}
        className="min-h-[52px]"
      />
      <ConfirmSheet
        open={step !== 'idle'}
        title={t.title}
        message={t.message}
        confirmLabel={t.confirm}
        busy={step === 'deleting'}
        onConfirm={confirm}
        onClose={() => setStep('idle')}
      />
    </>
  );
}
