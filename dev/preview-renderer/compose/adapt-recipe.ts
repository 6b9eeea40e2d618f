/** Catalogue recipes are exaggerated to read in a thumbnail. This reduces them to life size, and to the photo's frame. */
import type { HeadMap, Loose, Recipe, Section, Tie } from '../../../art/hair/recipe';
import { clamp, mix } from '../../../art/scene/maths';

/** The size in cm above which each property is compressed, by `COMPRESSION_RATIO`. */
const COMPRESSION_THRESHOLD = { volume: 1.6, gathered: 0.4, coilHeight: 3.2, croppedLength: 4.5, flatTop: 2 };
const COMPRESSION_RATIO = 0.45;
/** The warp flattens hair above the scalp, so a recipe may exceed the headroom by this factor. */
const HEADROOM_TOLERANCE = 1.15;
/** Below these scales a style is no longer recognisable, so it is cropped by the frame instead. */
const MIN_SCALE = { tie: 0.68, pile: 0.7, spike: 0.55, coils: 0.8 };
const MIN_SCALE_BY_SHAPE: Partial<Record<Tie['shape'], number>> = { heart: 0.52, bow: 0.55, longEar: 0.48 };
/** In degrees. A lower tie adds nothing to the height of a style. */
const MIN_TOP_TIE_ELEVATION = 40;
/** Skin shows through even a full fringe. */
const MIN_FRINGE_TEXTURE = { airy: 0.55, choppy: 0.7, tousle: 0.55 };
const CURL_PITCH_SCALE = 1.35;
const ROPE_THICKNESS_SCALE = 0.75;

function mapHeadMap(map: HeadMap, transform: (value: number) => number): HeadMap {
  if (typeof map === 'number') return transform(map);
  return Object.fromEntries(Object.entries(map).map(([key, value]) => [key, transform(value)]));
}

function getMaxValue(map: HeadMap): number {
  return typeof map === 'number' ? map : Math.max(...Object.values(map));
}

function compressValue(value: number, threshold: number): number {
  return Math.min(value, mix(threshold, value, COMPRESSION_RATIO));
}

function compressMap(map: HeadMap, threshold: number): HeadMap {
  return mapHeadMap(map, (value) => compressValue(value, threshold));
}

function getFitScale(heightCm: number, headroomCm: number, minScale: number): number {
  return clamp((HEADROOM_TOLERANCE * headroomCm) / heightCm, minScale, 1);
}

function fitMap(map: HeadMap, headroomCm: number, minScale: number): HeadMap {
  const scale = getFitScale(getMaxValue(map), headroomCm, minScale);
  return mapHeadMap(map, (value) => scale * value);
}

function adaptLoose(section: Section & Loose): Section {
  const { curl, airy = 0, choppy = 0, tousle = 0 } = section;
  const volume = section.volume && compressMap(section.volume, COMPRESSION_THRESHOLD.volume);
  // Tight spirals look freshly set. Worn curls drop under their own weight.
  if (curl) return { ...section, volume, curl: { ...curl, pitch: CURL_PITCH_SCALE * curl.pitch } };
  if (section.zone !== 'fringe') return { ...section, volume };
  return {
    ...section,
    volume,
    airy: Math.max(airy, MIN_FRINGE_TEXTURE.airy),
    choppy: Math.max(choppy, MIN_FRINGE_TEXTURE.choppy),
    tousle: Math.max(tousle, MIN_FRINGE_TEXTURE.tousle),
  };
}

function adaptSection(section: Section, headroomCm: number): Section {
  switch (section.worn) {
    case 'loose':
      return adaptLoose(section);
    case 'gathered':
      return {
        ...section,
        volume: section.volume && compressMap(section.volume, COMPRESSION_THRESHOLD.gathered),
      };
    case 'cropped':
      return { ...section, length: compressMap(section.length, COMPRESSION_THRESHOLD.croppedLength) };
    case 'picked': {
      const height = compressMap(section.height, COMPRESSION_THRESHOLD.coilHeight);
      const flatTop = section.flatTop && compressValue(section.flatTop, COMPRESSION_THRESHOLD.flatTop);
      return { ...section, flatTop, height: fitMap(height, headroomCm, MIN_SCALE.coils) };
    }
    case 'roped': {
      const volume = section.volume && compressMap(section.volume, COMPRESSION_THRESHOLD.volume);
      return { ...section, volume, thickness: ROPE_THICKNESS_SCALE * section.thickness };
    }
    case 'cornrowed':
      return { ...section, rows: Math.round(section.rows / ROPE_THICKNESS_SCALE) };
    case 'piled': {
      const scale = getFitScale(section.height, headroomCm, MIN_SCALE.pile);
      return { ...section, height: scale * section.height, width: mix(0.55, 1, scale) * section.width };
    }
    case 'spiked': {
      // From the front, spikes at the nape show only as stubs under the ears.
      const at = section.at.filter(({ up }) => up > 0);
      return { ...section, at, length: fitMap(section.length, headroomCm, MIN_SCALE.spike) };
    }
    default:
      return section;
  }
}

function fitTie(tie: Tie, headroomCm: number): Tie {
  if (!('height' in tie) || tie.at.up < MIN_TOP_TIE_ELEVATION) return tie;
  const minScale = MIN_SCALE_BY_SHAPE[tie.shape] ?? MIN_SCALE.tie;
  const scale = getFitScale(tie.height, headroomCm, minScale);
  // A heart is recognised by its proportions, so it is narrowed as much as the warp will flatten it.
  const widthScale = tie.shape === 'heart' ? scale ** 1.35 : scale ** 0.8;
  return { ...tie, width: widthScale * tie.width, height: scale * tie.height };
}

/** `headroomCm` is the distance from the top of the scalp to the top of the photo. */
export function adaptRecipe(recipe: Recipe, headroomCm: number): Recipe {
  return {
    ...recipe,
    sections: recipe.sections.map((section) => adaptSection(section, headroomCm)),
    ties: recipe.ties?.map((tie) => fitTie(tie, headroomCm)),
  };
}
