import type { GenericSchema } from 'valibot';
import { ChallengeSchema, RegisterResponseSchema } from '@contract/attest';
import { FlagsSchema } from '@contract/flags';
import {
  CancelResponseSchema,
  GenerateResponseSchema,
  type GenerateRequest,
  type GenerateResponse,
} from '@contract/generate';
import { MODEL_TIMEOUT_MS } from '@contract/limits';
import { proofText } from '@contract/proof';
import { RecoverResponseSchema, RecoveryCodeSchema, VerifyResponseSchema } from '@contract/purchase';
import { ActivitySchema, QuotaSchema } from '@contract/quota';
import type { KeyRegistry } from '@/services/attestation/types';
import { AppError, failureOf, type Failure } from '@/types/failure';
import type { Session } from './auth';
import { invoke } from './invoke';
import { keepSessions } from './sessions';
import type { Backend, BackendPlatform, TransferOptions, TryOnRequest } from './types';

const CALL_TIMEOUT_MS = 12_000;
/** The server gives up on the model first, and can then say that it has refunded. */
const GENERATE_TIMEOUT_MS = MODEL_TIMEOUT_MS + 15_000;

interface CallOptions extends TransferOptions {
  body?: (session: Session) => object | Promise<object>;
  needsConsent?: boolean;
  timeoutMs?: number;
}

function unlessAborted<T>(work: Promise<T>, signal?: AbortSignal): Promise<T> {
  return new Promise((resolve, reject) => {
    const cancel = (): void => reject(new AppError({ kind: 'cancelled' }));
    signal?.addEventListener('abort', cancel);
    work.then(resolve, reject).finally(() => signal?.removeEventListener('abort', cancel));
  });
}

function neverSent(error: unknown): never {
  throw new AppError({ ...failureOf(error), noCreditUsed: true } as Failure, { cause: error });
}

/** The client of the server, free of any platform: the app and the command line both run it. */
export function createBackend(platform: BackendPlatform): Backend {
  const { project, keychain, prove, sha256Hex, isOnline, hasConsent } = platform;
  const sessions = keepSessions(project, keychain);

  async function call<T>(
    name: string,
    answer: GenericSchema<unknown, T>,
    options: CallOptions = {},
  ): Promise<T> {
    const { body: makeBody, needsConsent = true, timeoutMs = CALL_TIMEOUT_MS, ...transfer } = options;

    function checkStillWanted(): void {
      if (needsConsent && !hasConsent()) throw new AppError({ kind: 'consentRequired' });
      if (transfer.signal?.aborted) throw new AppError({ kind: 'cancelled' });
    }

    async function prepare(refused?: Session): Promise<{ session: Session; body: object }> {
      checkStillWanted();
      if (!(await isOnline())) throw new AppError({ kind: 'offline' });
      const session = await sessions.usable(refused);
      checkStillWanted();
      const body = (await makeBody?.(session)) ?? {};
      checkStillWanted();
      return { session, body };
    }

    async function attempt(refused?: Session): Promise<T> {
      const { session, body } = await unlessAborted(prepare(refused), transfer.signal).catch(neverSent);
      const { accessToken } = session;
      try {
        return await invoke(project, { name, body, answer, accessToken, timeoutMs, ...transfer });
      } catch (error) {
        if (!refused && failureOf(error).kind === 'unauthenticated') return attempt(session);
        throw error;
      }
    }

    return attempt();
  }

  function purchaseCall<T>(name: string, answer: GenericSchema<unknown, T>, body: object = {}): Promise<T> {
    return call(name, answer, { body: () => body, needsConsent: false });
  }

  const registry: KeyRegistry = {
    challenge: async () => (await call('attest/challenge', ChallengeSchema)).challenge,
    register: (request) => call('attest/register', RegisterResponseSchema, { body: () => request }),
  };

  async function generate(
    request: TryOnRequest,
    options?: TransferOptions,
    keyUnknown = false,
  ): Promise<GenerateResponse> {
    const { photoBase64: photo, ...choice } = request;

    async function body({ anonId }: Session): Promise<GenerateRequest> {
      const text = await proofText({ ...choice, anonId, photo }, sha256Hex);
      return { ...choice, photo, proof: await prove({ text, registry, keyUnknown }), consent: hasConsent() };
    }

    try {
      return await call('generate', GenerateResponseSchema, {
        ...options,
        body,
        timeoutMs: GENERATE_TIMEOUT_MS,
      });
    } catch (error) {
      if (!keyUnknown && failureOf(error).kind === 'unknownKey') return generate(request, options, true);
      throw error;
    }
  }

  return {
    anonId: async () => (await sessions.stored())?.anonId ?? null,
    generate,
    cancel: (request) => call('generate/cancel', CancelResponseSchema, { body: () => request }),
    quota: () => call('quota', QuotaSchema),
    flags: () => call('flags', FlagsSchema),
    activity: async () => (await call('quota/activity', ActivitySchema)).entries,
    purchases: {
      quota: () => purchaseCall('quota', QuotaSchema),
      verify: (purchase) => purchaseCall('purchase/verify', VerifyResponseSchema, purchase),
      recoveryCode: async () => (await purchaseCall('purchase/recovery-code', RecoveryCodeSchema)).code,
      recover: (code) => purchaseCall('purchase/recover', RecoverResponseSchema, { code }),
    },
  };
}
