import * as v from 'valibot';

const Count = v.pipe(v.number(), v.integer(), v.minValue(0));
const Instant = v.pipe(v.string(), v.isoTimestamp());

export const CreditSourceSchema = v.picklist(['free', 'plus', 'pack']);
export type CreditSource = v.InferOutput<typeof CreditSourceSchema>;

/** The answer of `quota`, which takes no body. */
export const QuotaSchema = v.object({
  /** The month in Tokyo, as YYYY-MM. */
  monthKey: v.string(),
  freeUsed: Count,
  plusUsed: Count,
  packCredits: Count,
  plusActive: v.boolean(),
  /** The end of the paid period last verified, past or future. Null for someone who never restored Plus. */
  plusExpiresAt: v.nullable(Instant),
  /** When the free and Plus allowances return. */
  resetsAt: Instant,
});
export type Quota = v.InferOutput<typeof QuotaSchema>;

export const ActivityEntrySchema = v.object({
  id: v.string(),
  kind: v.picklist(['tryOn', 'refund', 'purchase', 'recoveredIn', 'recoveredOut']),
  source: CreditSourceSchema,
  /** Credits gained, or lost when negative. */
  amount: v.pipe(v.number(), v.integer()),
  at: Instant,
});
export type ActivityEntry = v.InferOutput<typeof ActivityEntrySchema>;

/** The answer of `quota/activity`, which takes no body. Newest first. */
export const ActivitySchema = v.object({ entries: v.array(ActivityEntrySchema) });
export type Activity = v.InferOutput<typeof ActivitySchema>;
