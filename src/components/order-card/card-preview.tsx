import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { GUTTER } from '@/config/theme';
import { useViewport } from '@/hooks/use-viewport';
import { px } from '@/services/export';
import { CARD_SIZE } from './card-layout';

const WIDEST = 440;

/** The card laid out exactly as it is exported, then scaled, so that its lines break in the same places. */
export function CardPreview({ label, children }: { label: string; children: ReactNode }): ReactElement {
  const width = Math.min(useViewport().width - 2 * GUTTER, WIDEST);
  const full = { width: px(CARD_SIZE.width), height: px(CARD_SIZE.height) };
  const scale = width / full.width;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="self-center rounded-card bg-paper shadow-lg shadow-scrim/20"
    >
      <View className="overflow-hidden rounded-card" style={{ width, height: full.height * scale }}>
        <View aria-hidden style={[full, { transformOrigin: 'top left', transform: [{ scale }] }]}>
          {children}
        </View>
      </View>
    </View>
  );
}
