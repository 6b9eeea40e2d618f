import type { Box } from '@/services/face-check/types';
import type { Size } from '@/types/size';

export interface DecodedPicture extends Size {
  /** A region's RGBA pixels, scaled to a size. */
  pixels: (region: Box, size: Size) => Promise<ArrayLike<number>>;
  /** The same as a JPEG, in base64. */
  jpeg: (region: Box, size: Size) => Promise<string>;
  release: () => void;
}

export type DecodePicture = (dataUri: string) => Promise<DecodedPicture>;
