import { CARD_PHRASES } from '@/i18n/card-phrases';
import type { CardField, Phrase } from '@/types/order-card';
import type { Family, Style } from './types';

type PhraseId = keyof typeof CARD_PHRASES.en;

/** Whether each phrase suits the style, the most particular first. */
function suitability(style: Style): Record<CardField, Partial<Record<PhraseId, boolean>>> {
  const is = (family: Family): boolean => style.families.includes(family);
  const hasFringe = !style.features.bangs.startsWith('None');
  const hasLongFringe = hasFringe && style.length !== 'veryShort';
  const isCropped = is('shortCut');
  const isLong = style.length === 'long';
  const isLayered = is('wolf') || is('faceFraming');
  const minutes = style.stylingMinutes;

  return {
    shape: {
      likePicture: true,
      fullEnds: is('bob'),
      lightEnds: is('wolf'),
      frameFace: isLayered,
      looseCurl: is('perm'),
      cutDry: is('curly') && !is('perm') && style.extensions === 'no',
      blendSides: isCropped,
      cleanNape: isCropped,
      fringeLong: hasLongFringe,
      tieBack: isLong || is('updo'),
      lighten: style.length !== 'veryShort',
      leaveLonger: true,
    },
    avoid: {
      shortFringe: hasLongFringe,
      anyFringe: !hasFringe && !isCropped,
      scalp: isCropped,
      squareNape: isCropped,
      flickingOut: is('bob'),
      hardSteps: isLayered,
      tension: is('updo') || style.extensions === 'yes',
      razor: is('curly'),
      bulkySides: style.length === 'short',
      tooShort: true,
      overThinning: true,
      chemicals: style.perm !== 'yes',
    },
    styling: {
      quick: minutes <= 15,
      patient: minutes > 5,
      occasion: minutes > 15,
      diffuser: is('curly') || is('perm'),
      wax: isCropped || is('wolf'),
      iron: !isCropped && !is('curly'),
      airDry: minutes <= 15,
      tieForWork: isLong,
      growOut: !style.isCreative,
      teachMe: true,
    },
  };
}

/** The phrases that an order card offers under one of its fields. */
export function phrasesFor(style: Style, field: CardField): Phrase[] {
  const suits = suitability(style)[field];
  return (Object.keys(suits) as PhraseId[])
    .filter((id) => suits[id])
    .map((id) => ({ en: CARD_PHRASES.en[id], ja: CARD_PHRASES.ja[id] }));
}
