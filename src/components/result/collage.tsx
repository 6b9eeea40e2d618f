import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';
import { ExportPicture } from '@/components/export/export-picture';
import { ExportStage } from '@/components/export/export-stage';
import { ExportText } from '@/components/export/export-text';
import { useMessages } from '@/hooks/use-messages';
import { COMMON } from '@/i18n/common';
import { APP_NAME } from '@/i18n/shell';
import { capturePicture, px, type Stage } from '@/services/export';
import type { Size } from '@/types/size';

const WIDTH = 1600;
const MARGIN = 40;
const GAP = 24;
const CAPTION = 96;
const FOOTER = 96;

export interface Tile {
  path: string;
  label: string;
}

export interface CollageHandle {
  capture: () => Promise<string | null>;
}

interface CollageProps {
  ref: Ref<CollageHandle>;
  tiles: Tile[];
  shape: Size;
}

/** The picture that is saved or shared: Before and After, or the original and several looks. Never seen on screen. */
export function Collage({ ref, tiles, shape }: CollageProps): ReactElement {
  const { disclaimer } = useMessages(COMMON);
  const stage = useRef<Stage>(null);
  const columns = tiles.length % 2 === 0 ? 2 : 3;
  const rows = [tiles.slice(0, columns), tiles.slice(columns)].filter((row) => row.length > 0);
  const tileWidth = Math.floor((WIDTH - 2 * MARGIN - (columns - 1) * GAP) / columns);
  const tileHeight = Math.round((tileWidth * shape.height) / shape.width);
  const size = { width: WIDTH, height: MARGIN + rows.length * (tileHeight + CAPTION) + FOOTER };
  useImperativeHandle(ref, () => ({ capture: () => capturePicture(stage, { ...size, format: 'jpg' }) }));

  return (
    <ExportStage ref={stage} {...size}>
      <View style={{ paddingTop: px(MARGIN), paddingHorizontal: px(MARGIN) }}>
        {rows.map((row) => (
          <View key={row[0].path} style={{ flexDirection: 'row', justifyContent: 'center', gap: px(GAP) }}>
            {row.map(({ path, label }) => (
              <View key={path} style={{ width: px(tileWidth) }}>
                <ExportPicture path={path} style={{ height: px(tileHeight), borderRadius: px(28) }} />
                <View style={{ height: px(CAPTION), justifyContent: 'center' }}>
                  <ExportText
                    size={columns === 2 ? 36 : 30}
                    leading={1.2}
                    weight="semibold"
                    style={{ textAlign: 'center' }}
                  >
                    {label}
                  </ExportText>
                </View>
              </View>
            ))}
          </View>
        ))}
        <View style={{ height: px(FOOTER), flexDirection: 'row', alignItems: 'center', gap: px(GAP) }}>
          <ExportText size={40} weight="bold" colour="accent-ink" language="en">
            {APP_NAME}
          </ExportText>
          <ExportText size={26} colour="paper-muted" style={{ flex: 1, textAlign: 'right' }}>
            {disclaimer}
          </ExportText>
        </View>
      </View>
    </ExportStage>
  );
}
