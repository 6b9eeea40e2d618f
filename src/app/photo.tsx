import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { styleById } from '@/catalogue/styles';
import { PhotoPick } from '@/components/photo/photo-pick';
import { NotFound } from '@/components/shell/not-found';
import { LoadingState } from '@/components/ui/spinner';
import { useOnDevice } from '@/hooks/use-on-device';

export default function PhotoRoute(): ReactElement {
  const { style = '' } = useLocalSearchParams<{ style?: string }>();
  const hairstyle = styleById(style);
  if (!useOnDevice()) return <LoadingState />;
  return hairstyle ? <PhotoPick hairstyle={hairstyle} /> : <NotFound />;
}
