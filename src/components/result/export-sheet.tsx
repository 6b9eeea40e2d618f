import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { StoredPicture } from '@/components/history/stored-picture';
import { Sheet, waitForSheetDismissal } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useLookName } from '@/hooks/use-look-name';
import { useMessages } from '@/hooks/use-messages';
import type { SaveAndShare } from '@/hooks/use-save-and-share';
import { COMMON } from '@/i18n/common';
import { RESULT } from '@/i18n/result';
import { files } from '@/services/files';
import type { Generation } from '@/types/generation';
import { Collage, type CollageHandle } from './collage';

export type ExportAction = NonNullable<SaveAndShare['busy']>;

function Option({
  label,
  paths,
  onPress,
}: {
  label: string;
  paths: string[];
  onPress: () => void;
}): ReactElement {
  return (
    <Touchable onPress={onPress} className="gap-2" style={{ flex: paths.length }}>
      <View className="h-40 flex-row gap-0.5 overflow-hidden rounded-card">
        {paths.map((path) => (
          <StoredPicture key={path} path={path} className="flex-1" />
        ))}
      </View>
      <Text variant="small" weight="semibold" className="text-center">
        {label}
      </Text>
    </Touchable>
  );
}

interface ExportSheetProps {
  generation: Generation;
  /** Null while the sheet is closed. */
  action: ExportAction | null;
  exporter: SaveAndShare;
  onClose: () => void;
}

/** Asks which picture to save or share. */
export function ExportSheet({ generation, action, exporter, onClose }: ExportSheetProps): ReactElement {
  const t = useMessages(RESULT);
  const common = useMessages(COMMON);
  const nameOf = useLookName();
  const collage = useRef<CollageHandle>(null);
  const { beforePath, afterPath } = generation;
  const tiles = [
    { path: beforePath, label: common.before },
    { path: afterPath, label: t.afterPicture(nameOf(generation)) },
  ];

  function exportPicture(getPictureUri: () => Promise<string | null>): void {
    onClose();
    if (action) void exporter[action](() => waitForSheetDismissal().then(getPictureUri));
  }

  return (
    <>
      <Sheet open={action !== null} title={t[action ?? 'save']} onClose={onClose}>
        <View className="w-full max-w-sm flex-row gap-3 self-center">
          <Option
            label={t.afterOnly}
            paths={[afterPath]}
            onPress={() => exportPicture(() => files.uri(afterPath))}
          />
          <Option
            label={t.beforeAndAfter}
            paths={[beforePath, afterPath]}
            onPress={() => exportPicture(collage.current!.capture)}
          />
        </View>
      </Sheet>
      {(action ?? exporter.busy) !== null && <Collage ref={collage} tiles={tiles} shape={generation} />}
    </>
  );
}
