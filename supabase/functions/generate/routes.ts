import { CancelRequestSchema, type CancelResponse } from '../_shared/contract/generate.ts';
import type { Call, Routes } from '../_shared/router.ts';
import { tryOn } from './try-on.ts';

/** The largest photo in base64, with room for the proof and the other fields. */
const MAX_REQUEST_BYTES = 6 * 1024 * 1024;

async function cancel(call: Call): Promise<CancelResponse> {
  const { requestId, reason } = call.body(CancelRequestSchema);
  const settled = await call.database('cancel_request', { p_request_id: requestId });
  call.logged.outcome = `${reason}: ${settled.credit}`;
  return settled;
}

export const routes: Routes = {
  generate: { perMinute: 60, maxBytes: MAX_REQUEST_BYTES, costsCredit: true, handle: tryOn },
  'generate/cancel': { perMinute: 120, handle: cancel },
};
