import type { SamplePhoto } from './types';

/** A release offers none. In development the bundler puts drawn portraits in this module's place. */
export const SAMPLE_PHOTOS: readonly SamplePhoto[] = [];
