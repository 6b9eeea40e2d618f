import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useMessages } from '@/hooks/use-messages';
import { useRecovery } from '@/hooks/use-recovery';
import { PURCHASE } from '@/i18n/purchase';
import { showToast } from '@/services/toast';

/** What was typed outlives the sheet, so a stray tap outside it loses nothing. */
export function RecoverSheet({ open, onClose }: { open: boolean; onClose: () => void }): ReactElement {
  const t = useMessages(PURCHASE).recover;
  const [code, setCode] = useState('');
  const { busy, problem, submit, clearProblem } = useRecovery((credits) => {
    setCode('');
    onClose();
    showToast({ kind: 'success', message: t.moved(credits) });
  });
  const error = problem ? t.problems[problem] : undefined;
  useAnnouncement(error);

  return (
    <Sheet
      open={open}
      title={t.title}
      onClose={onClose}
      footer={<Button label={t.submit} busy={busy} onPress={() => submit(code)} />}
    >
      <Text tone="muted">{t.why}</Text>
      <TextField
        label={t.field}
        error={error}
        value={code}
        onChangeText={(text) => {
          setCode(text);
          clearProblem();
        }}
        onSubmitEditing={() => submit(code)}
        placeholder="XXXXX-XXXXX-XXXXX-XXXXX"
        keyboardType="ascii-capable"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
    </Sheet>
  );
}
