/** Every reason for which the server refuses or fails a call. */
export const ERROR_CODES = [
  // Any call
  'unauthenticated',
  'invalidRequest',
  'tooLarge',
  'rateLimited',
  'serverError',
  // generate
  'consentRequired',
  'paused',
  'invalidPhoto',
  'attestationRefused',
  /** This App Attest key is not registered to this user: register a new one and send again. */
  'unknownKey',
  /** This request id has run before. No id runs twice. */
  'duplicateRequest',
  'noCredits',
  'safetyRefusal',
  'timeout',
  'modelError',
  'cancelled',
  // purchase
  'receiptRefused',
  'invalidRecoveryCode',
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];
