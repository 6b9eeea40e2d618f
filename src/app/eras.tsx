import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ERAS } from '@/catalogue/types';
import { ErasScreen } from '@/components/collections/eras-screen';
import { LoadingState } from '@/components/ui/spinner';
import { useOnDevice } from '@/hooks/use-on-device';

export default function ErasRoute(): ReactElement {
  const params = useLocalSearchParams();
  const era = ERAS.find((known) => String(known) === params.era) ?? ERAS[0];
  return useOnDevice() ? <ErasScreen era={era} /> : <LoadingState />;
}
