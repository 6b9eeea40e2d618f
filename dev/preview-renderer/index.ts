import { growHair, type Recipe } from '../../art/hair';
import { locateFace } from './analyse/locate';
import { readPhotoLook } from './analyse/photo-look';
import { surveyPhoto } from './analyse/survey';
import { dress, type PhotoAnalysis } from './compose/dress';
import { reliefFor } from './compose/relief';
import { rgbOf, type Picture } from './raster/plane';
import { makeBaldPlate } from './restore/bald-plate';

/** Finds the largest face, if there is one, and takes its hair off. One analysis serves any number of styles. */
export async function analysePhoto(photo: Picture): Promise<PhotoAnalysis | undefined> {
  const mesh = await locateFace(photo);
  if (!mesh) return undefined;
  const survey = await surveyPhoto(photo, mesh);
  return {
    survey,
    plate: makeBaldPlate(survey),
    look: readPhotoLook(survey),
    relief: reliefFor(survey.fit.camera),
  };
}

/** The person in this style, at the photo's size. Without a `swatch` (#rrggbb), the hair keeps their own colour. */
export function restyle(analysis: PhotoAnalysis, recipe: Recipe, swatch?: string): Picture {
  const dye = swatch ? rgbOf((c) => Buffer.from(swatch.slice(1), 'hex')[c] / 255) : undefined;
  return dress(analysis, growHair(recipe), dye);
}
