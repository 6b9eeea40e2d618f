import { useState } from 'react';
import { saveCard } from '@/services/records';
import { failureOf, type Failure } from '@/types/failure';
import type { Language } from '@/types/language';
import type { CardDraft, CardField, Phrase } from '@/types/order-card';
import { togglePhrase, typeInto, type Edit } from '@/utils/card-draft';
import { useLanguage } from './use-messages';

export interface CardEditing {
  draft: CardDraft;
  /** The field whose last edit did not all fit. */
  fullField: CardField | null;
  saveFailure: Failure | null;
  type: (field: CardField, text: string) => void;
  toggle: (field: CardField, phrase: Phrase) => void;
  setLanguage: (language: Language) => void;
  saveAgain: () => void;
}

/** An order card being edited. Each change is saved as it is made. */
export function useCardDraft(generationId: string, saved: CardDraft): CardEditing {
  const appLanguage = useLanguage();
  const [draft, setDraft] = useState(saved);
  const [fullField, setFullField] = useState<CardField | null>(null);
  const [saveFailure, setSaveFailure] = useState<Failure | null>(null);

  function keep(next: CardDraft): void {
    setDraft(next);
    saveCard(generationId, next).then(
      () => setSaveFailure(null),
      (error: unknown) => setSaveFailure(failureOf(error)),
    );
  }

  function apply(field: CardField, edit: Edit): void {
    setFullField(edit.overflowed ? field : null);
    keep(edit.draft);
  }

  return {
    draft,
    fullField,
    saveFailure,
    type: (field, text) => apply(field, typeInto(draft, field, text)),
    toggle: (field, phrase) => apply(field, togglePhrase(draft, field, phrase, appLanguage)),
    setLanguage: (language) => keep({ ...draft, language }),
    saveAgain: () => keep(draft),
  };
}
