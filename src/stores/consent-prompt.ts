import { create } from 'zustand';
import { useProfile } from './profile';

interface ConsentPrompt {
  /** Set while the sheet is open. */
  answer: ((agreed: boolean) => void) | null;
}

export const useConsentPrompt = create<ConsentPrompt>(() => ({ answer: null }));

/** Runs `action` now if the user has consented, and otherwise once they agree. */
export function withConsent(action: () => void): void {
  if (useProfile.getState().consentAt !== null) return action();
  useConsentPrompt.setState({
    answer: (agreed) => {
      useConsentPrompt.setState({ answer: null });
      if (agreed) action();
    },
  });
}
