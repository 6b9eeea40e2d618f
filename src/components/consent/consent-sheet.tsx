import type { ReactElement } from 'react';
import { Sheet } from '@/components/ui/sheet';
import { useMessages } from '@/hooks/use-messages';
import { CONSENT } from '@/i18n/consent';
import { useConsentPrompt } from '@/stores/consent-prompt';
import { ConsentButtons, ConsentTerms } from './consent-terms';

/** Asks again, when someone who declined or revoked starts a try-on. */
export function ConsentSheet(): ReactElement {
  const t = useMessages(CONSENT);
  const answer = useConsentPrompt((prompt) => prompt.answer);
  return (
    <Sheet
      open={answer !== null}
      title={t.sheetTitle}
      onClose={() => answer?.(false)}
      footer={answer && <ConsentButtons onAnswer={answer} />}
    >
      <ConsentTerms />
    </Sheet>
  );
}
