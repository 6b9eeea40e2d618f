import { BACKEND_SETTINGS } from '@/config/settings';
import { billing } from '@/services/billing/adapter';
import { useProfile } from '@/stores/profile';
import { useOnline } from './use-online';
import { useRemote } from './use-remote';

export interface PackOffer {
  /** `unasked`: without consent even the price is not fetched, and the store's own sheet shows it. */
  status: 'unavailable' | 'offline' | 'unasked' | 'loading' | 'noPrice' | 'priced';
  price?: string;
  retry: () => void;
}

export function usePackOffer(): PackOffer {
  const online = useOnline();
  const restored = useProfile((state) => state.restored);
  const consented = useProfile((state) => state.consentAt !== null);
  const store = BACKEND_SETTINGS && billing;
  const { value: pack, failed, retry } = useRemote(store && online && consented ? store.getPack : null);

  function status(): PackOffer['status'] {
    if (!restored) return 'loading';
    if (!store) return 'unavailable';
    if (!online) return 'offline';
    if (pack) return 'priced';
    if (!consented) return 'unasked';
    return failed ? 'noPrice' : 'loading';
  }

  return { status: status(), price: pack?.price, retry };
}
