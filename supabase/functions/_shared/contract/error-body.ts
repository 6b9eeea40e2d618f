import * as v from 'valibot';

import { ERROR_CODES } from './errors.ts';
import { QuotaSchema } from './quota.ts';

/** The body of every answer that is not a 200. */
export const ErrorBodySchema = v.object({
  code: v.picklist(ERROR_CODES),
  /** The cause in English, for developers. The app words each code itself. */
  message: v.string(),
  /**
   * From `generate`, when it is certain that the call cost nothing. Without it, as without
   * any answer at all, `generate/cancel` settles the request and tells.
   */
  credit: v.optional(v.picklist(['unused', 'refunded'])),
  quota: v.optional(QuotaSchema),
  /** With `rateLimited`. */
  retryAfterSeconds: v.optional(v.number()),
});
export type ErrorBody = v.InferOutput<typeof ErrorBodySchema>;
