import type { Sharp } from 'sharp';
import type { Style } from '@/catalogue/types';
import { backdropFor, sittingFor } from '../casting/cast';
import { subjectOf } from '../casting/sitting';
import { RECIPES } from '../recipes';
import { onBackdrop } from '../studio/backdrop';
import { frameShots, type Shot } from '../studio/framing';
import { portraitPose } from '../studio/posture';
import { drawSubject } from '../studio/subject';
import { encodeNear } from './encode';
import { save, styleFile } from './files';
import { VIEW_WIDTHS, VIEWS } from './views';

/** What one style's three pictures should weigh. */
const STYLE_BYTES = 54_000;

/** In the order of `VIEWS`. The side view stops short of a full profile, which keeps a little of the face. */
export function shotsOf(yaw: number): Shot[] {
  const turn = yaw > 0 ? 1 : -1;
  return [
    { ...portraitPose(yaw), width: VIEW_WIDTHS.front },
    { yaw: turn * 80, pitch: 1, roll: 0, width: VIEW_WIDTHS.side },
    { yaw: turn * 170, pitch: 2, roll: 0, width: VIEW_WIDTHS.back },
  ];
}

export function drawStyle(style: Style, catalogue: readonly Style[]): Promise<Sharp[]> {
  const sitting = sittingFor(style, catalogue);
  const subject = subjectOf(sitting, RECIPES[style.id]);
  const cameras = frameShots(subject.groom.points, shotsOf(sitting.set.yaw));
  return Promise.all(
    cameras.map((camera) => onBackdrop(drawSubject(subject, camera), backdropFor(style, sitting))),
  );
}

export async function writeStylePictures(style: Style, catalogue: readonly Style[]): Promise<void> {
  const files = await encodeNear(STYLE_BYTES, await drawStyle(style, catalogue));
  await Promise.all(VIEWS.map((view, index) => save(styleFile(style.id, view), files[index])));
}
