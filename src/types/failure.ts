import type { ErrorCode } from '@contract/errors';

type ConnectionKind = 'offline' | 'unavailable' | 'unreachable';
type PhotoKind =
  | 'cameraUnavailable'
  | 'photoUnreadable'
  | 'photoTooSmall'
  | 'photoTooLarge'
  | 'noFace'
  | 'severalFaces'
  | 'faceTooSmall';
type StorageKind = 'diskFull' | 'newerRecords' | 'damagedRecords' | 'otherTab' | 'storageUnavailable';

/** Everything that can go wrong in the app. Each screen words the kinds that it can meet. */
export type Failure =
  | {
      kind: ErrorCode | ConnectionKind;
      /** True only when it is certain: the server said so, or the request never left the device. */
      noCreditUsed?: boolean;
    }
  | { kind: 'permissionDenied'; permission: 'camera' | 'library' | 'save' }
  | { kind: PhotoKind | StorageKind | 'unexpected' };

export type FailureKind = Failure['kind'];

export class AppError extends Error {
  override readonly name = 'AppError';

  constructor(
    readonly failure: Failure,
    options?: ErrorOptions,
  ) {
    super(failure.kind, options);
  }
}

export function failureOf(error: unknown): Failure {
  return error instanceof AppError ? error.failure : { kind: 'unexpected' };
}
