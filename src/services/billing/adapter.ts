import type { Billing } from './types';

/** The place for a store adapter (docs/billing.md). With none, the Store says that nothing is on sale. */
export const billing: Billing | null = null;
