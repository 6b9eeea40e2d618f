import * as v from 'valibot';

import { demand } from '../_shared/api-error.ts';
import { sha256Hex } from '../_shared/digest.ts';
import { askGoogle } from '../_shared/google/api.ts';
import type { Settings } from '../_shared/settings.ts';
import type { Store } from './store.ts';

const REFUSED = 'receiptRefused';

/** A token goes into a path as it is, so that no second spelling can name the same purchase. */
const TOKEN_PATTERN = /^[\w-][\w.-]*$/;

const STATUS_BY_PURCHASE_STATE = ['succeeded', 'failed', 'pending'] as const;
const CONSUMED = 1;

/** A cancelled subscription does not renew, and runs to its expiry. */
const PAID_UP_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

const ProductSchema = v.object({
  purchaseState: v.picklist([0, 1, 2]),
  consumptionState: v.optional(v.number()),
  productId: v.optional(v.string()),
  quantity: v.optional(v.number()),
});

const SubscriptionSchema = v.object({
  subscriptionState: v.string(),
  lineItems: v.array(v.object({ productId: v.string(), expiryTime: v.optional(v.string()) })),
});

/** A purchase can lack an order id, so it goes by its token's hash. */
const idOf = (token: string): string => `google:${sha256Hex(token)}`;

/** Purchase tokens, looked up in the Google Play Developer API. */
export function googlePlay(settings: Settings): Store {
  const purchases = `/androidpublisher/v3/applications/${settings.required('ANDROID_PACKAGE')}/purchases`;
  const ask = (path: string, body?: object): Promise<unknown> =>
    askGoogle(settings, 'androidpublisher', `${purchases}/${path}`, body);

  async function lookUp<Found>(kind: string, token: string, schema: v.GenericSchema<Found>): Promise<Found> {
    const found = TOKEN_PATTERN.test(token) ? await ask(`${kind}/tokens/${token}`) : null;
    demand(v.is(schema, found), REFUSED, 'Google Play does not know this purchase.');
    return found;
  }

  return {
    async pack(token) {
      const product = await lookUp('products/pack5', token, ProductSchema);
      const { productId = 'pack5', quantity = 1 } = product;
      demand(
        productId === 'pack5' && quantity === 1,
        REFUSED,
        'The receipt is for another product or quantity.',
      );

      const status = STATUS_BY_PURCHASE_STATE[product.purchaseState];
      const unconsumed = status === 'succeeded' && product.consumptionState !== CONSUMED;
      const consume = (): Promise<unknown> => ask(`products/pack5/tokens/${token}:consume`, {});
      return { id: idOf(token), status, consume: unconsumed ? consume : undefined };
    },

    async plus(token) {
      const statedAt = new Date();
      const { subscriptionState, lineItems } = await lookUp('subscriptionsv2', token, SubscriptionSchema);
      const expiryTime = lineItems.find(({ productId }) => productId === 'plus')?.expiryTime;
      demand(expiryTime, REFUSED, 'The receipt is for another product, or was never paid.');

      const expiry = new Date(expiryTime);
      const stopped = !PAID_UP_STATES.includes(subscriptionState) && expiry > statedAt;
      return { id: idOf(token), expiresAt: stopped ? statedAt : expiry, statedAt, revoked: false };
    },
  };
}
