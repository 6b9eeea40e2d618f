import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gradient } from '@/components/ui/gradient';
import { APP_NAME } from '@/i18n/shell';
import { px } from '@/services/export';
import type { CardContent } from './card-content';
import { FactList, FactStrip } from './card-facts';
import {
  ABOVE_FOOTER,
  COMPACT_HEADER_HEIGHT,
  FOOTER_HEIGHT,
  GAP,
  HEADER_HEIGHT,
  MARGIN,
  TILE_GAP,
  type CardLayout,
} from './card-layout';
import { CardNotes } from './card-notes';
import { INKS, row } from './card-paper';
import { MainPicture, ReferenceRow, ReferenceStack } from './card-pictures';
import { CardLanguage, CardText } from './card-text';

interface OrderCardProps {
  content: CardContent;
  layout: CardLayout;
}

function Backdrop(): ReactElement {
  const wash = [INKS['wash-peach'], INKS['wash-rose'], INKS['wash-lilac'], INKS['wash-sky']] as const;
  return (
    <View style={{ position: 'absolute', width: '100%', height: px(420) }}>
      <Gradient colors={wash} start={{ x: 0, y: 0 }} end={{ x: 1, y: 0 }} />
      <Gradient colors={[`${INKS.paper}00`, INKS.paper]} />
    </View>
  );
}

function Header({ content, layout }: OrderCardProps): ReactElement {
  const isCompact = layout.arrangement === 'compact';
  return (
    <View style={{ minHeight: px(isCompact ? COMPACT_HEADER_HEIGHT : HEADER_HEIGHT) }}>
      <CardText size={isCompact ? 21 : 24} weight="semibold" colour="paper-muted">
        {content.heading}
      </CardText>
      <CardText size={layout.titleSize} leading={1.2} weight="bold">
        {content.styleName}
      </CardText>
    </View>
  );
}

function Gallery({ content, layout }: OrderCardProps): ReactElement {
  return (
    <>
      <View style={[row(TILE_GAP), { flex: 1 }]}>
        <MainPicture content={content} width={layout.pictureWidth} />
        <ReferenceStack references={content.references} />
      </View>
      <FactStrip facts={content.facts} />
    </>
  );
}

function Columns({ content, layout }: OrderCardProps): ReactElement {
  return (
    <View style={[row(GAP), { flex: 1 }]}>
      <MainPicture content={content} width={layout.pictureWidth} />
      <View style={{ flex: 1 }}>
        {layout.arrangement === 'compact' && <Header content={content} layout={layout} />}
        {layout.referenceHeight > 0 && (
          <ReferenceRow references={content.references} height={layout.referenceHeight} />
        )}
        <FactList facts={content.facts} size={layout.facts.size} inline={layout.facts.inline} />
      </View>
    </View>
  );
}

function Footer({ disclaimer }: { disclaimer: string }): ReactElement {
  const band = {
    height: px(FOOTER_HEIGHT),
    paddingHorizontal: px(MARGIN),
    backgroundColor: INKS['paper-ink'],
  };
  return (
    <View style={[row(GAP), band, { alignItems: 'center', justifyContent: 'space-between' }]}>
      <CardText size={22} colour="paper" style={{ flexShrink: 1 }}>
        {disclaimer.replace(/(\. |。)/, (stop) => `${stop}\n`)}
      </CardText>
      <CardText size={32} weight="bold" colour="accent" language="en">
        {APP_NAME}
      </CardText>
    </View>
  );
}

/** The card itself, which fills a stage of CARD_SIZE. The pictures take whatever height the text leaves. */
export function OrderCard(props: OrderCardProps): ReactElement {
  const { content, layout } = props;
  return (
    <CardLanguage value={content.language}>
      {/* The layout counts on Japanese lines breaking at any character, not between phrases. */}
      <View className="web:[word-break:normal]" style={{ flex: 1, backgroundColor: INKS.paper }}>
        <Backdrop />
        <View style={{ flex: 1, gap: px(GAP), padding: px(MARGIN), paddingBottom: px(ABOVE_FOOTER) }}>
          {layout.arrangement !== 'compact' && <Header {...props} />}
          {layout.arrangement === 'gallery' ? <Gallery {...props} /> : <Columns {...props} />}
          <CardNotes {...layout.notes} />
        </View>
        <Footer disclaimer={content.disclaimer} />
      </View>
    </CardLanguage>
  );
}
