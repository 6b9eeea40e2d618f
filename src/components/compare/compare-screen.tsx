import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Collage, type CollageHandle } from '@/components/result/collage';
import { Disclaimer } from '@/components/result/disclaimer';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { useLookName } from '@/hooks/use-look-name';
import { useMessages } from '@/hooks/use-messages';
import { useSaveAndShare } from '@/hooks/use-save-and-share';
import { RESULT } from '@/i18n/result';
import type { Generation } from '@/types/generation';
import { LookGrid } from './look-grid';
import { LookPicker } from './look-picker';

interface CompareScreenProps {
  /** At least one. The first gives the original. */
  looks: Generation[];
  onToggle: (id: string) => void;
}

export function CompareScreen({ looks, onToggle }: CompareScreenProps): ReactElement {
  const t = useMessages(RESULT);
  const nameOf = useLookName();
  const { save, share, busy } = useSaveAndShare();
  const collage = useRef<CollageHandle>(null);
  const [picking, setPicking] = useState(false);
  const tiles = [
    { path: looks[0].beforePath, label: t.original },
    ...looks.map((look) => ({ id: look.id, path: look.afterPath, label: nameOf(look) })),
  ];

  return (
    <Screen
      title={t.compare}
      actions={<IconButton icon="pencil-outline" label={t.chooseLooks} onPress={() => setPicking(true)} />}
      contentClassName="gap-0 py-0"
      footer={
        <>
          <View className="flex-row flex-wrap gap-2">
            <Button
              label={t.save}
              busy={busy === 'save'}
              onPress={() => save(collage.current!.capture)}
              className="grow"
            />
            <Button
              variant="outline"
              label={t.share}
              busy={busy === 'share'}
              onPress={() => share(collage.current!.capture)}
              className="grow"
            />
          </View>
          <Disclaimer />
        </>
      }
    >
      <LookGrid
        tiles={tiles}
        onRemove={looks.length > 1 ? onToggle : undefined}
        onAdd={() => setPicking(true)}
      />
      {picking && <LookPicker looks={looks} onToggle={onToggle} onClose={() => setPicking(false)} />}
      <Collage ref={collage} tiles={tiles} shape={looks[0]} />
    </Screen>
  );
}
