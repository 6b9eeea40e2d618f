import type { Look, Smile } from '../look';

export interface Expression {
  /** How far the corners of the mouth and the cheeks rise. */
  lift: number;
  /** How far the lips part. */
  teeth: number;
  /** How much higher one corner is than the other. */
  lopsided: number;
}

const EXPRESSIONS: Record<Smile, Expression> = {
  calm: { lift: 0.62, teeth: 0, lopsided: 0.15 },
  warm: { lift: 0.98, teeth: 0, lopsided: -0.25 },
  wry: { lift: 0.84, teeth: 0, lopsided: 1 },
  parted: { lift: 0.98, teeth: 0.56, lopsided: 0.35 },
  grin: { lift: 1.14, teeth: 0.88, lopsided: -0.2 },
};

export const expressionOf = ({ smile }: Look): Expression => EXPRESSIONS[smile];
