import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useMessages } from '@/hooks/use-messages';
import { COMMON } from '@/i18n/common';
import { GestureSurface } from './gesture-surface';
import { Layer, type ViewProps } from './layer';

const PAIR_GAP = 4;
/** The fraction of each picture's width that the pair shows. A larger crop would cut off wide hair. */
const PAIR_VISIBLE_FRACTION = 0.9;
const PAIR_LABEL_HEIGHT = 36;
const PAIR_CONTROLS_HEIGHT = 56;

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

export function PairView({ generation, frame, zoom, showsBefore, onHold }: PageProps): ReactElement {
  const common = useMessages(COMMON);
  const width = (frame.width - PAIR_GAP) / 2;
  const preferredHeight = (width / PAIR_VISIBLE_FRACTION) * (generation.height / generation.width);
  const height = Math.min(frame.height - PAIR_LABEL_HEIGHT - PAIR_CONTROLS_HEIGHT, preferredHeight);
  const view = { generation, zoom, frame: { width, height } };
  const labels = [common.before, showsBefore ? common.before : common.after];
  return (
    <View
      className="justify-center overflow-hidden rounded-card bg-fill-strong"
      style={[frame, { paddingBottom: PAIR_CONTROLS_HEIGHT }]}
    >
      <View className="flex-row items-center" style={{ height: PAIR_LABEL_HEIGHT }}>
        {labels.map((label, index) => (
          <Text key={index} weight="semibold" maxFontSizeMultiplier={1.4} className="flex-1 text-center">
            {label}
          </Text>
        ))}
      </View>
      <GestureSurface {...view} onHold={onHold} className="flex-row gap-1">
        <View style={view.frame}>
          <Layer {...view} side="before" labelPosition="none" />
        </View>
        <View style={view.frame}>
          <Layer {...view} side="after" labelPosition="none" />
          <Layer {...view} side="before" labelPosition="none" hidden={!showsBefore} />
        </View>
      </GestureSurface>
    </View>
  );
}
