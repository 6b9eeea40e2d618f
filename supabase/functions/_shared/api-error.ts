import type { ErrorBody } from './contract/error-body.ts';
import type { ErrorCode } from './contract/errors.ts';

const STATUSES: Record<ErrorCode, number> = {
  invalidRequest: 400,
  unauthenticated: 401,
  noCredits: 402,
  consentRequired: 403,
  attestationRefused: 403,
  unknownKey: 403,
  invalidRecoveryCode: 403,
  cancelled: 409,
  duplicateRequest: 409,
  tooLarge: 413,
  invalidPhoto: 422,
  safetyRefusal: 422,
  receiptRefused: 422,
  rateLimited: 429,
  serverError: 500,
  modelError: 502,
  paused: 503,
  timeout: 504,
};

type Extras = Omit<ErrorBody, 'code' | 'message'>;

/** The message is sent and logged, so it never quotes a caller or another server. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly extras: Extras = {},
  ) {
    super(message);
  }

  /** Keeps only the name of an unexpected error, whose message could quote a photo or a receipt. */
  static from(error: unknown): ApiError {
    if (error instanceof ApiError) return error;
    return new ApiError('serverError', `Unexpected ${error instanceof Error ? error.name : 'failure'}.`);
  }

  get status(): number {
    return STATUSES[this.code];
  }

  get body(): ErrorBody {
    return { code: this.code, message: this.message, ...this.extras };
  }

  with(extras: Extras): ApiError {
    return new ApiError(this.code, this.message, { ...this.extras, ...extras });
  }
}

/** Refuses with `code` unless the condition holds. */
export function demand(condition: unknown, code: ErrorCode, message: string): asserts condition {
  if (!condition) throw new ApiError(code, message);
}

/** Runs a check of a caller's bytes. However it fails, even in a parser, the refusal is `code`. */
export function refusingAs<Result>(code: ErrorCode, check: () => Result): Result {
  try {
    return check();
  } catch (error) {
    throw new ApiError(code, error instanceof ApiError ? error.message : 'The data cannot be read.');
  }
}
