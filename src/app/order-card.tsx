import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { OrderCardScreen } from '@/components/order-card/order-card-screen';

export default function OrderCardRoute(): ReactElement {
  const { generation = '' } = useLocalSearchParams<{ generation?: string }>();
  return <OrderCardScreen generationId={generation} />;
}
