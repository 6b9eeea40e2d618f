import type { HairColour } from '@contract/hair-colours';
import type { CreditSource } from '@contract/quota';

/** A try-on that was sent, and whose outcome the app has not yet settled with the server. */
export type PendingGeneration = {
  /** Also the server's request id. */
  id: string;
  styleId: string;
  colour: HairColour;
  /** Milliseconds since 1970. */
  createdAt: number;
};

/** A finished try-on. Its paths are those of `files`. */
export type Generation = PendingGeneration & {
  beforePath: string;
  afterPath: string;
  thumbnailPath: string;
  /** The After picture's size in pixels. */
  width: number;
  height: number;
  creditSource: CreditSource;
  hasCard: boolean;
};
