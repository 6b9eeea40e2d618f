import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { GUTTER } from '@/config/theme';
import { useViewport } from '@/hooks/use-viewport';
import { px } from '@/services/export';
import { CARD_SIZE } from './card-layout';

const MAX_WIDTH = 440;
/** Limits the width by the viewport's height, so that the first field is visible on a short screen. */
const MAX_WIDTH_PER_VIEWPORT_HEIGHT = 0.43;

/** The card laid out exactly as it is exported, then scaled, so that its lines break in the same places. */
export function CardPreview({ label, children }: { label: string; children: ReactNode }): ReactElement {
  const viewport = useViewport();
  const width = Math.min(
    viewport.width - 2 * GUTTER,
    viewport.height * MAX_WIDTH_PER_VIEWPORT_HEIGHT,
    MAX_WIDTH,
  );
  const full = { width: px(CARD_SIZE.width), height: px(CARD_SIZE.height) };
  const scale = width / full.width;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="self-center rounded-card bg-surface shadow-lg shadow-scrim/20"
    >
      <View className="overflow-hidden rounded-card" style={{ width, height: full.height * scale }}>
        <View aria-hidden style={[full, { transformOrigin: 'top left', transform: [{ scale }] }]}>
          {children}
        </View>
      </View>
    </View>
  );
}
