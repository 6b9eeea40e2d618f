import type { Sitter, Top } from '../look';
import type { Field } from '../maths/fields';
import { dimmed, type Part } from '../render/part';
import type { Body } from '../sculpt/body';
import { COATS } from './coats';
import { glassesPart } from './glasses';
import { earringParts, necklaceParts } from './jewellery';
import { hoodie, pullover, rollNeck } from './knitwear';
import { NECKWEAR } from './neckwear';
import { ornamentParts } from './ornaments';
import { buttonedShirt, openShirt, roundCollar, sailor } from './shirts';
import { underEdge, type Garment } from './tailoring';

/** How far a top continues under the edge of a coat. */
const TUCKED_IN = 1.5;

function tailorTop(top: Top, body: Body): Garment {
  switch (top.cut) {
    case 'rollNeck':
      return rollNeck(top, body);
    case 'hoodie':
      return hoodie(top, body);
    case 'openShirt':
      return openShirt(top, body);
    case 'wideCollar':
      return openShirt(top, body, 1);
    case 'buttonedShirt':
      return buttonedShirt(top, body);
    case 'roundCollar':
      return roundCollar(top, body);
    case 'sailor':
      return sailor(top, body);
    default:
      return pullover(top.cut, top, body);
  }
}

/** Trims away what a coat hides of a part, and shades it along the coat's edge. */
function under({ covers }: Garment, part: Part): Part {
  return {
    ...part,
    cut: (x, y, z) => Math.min(part.cut?.(x, y, z) ?? 1, TUCKED_IN - covers(x, y, z)),
    material: dimmed(part.material, (x, y, z) => 1 + 1.1 * underEdge(0.7 * covers(x, y, z))),
  };
}

/** Everything that the sitter wears. `hair` is the distance to the outside of the hair. */
export function dress(sitter: Sitter, body: Body, hair: Field): Garment {
  const { neckwear, necklace, earrings, glasses, ornament } = sitter;
  const top = tailorTop(sitter.top, body);
  const coat = sitter.coat && COATS[sitter.coat.cut](sitter.coat, body);
  const parts = coat ? [...top.parts.map((part) => under(coat, part)), ...coat.parts] : [...top.parts];
  if (neckwear) parts.push(...NECKWEAR[neckwear.kind](neckwear, body));
  if (necklace) parts.push(...necklaceParts(necklace, body));
  if (earrings) parts.push(...earringParts(earrings));
  if (glasses) parts.push(glassesPart(glasses, sitter));
  if (ornament) parts.push(...ornamentParts(ornament, hair));
  return { parts, covers: top.covers };
}
