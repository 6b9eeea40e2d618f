/** Pictures with a fixed camera, as a selfie has: the welcome pair and the samples for development. */
import { DYE, HAIR } from '../casting/colouring';
import { SAMPLES, WELCOME_BEFORE } from '../casting/everyday';
import { MAKE_UP } from '../casting/make-up';
import { subjectOf, type Role } from '../casting/sitting';
import { growHair, type Recipe } from '../hair';
import { RECIPES } from '../recipes';
import type { Camera } from '../scene/camera';
import { onBackdrop } from '../studio/backdrop';
import { portraitPose } from '../studio/posture';
import { drawSubject } from '../studio/subject';
import { encodeNear } from './encode';
import { projectFile, save } from './files';

const WELCOME_BYTES = 64_000;
const WELCOME_CAMERA: Camera = {
  ...portraitPose(-8),
  width: 720,
  height: 960,
  centreX: 366,
  centreY: 335,
  pixelsPerCm: 22.5,
};
const WELCOME_AFTER: Recipe = { ...RECIPES['french-bob'], colour: HAIR.auburn };
const WELCOME_ROLE: Role = {
  person: 'beautySpot',
  smile: 'parted',
  makeUp: MAKE_UP.peach,
  top: { cut: 'scoop', colour: DYE.teal },
  necklace: 'pendant',
};

/** Leaves room above the head for the tallest styles to be tried on. */
const SAMPLE_CAMERA: Camera = {
  yaw: -4,
  pitch: 1,
  roll: 0,
  width: 768,
  height: 1024,
  centreX: 388,
  centreY: 380,
  pixelsPerCm: 19.5,
};

export async function writeWelcomePair(): Promise<void> {
  const beforeSubject = subjectOf(WELCOME_ROLE, WELCOME_BEFORE);
  // Both pictures share one model and one twist, because a try-on changes nothing but the hair.
  const afterSubject = { ...beforeSubject, groom: growHair(WELCOME_AFTER) };
  const twist = 0;
  const pictures = [beforeSubject, afterSubject].map((subject) =>
    onBackdrop(drawSubject(subject, WELCOME_CAMERA, twist), { wall: 'coral', motif: 'halo' }),
  );
  const [before, after] = await encodeNear(WELCOME_BYTES, await Promise.all(pictures));
  await save(projectFile('assets/welcome/before.webp'), before);
  await save(projectFile('assets/welcome/after.webp'), after);
}

export async function writeSamples(): Promise<void> {
  for (const [name, { role, recipe, wall }] of Object.entries(SAMPLES)) {
    const picture = await onBackdrop(drawSubject(subjectOf(role, recipe), SAMPLE_CAMERA), {
      wall,
      motif: 'window',
    });
    await save(projectFile(`dev/samples/${name}.jpg`), await picture.jpeg({ quality: 88 }).toBuffer());
  }
}
