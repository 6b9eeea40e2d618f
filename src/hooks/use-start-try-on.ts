import { router } from 'expo-router';
import { withConsent } from '@/stores/consent-prompt';
import { useTryOn, type Order } from '@/stores/try-on';

export function useStartTryOn(): (order: Order) => void {
  const start = useTryOn((tryOn) => tryOn.start);
  return (order) => withConsent(() => start(order) && router.navigate('/generating'));
}
