/** Grows a catalogue recipe as it is worn in a photo. */
import { growHair, type Groom, type Recipe } from '../../../art/hair';
import { clamp, mix } from '../../../art/scene/maths';
import type { HairTone } from '../analyse/hair-tone';
import type { Survey } from '../analyse/survey';
import type { PhotoAnalysis } from '../photo-analysis';
import { palenessOf } from './colouring';
import { loosenStrands } from './loosen';
import { applyLowlights } from './lowlights';
import { subdivideStubble } from './stubble';

/** Under half the strands of a catalogue picture: quicker, and with more of a photo's grain. */
const DENSITY = 0.45;
const MIN_TIE_SCALE = 0.55;
/** Ties that stand on a narrow base, and so can shrink without baring the head. */
const SCALABLE_TIES = ['heart', 'horn', 'longEar', 'ear', 'bow'];

/** Shrinks sculpted ties that would leave the top of the frame. The warp then flattens them a little more. */
function fitTiesToFrame({ ties }: Recipe, { fit: { camera }, skull }: Survey): Recipe['ties'] {
  const headroomCm = camera.centreY / camera.pixelsPerCm - skull.crown;
  return ties?.map((tie) => {
    if (!('height' in tie) || !SCALABLE_TIES.includes(tie.shape)) return tie;
    const scale = clamp((1.15 * headroomCm) / tie.height, MIN_TIE_SCALE, 1);
    return { ...tie, width: scale * tie.width, height: scale * tie.height };
  });
}

export function growWornHair({ survey, look }: PhotoAnalysis, recipe: Recipe, tone: HairTone): Groom {
  // The paler hair is, the more streaks it shows and the less it shines.
  const paleness = palenessOf(tone);
  const wornRecipe: Recipe = {
    ...recipe,
    accent: undefined,
    balayage: undefined,
    highlights: mix(0.4, 0.75, paleness),
    shine: mix(0.35, 1, recipe.shine ?? 0.5) * mix(1, 0.62, paleness),
    ties: fitTiesToFrame(recipe, survey),
  };
  const groom = subdivideStubble(growHair(wornRecipe, { density: DENSITY }));
  loosenStrands(groom, recipe);
  return applyLowlights(groom, tone, look.ownHair.tone);
}
