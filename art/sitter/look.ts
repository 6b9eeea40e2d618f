/** The words that dress a person for one sitting. */
import type { Hex } from './colour';
import type { BrowShape, Person } from './person';

export type Smile = 'calm' | 'warm' | 'wry' | 'parted' | 'grin';
export type Beard = 'shadow' | 'stubble' | 'pencil' | 'moustache' | 'goatee' | 'short' | 'full';

/** For `liner` and `blush`, 0 is none and 1 is bold. */
export interface MakeUp {
  lipstick?: Hex;
  eyeshadow?: Hex;
  liner?: number;
  blush?: number;
  brows?: BrowShape;
}

export type Print =
  | 'stripes'
  | 'diagonals'
  | 'bands'
  | 'dots'
  | 'gingham'
  | 'plaid'
  | 'daisies'
  | 'zigzag'
  | 'scallops'
  | 'argyle'
  | 'shards';
export type Weave = 'cotton' | 'knit' | 'tweed' | 'denim' | 'satin' | 'leather';

export interface Fabric {
  colour: Hex;
  weave?: Weave;
  print?: Print;
  /** The colour of the print. */
  ink?: Hex;
}

export type Neckline = 'crew' | 'vee' | 'scoop' | 'boat' | 'square';
export type TopCut =
  Neckline | 'rollNeck' | 'hoodie' | 'openShirt' | 'wideCollar' | 'buttonedShirt' | 'roundCollar' | 'sailor';
export type CoatCut = 'blazer' | 'trucker' | 'cardigan';

export interface Top extends Fabric {
  cut: TopCut;
  /** The colour of a contrasting collar or neckband. */
  collar?: Hex;
}

export interface Coat extends Fabric {
  cut: CoatCut;
}

export interface Neckwear extends Fabric {
  kind: 'tie' | 'bowTie' | 'scarf' | 'choker';
}

export type Necklace = 'pearls' | 'ropes' | 'beads' | 'chain' | 'pendant';
export type Earrings = 'studs' | 'pearls' | 'hoops' | 'drops' | 'discs' | 'rings';

export interface Glasses {
  frame: 'round' | 'square' | 'catEye' | 'browline';
  colour: Hex;
}

/** Something worn in the hair. */
export interface Ornament {
  kind: 'browBand' | 'flower' | 'bow' | 'slides' | 'pearlSlide' | 'star';
  colour: Hex;
  /** In degrees: `around` is 0 at the face and positive to the viewer's right; `up` is 90 on top. */
  at?: readonly [around: number, up: number];
}

export interface Look {
  smile: Smile;
  makeUp?: MakeUp;
  beard?: Beard;
  top: Top;
  coat?: Coat;
  neckwear?: Neckwear;
  necklace?: Necklace;
  earrings?: Earrings;
  glasses?: Glasses;
  ornament?: Ornament;
}

/** A person, dressed. */
export interface Sitter extends Person, Look {}
