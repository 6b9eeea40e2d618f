import type { Flags } from '../_shared/contract/flags.ts';
import type { Routes } from '../_shared/router.ts';

export const routes: Routes = {
  flags: {
    perMinute: 120,
    handle: ({ admission }): Flags => ({ generationEnabled: admission.generationEnabled }),
  },
};
