import { useState } from 'react';
import { restorePlus, type RestoreOutcome } from '@/stores/plus';

interface PlusRestore {
  busy: boolean;
  outcome: RestoreOutcome | null;
  restore: () => Promise<void>;
}

export function useRestorePlus(): PlusRestore {
  const [state, setState] = useState<RestoreOutcome | 'busy' | null>(null);

  async function restore(): Promise<void> {
    setState('busy');
    setState(await restorePlus());
  }

  return { busy: state === 'busy', outcome: state === 'busy' ? null : state, restore };
}
