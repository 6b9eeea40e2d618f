import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CompareScreen } from '@/components/compare/compare-screen';
import { NoResult } from '@/components/result/no-result';
import { useLooks } from '@/hooks/use-looks';

export default function CompareRoute(): ReactElement {
  const { looks, toggle, ...query } = useLooks(useLocalSearchParams<{ ids?: string }>().ids);
  return looks.length > 0 ? <CompareScreen looks={looks} onToggle={toggle} /> : <NoResult {...query} />;
}
