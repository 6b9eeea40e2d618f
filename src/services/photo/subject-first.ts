import { AppError } from '@/types/failure';
import type { Box } from '../face-check/types';
import { MIN_FACE_WIDTH } from './limits';

/** A face this many times wider than any other is the one that the photo is of. */
const SUBJECT_LEAD = 2;

/** The face to restyle and then any bystanders. Throws when no one face will do. */
export function subjectFirst(faces: Box[]): Box[] {
  const widestFirst = [...faces].sort((first, second) => second.width - first.width);
  const [subject, next] = widestFirst;
  if (!subject) throw new AppError({ kind: 'noFace' });
  if (next && subject.width < next.width * SUBJECT_LEAD) throw new AppError({ kind: 'severalFaces' });
  if (subject.width < MIN_FACE_WIDTH) throw new AppError({ kind: 'faceTooSmall' });
  return widestFirst;
}
