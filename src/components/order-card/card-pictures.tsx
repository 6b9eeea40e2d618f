import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { ExportPicture } from '@/components/export/export-picture';
import type { ColourToken } from '@/config/theme';
import { px } from '@/services/export';
import type { CardContent } from './card-content';
import { CAPTION_HEIGHT, TILE_GAP } from './card-layout';
import { INKS, row } from './card-paper';
import { CardText } from './card-text';

/** Pictures outside this range of shapes would lose hair to a portrait frame, so they are shown whole. */
const CROPPABLE = { from: 0.6, to: 1.05 };

interface TagProps {
  label: string;
  ground: ColourToken;
  ink: ColourToken;
  size?: number;
}

function Tag({ label, ground, ink, size = 22 }: TagProps): ReactElement {
  const pill: ViewStyle = {
    borderRadius: px(size),
    paddingHorizontal: px(0.75 * size),
    paddingVertical: px(6),
  };
  return (
    <View
      style={[pill, { position: 'absolute', left: px(14), bottom: px(14), backgroundColor: INKS[ground] }]}
    >
      <CardText size={size} weight="semibold" colour={ink}>
        {label}
      </CardText>
    </View>
  );
}

export function MainPicture({ content, width }: { content: CardContent; width: number }): ReactElement {
  const { path, aspect, label } = content.picture;
  const fit = aspect >= CROPPABLE.from && aspect <= CROPPABLE.to ? 'cover' : 'contain';
  return (
    <View style={{ width: px(width) }}>
      <ExportPicture path={path} fit={fit} style={{ flex: 1, borderRadius: px(28) }} />
      {content.forFun ? (
        <Tag label={content.forFun} ground="fun" ink="paper" size={28} />
      ) : (
        <Tag label={label} ground="paper-ink" ink="paper" />
      )}
    </View>
  );
}

type References = Pick<CardContent, 'references'>;

export function ReferenceStack({ references }: References): ReactElement {
  return (
    <View style={{ flex: 1, gap: px(TILE_GAP) }}>
      {references.map(({ source, label }) => (
        <View key={label} style={{ flex: 1 }}>
          <ExportPicture source={source} style={{ flex: 1, borderRadius: px(28) }} />
          <Tag label={label} ground="paper" ink="paper-ink" />
        </View>
      ))}
    </View>
  );
}

export function ReferenceRow({ references, height }: References & { height: number }): ReactElement {
  return (
    <View style={row(TILE_GAP)}>
      {references.map(({ source, label }) => (
        <View key={label} style={{ flex: 1, maxWidth: px(Math.max(height * 0.92, 170)) }}>
          <ExportPicture source={source} style={{ height: px(height), borderRadius: px(20) }} />
          <View style={{ height: px(CAPTION_HEIGHT), paddingTop: px(4) }}>
            <CardText size={20} weight="semibold" colour="paper-muted">
              {label}
            </CardText>
          </View>
        </View>
      ))}
    </View>
  );
}
