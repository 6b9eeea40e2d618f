import type { Jpeg } from '@/types/jpeg';

/** Lets an image view show a picture that has no file. */
export function jpegUri({ base64 }: Jpeg): string {
  return `data:image/jpeg;base64,${base64}`;
}
