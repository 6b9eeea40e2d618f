import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureSurface } from './gesture-surface';
import { Layer, type ViewProps } from './layer';

const PAIR_GAP = 4;
/** Each half of the pair loses this much of its sides, which is mostly backdrop, to show the head larger. */
const PAIR_KEEPS = 0.78;

export interface PageProps extends ViewProps {
  current: boolean;
  showsBefore: boolean;
  onHold: (held: boolean) => void;
}

/** Before lies ready on top of After, so showing it loads nothing. */
export function AfterView({ showsBefore, onHold, ...view }: PageProps): ReactElement {
  return (
    <View className="overflow-hidden rounded-card" style={view.frame}>
      <GestureSurface {...view} onHold={onHold} className="flex-1">
        <Layer {...view} side="after" />
        <Layer {...view} side="before" hidden={!showsBefore} />
      </GestureSurface>
    </View>
  );
}

export function PairView({ generation, frame: room, zoom, showsBefore, onHold }: PageProps): ReactElement {
  const width = (room.width - PAIR_GAP) / 2;
  const height = Math.min(room.height, (width / PAIR_KEEPS) * (generation.height / generation.width));
  const view = { generation, zoom, frame: { width, height } };
  return (
    <View className="justify-center overflow-hidden rounded-card bg-fill-strong" style={room}>
      <GestureSurface {...view} onHold={onHold} className="flex-row gap-1">
        <View style={view.frame}>
          <Layer {...view} side="before" />
        </View>
        <View style={view.frame}>
          <Layer {...view} side="after" />
          <Layer {...view} side="before" hidden={!showsBefore} />
        </View>
      </GestureSurface>
    </View>
  );
}
