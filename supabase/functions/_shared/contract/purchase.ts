import * as v from 'valibot';

import { QuotaSchema } from './quota.ts';

/** `purchase/verify` takes a purchase of the pack, or a Plus subscription to restore. */
export const VerifyRequestSchema = v.object({
  store: v.picklist(['apple', 'google']),
  productId: v.picklist(['pack5', 'plus']),
  /** StoreKit 2's signed transaction, or Google Play's purchase token. */
  receipt: v.pipe(v.string(), v.nonEmpty(), v.maxLength(24_000)),
});
export type VerifyRequest = v.InferOutput<typeof VerifyRequestSchema>;

/** After any outcome but `pending`, the app may finish the transaction with the store. */
export const VerifyResponseSchema = v.object({
  outcome: v.picklist(['granted', 'alreadyGranted', 'pending', 'plusActive', 'plusExpired']),
  quota: QuotaSchema,
});
export type VerifyResponse = v.InferOutput<typeof VerifyResponseSchema>;

/**
 * The answer of `purchase/recovery-code`, which takes no body, such as 7GQ2M-0XKD4-TR9WB-H5N3C.
 * The server cannot show a code twice, so each call makes another, and the earlier ones keep working.
 * Someone who never had pack credits gets `noCredits`.
 */
export const RecoveryCodeSchema = v.object({ code: v.string() });
export type RecoveryCode = v.InferOutput<typeof RecoveryCodeSchema>;

/** `purchase/recover` takes the code as it was typed: case, width, spaces and hyphens do not matter. */
export const RecoverRequestSchema = v.object({ code: v.pipe(v.string(), v.maxLength(200)) });

/** The code follows the credits, so it also serves for the next phone. */
export const RecoverResponseSchema = v.object({ moved: v.number(), quota: QuotaSchema });
export type RecoverResponse = v.InferOutput<typeof RecoverResponseSchema>;
