import { ApiError, demand } from '../_shared/api-error.ts';
import {
  type GenerateRequest,
  GenerateRequestSchema,
  type GenerateResponse,
} from '../_shared/contract/generate.ts';
import type { Quota } from '../_shared/contract/quota.ts';
import type { LedgerRefusal } from '../_shared/database.ts';
import type { Call } from '../_shared/router.ts';
import { editPhoto, type ImageModel, imageModelFrom } from './image-model.ts';
import { checkPhoto } from './pictures.ts';
import { buildPrompt, findStyle } from './prompt.ts';
import { type KeyUse, verifyProof } from './proof.ts';

/** A request that has passed every check, and lacks only its credit. */
interface Job {
  requestId: string;
  model: ImageModel;
  photo: Uint8Array;
  prompt: string;
  keyUse: KeyUse | null;
}

const LEDGER_MESSAGES: Record<LedgerRefusal, string> = {
  cancelled: 'The request was cancelled.',
  duplicateRequest: 'This request id has been used.',
  attestationRefused: 'The assertion has been used.',
  noCredits: 'No credits are left.',
};

function ledgerError(refusal: LedgerRefusal, quota?: Quota): ApiError {
  // The first sending of a duplicate may have cost a credit, so nothing is promised about it.
  const credit = refusal === 'duplicateRequest' ? undefined : 'unused';
  return new ApiError(refusal, LEDGER_MESSAGES[refusal], { credit, quota });
}

async function check(call: Call, request: GenerateRequest): Promise<Job> {
  const style = findStyle(request.styleId);
  demand(style, 'invalidRequest', 'The style is not in the catalogue.');
  call.logged.styleId = request.styleId;
  demand(request.consent, 'consentRequired', 'The user has not consented.');
  demand(call.admission.generationEnabled, 'paused', 'Generation is paused.');

  return {
    requestId: request.requestId,
    photo: checkPhoto(request.photo),
    model: imageModelFrom(call.settings),
    prompt: buildPrompt(style, request.colour),
    keyUse: await verifyProof(call, request),
  };
}

async function prepare(call: Call): Promise<Job> {
  let request: GenerateRequest | undefined;
  try {
    request = call.body(GenerateRequestSchema);
    return await check(call, request);
  } catch (error) {
    // A network can deliver a request twice, so the ledger is asked before "unused" is said.
    const seen = request && (await call.database('check_request', { p_request_id: request.requestId }));
    throw seen?.refusal ? ledgerError(seen.refusal) : ApiError.from(error).with({ credit: 'unused' });
  }
}

/** If the refund itself fails, the error promises nothing: a cancel, or time, returns the credit. */
async function refundAndFail(call: Call, job: Job, failure: ApiError): Promise<never> {
  throw await call.database('finish_request', { p_request_id: job.requestId, p_has_picture: false }).then(
    ({ quota }) => failure.with({ credit: 'refunded', quota }),
    () => failure,
  );
}

/** The model runs only on a reserved credit, and its picture leaves only once that credit is spent. */
export async function tryOn(call: Call): Promise<GenerateResponse> {
  const job = await prepare(call);

  const reservation = await call.database('reserve_credit', {
    p_request_id: job.requestId,
    p_key_id: job.keyUse?.keyId ?? null,
    p_counter: job.keyUse?.counter ?? null,
  });
  if ('refusal' in reservation) throw ledgerError(reservation.refusal, reservation.quota);

  const picture = await editPhoto(job.model, job.photo, job.prompt).catch((error) =>
    refundAndFail(call, job, ApiError.from(error)),
  );

  const { deliver, quota } = await call.database('finish_request', {
    p_request_id: job.requestId,
    p_has_picture: true,
  });
  if (!deliver) throw ledgerError('cancelled', quota).with({ credit: 'refunded' });
  return { ...picture, creditSource: reservation.source, quota };
}
