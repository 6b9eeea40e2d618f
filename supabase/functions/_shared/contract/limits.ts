export const FREE_PER_MONTH = 3;
export const PLUS_PER_MONTH = 30;
export const PACK_CREDITS = 5;

/** Refunds a month for pictures that the server had already sent: late cancels and lost ones together. */
export const LATE_REFUNDS_PER_MONTH = 3;

export const MAX_PHOTO_BYTES = 4 * 1024 * 1024;
export const MAX_PHOTO_SIDE = 1024;
export const MAX_PROMPT_HINTS_LENGTH = 1000;

/** How long the server waits for the image model before it refunds. */
export const MODEL_TIMEOUT_MS = 60_000;

/** A recovery code has this many characters, not counting its hyphens. */
export const RECOVERY_CODE_LENGTH = 20;
