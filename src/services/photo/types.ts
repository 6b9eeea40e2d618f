import type { Messages } from '@/i18n/define';
import type { Jpeg } from '@/types/jpeg';
import type { Size } from '@/types/size';
import type { Box } from '../face-check/types';

export type PhotoSource = 'camera' | 'library';

/** A file as the picker describes it. Its sides may be swapped, and are zero when it could not tell. */
export interface PickedFile extends Size {
  uri: string;
  fileSize?: number;
}

/** A decoded, upright photo, held in memory until it is closed. Boxes are in its own pixels. */
export interface OpenPicture {
  size: Size;
  findFaces(): Promise<Box[]>;
  /** A region as a JPEG with no metadata, shrunk to `longSide`, with white behind what was transparent. */
  cut(region: Box, longSide: number): Promise<Jpeg>;
  /** Also abandons a search for faces. Closing twice is no error. */
  close(): void;
}

export interface PictureReader {
  /** Starts loading the face check, so that it is ready by the time a photo is chosen. */
  warmUp(): void;
  open(file: PickedFile): Promise<OpenPicture>;
  /** Removes the copy that the picker made, which still holds the photo's metadata. */
  discard(file: PickedFile): void;
}

/** A photo that passed its checks. `jpeg` is what lies inside `frame`: it is shown, sent and saved as it is. */
export interface FramedPhoto {
  picture: OpenPicture;
  face: Box;
  suggestedFrame: Box;
  frame: Box;
  jpeg: Jpeg;
}

export interface SamplePhoto {
  name: Messages<string>;
  file: PickedFile;
}
