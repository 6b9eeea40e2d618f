/** The least that a photo, and any frame in it, measures on its short side. */
export const MIN_PHOTO_SIDE = 512;

/** A narrower face has too few pixels to stay the same face once it is restyled. */
export const MIN_FACE_WIDTH = 96;

/** Above the 200 MP of the largest phone sensors, and the 100 MB or so of their raw files. */
export const MAX_MEGAPIXELS = 250;
export const MAX_MEGABYTES = 150;

/** A larger photo is shrunk to this as it is opened, which holds its pixels to 100 MB of memory. */
export const WORKING_MEGAPIXELS = 25;

export const JPEG_QUALITY = 0.92;
