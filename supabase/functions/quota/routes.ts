import type { Routes } from '../_shared/router.ts';

export const routes: Routes = {
  quota: { perMinute: 120, handle: ({ database }) => database('read_quota') },
  'quota/activity': { perMinute: 120, handle: ({ database }) => database('read_activity') },
};
