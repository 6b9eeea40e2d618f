/** Grows a catalogue recipe as it is worn in a photo. */
import { growHair, type Groom, type Recipe } from '../../../art/hair';
import { mix } from '../../../art/scene/maths';
import type { HairTone } from '../analyse/hair-tone';
import type { PhotoAnalysis } from '../photo-analysis';
import { adaptRecipe } from './adapt-recipe';
import { palenessOf } from './colouring';
import { loosenStrands } from './loosen';
import { applyLowlights } from './lowlights';
import { cullOccludedStrands } from './select-strands';
import { subdivideStubble } from './stubble';
import { thinHairline } from './thin-hairline';

/** Under half the strands of a catalogue picture: quicker, and with more of a photo's grain. */
const DENSITY = 0.45;

export function growWornHair({ survey, look }: PhotoAnalysis, recipe: Recipe, tone: HairTone): Groom {
  const { camera } = survey.fit;
  // The paler hair is, the more streaks it shows and the less it shines.
  const paleness = palenessOf(tone);
  const wornRecipe: Recipe = {
    ...adaptRecipe(recipe, camera.centreY / camera.pixelsPerCm - survey.skull.crown),
    accent: undefined,
    balayage: undefined,
    highlights: mix(0.4, 0.75, paleness),
    shine: mix(0.35, 1, recipe.shine ?? 0.5) * mix(1, 0.62, paleness),
  };
  const grown = cullOccludedStrands(growHair(wornRecipe, { density: DENSITY }), camera);
  const groom = thinHairline(subdivideStubble(grown), recipe, survey);
  loosenStrands(groom, recipe);
  return applyLowlights(groom, tone, look.ownHair.tone);
}
