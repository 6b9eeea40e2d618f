import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { styleById } from '@/catalogue/styles';
import { StoreScreen } from '@/components/store/store-screen';
import { useOnDevice } from '@/hooks/use-on-device';

export default function StoreRoute(): ReactElement {
  const { style } = useLocalSearchParams<{ style?: string }>();
  return <StoreScreen wanted={useOnDevice() && style ? styleById(style) : undefined} />;
}
