import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { useMessages } from '@/hooks/use-messages';
import { RESULT } from '@/i18n/result';
import { files } from '@/services/files';
import { keepLastPhoto } from '@/services/photo/last-photo';
import type { Generation } from '@/types/generation';

/** Opens the catalogue, with this try-on's photo as the one that Photo Pick offers next. */
export function AnotherStyleButton({ generation }: { generation: Generation }): ReactElement {
  async function browse(): Promise<void> {
    const photo = await files.read(generation.beforePath).catch(() => null);
    if (photo) await keepLastPhoto(photo);
    router.dismissTo('/styles');
  }

  return (
    <Button
      compact
      variant="quiet"
      icon="swap-horizontal"
      label={useMessages(RESULT).anotherStyle}
      onPress={browse}
    />
  );
}
