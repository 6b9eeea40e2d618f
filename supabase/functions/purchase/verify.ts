import { demand } from '../_shared/api-error.ts';
import { appStoreTrust } from '../_shared/apple/trust.ts';
import { VerifyRequestSchema, type VerifyResponse } from '../_shared/contract/purchase.ts';
import type { Call } from '../_shared/router.ts';
import { appStore } from './app-store.ts';
import { googlePlay } from './google-play.ts';
import type { PackPurchase, Subscription } from './store.ts';

async function grantPack(call: Call, purchase: PackPurchase): Promise<VerifyResponse> {
  // A failed purchase is recorded too, so that a receipt from before its refund grants nothing.
  const { granted, status, quota } = await call.database('record_purchase', {
    p_id: purchase.id,
    p_status: purchase.status,
  });
  const stands = status !== 'failed' && purchase.status !== 'failed';
  demand(stands, 'receiptRefused', 'The purchase was cancelled or refunded.');
  if (status === 'pending') return { outcome: 'pending', quota };

  // The credits are granted whatever happens here. The app replays a purchase left unconsumed.
  await purchase.consume?.().catch(() => {
    call.logged.outcome = 'ok: The purchase is not consumed yet.';
  });
  return { outcome: granted ? 'granted' : 'alreadyGranted', quota };
}

async function restorePlus(call: Call, subscription: Subscription): Promise<VerifyResponse> {
  const quota = await call.database('record_subscription', {
    p_id: subscription.id,
    p_expires_at: subscription.expiresAt.toISOString(),
    p_stated_at: subscription.statedAt.toISOString(),
  });
  demand(!subscription.revoked, 'receiptRefused', 'The subscription was refunded.');
  return { outcome: quota.plusActive ? 'plusActive' : 'plusExpired', quota };
}

export async function verify(call: Call): Promise<VerifyResponse> {
  const request = call.body(VerifyRequestSchema);
  const store =
    request.store === 'apple' ? appStore(appStoreTrust(call.settings)) : googlePlay(call.settings);

  return request.productId === 'pack5'
    ? grantPack(call, await store.pack(request.receipt))
    : restorePlus(call, await store.plus(request.receipt));
}
