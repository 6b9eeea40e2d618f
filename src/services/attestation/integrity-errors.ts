import { AppError } from '@/types/failure';

/** Trouble on the way to Apple or Google, which says nothing against the phone. */
const PASSING = [
  'SERVER_UNAVAILABLE',
  'GOOGLE_SERVER_UNAVAILABLE',
  'NETWORK_ERROR',
  'CLIENT_TRANSIENT_ERROR',
  'INTERNAL_ERROR',
];

export function hasIntegrityCode(error: unknown, codes: readonly string[]): boolean {
  const { code } = error as { code?: string };
  return codes.some((name) => code === `ERR_APP_INTEGRITY_${name}`);
}

export function integrityFailure(error: unknown): AppError {
  if (error instanceof AppError) return error;
  if (hasIntegrityCode(error, ['TOO_MANY_REQUESTS'])) return new AppError({ kind: 'rateLimited' });
  const kind = hasIntegrityCode(error, PASSING) ? 'unreachable' : 'attestationRefused';
  return new AppError({ kind }, { cause: error });
}
