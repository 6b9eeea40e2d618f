import * as v from 'valibot';

import { demand } from '../_shared/api-error.ts';
import { verifySignedData } from '../_shared/apple/signed-data.ts';
import type { AppleTrust } from '../_shared/apple/trust.ts';
import type { Store } from './store.ts';

const REFUSED = 'receiptRefused';

const TransactionSchema = v.object({
  bundleId: v.string(),
  environment: v.string(),
  transactionId: v.string(),
  revocationDate: v.optional(v.number()),
});
type Transaction = v.InferOutput<typeof TransactionSchema>;

const PackSchema = v.object({
  productId: v.literal('pack5'),
  type: v.literal('Consumable'),
  quantity: v.literal(1),
});

const PlusSchema = v.object({
  productId: v.literal('plus'),
  type: v.literal('Auto-Renewable Subscription'),
  originalTransactionId: v.string(),
  purchaseDate: v.number(),
  expiresDate: v.number(),
});

/** StoreKit 2's signed transactions, verified with no call to Apple. */
export function appStore(trust: AppleTrust): Store {
  function read<Product>(jws: string, product: v.GenericSchema<Product>): Transaction & Product {
    const payload: unknown = verifySignedData(jws, trust.root);
    demand(v.is(TransactionSchema, payload), REFUSED, 'The receipt is not for a purchase.');
    demand(payload.bundleId === trust.appId, REFUSED, 'The receipt is for another app.');
    const accepted = trust.environments.includes(payload.environment.toLowerCase());
    demand(accepted, REFUSED, "The receipt's environment is not in APP_STORE_ENVIRONMENTS.");
    demand(v.is(product, payload), REFUSED, 'The receipt is for another product or quantity.');
    return payload;
  }

  return {
    pack(jws) {
      const { environment, transactionId, revocationDate } = read(jws, PackSchema);
      const status = revocationDate === undefined ? 'succeeded' : 'failed';
      return { id: `apple:${environment}:${transactionId}`, status };
    },

    plus(jws) {
      const period = read(jws, PlusSchema);
      const revoked = period.revocationDate !== undefined;
      return {
        id: `apple:${period.environment}:${period.originalTransactionId}`,
        expiresAt: new Date(Math.min(period.expiresDate, period.revocationDate ?? Infinity)),
        // A revocation outranks the receipt for its own period, and not the next renewal.
        statedAt: new Date(period.purchaseDate + (revoked ? 1 : 0)),
        revoked,
      };
    },
  };
}
