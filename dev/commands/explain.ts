import { MODEL_TIMEOUT_MS } from '@contract/limits';
import { MAX_MEGABYTES, MAX_MEGAPIXELS, MIN_FACE_WIDTH, MIN_PHOTO_SIDE } from '@/services/photo/limits';
import { AppError, type FailureKind } from '@/types/failure';

const REASONS: Partial<Record<FailureKind, string>> = {
  photoUnreadable: 'can’t read this photo. It must be a whole JPEG, PNG, WebP or AVIF',
  photoTooSmall: `too small. It needs at least ${MIN_PHOTO_SIDE} px on its short side`,
  photoTooLarge: `too large. The limits are ${MAX_MEGAPIXELS} megapixels and ${MAX_MEGABYTES} MB`,
  noFace: 'no face was found',
  severalFaces: 'several faces were found. Use a photo of one person',
  faceTooSmall: `the face is too small. It needs to be at least ${MIN_FACE_WIDTH} px wide`,
  paused: 'generation is paused. Resume it with: npm run identity -- resume',
  safetyRefusal: 'the image model refused this photo',
  timeout: `the image model took longer than ${MODEL_TIMEOUT_MS / 1000} s`,
  unreachable: 'the server did not answer',
};

/** Why a try-on failed, in a few words for the terminal. */
export function explain(error: unknown): string {
  if (!(error instanceof AppError)) return (error as Error).message;
  const { kind } = error.failure;
  return REASONS[kind] ?? (typeof error.cause === 'string' ? error.cause : kind);
}
