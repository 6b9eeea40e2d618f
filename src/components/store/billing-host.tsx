import type { ReactElement } from 'react';
import { billing } from '@/services/billing/adapter';

export function BillingHost(): ReactElement | null {
  return billing?.Host ? <billing.Host /> : null;
}
