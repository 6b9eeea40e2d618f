// Tokens for the Google Play stand-in. Each says what the stand-in should answer about it, so the
// app can mint them with no call. This file also runs on Hermes and in the browser.
import base64 from 'base64-js';

export const ANDROID_PACKAGE = 'app.forelock';

interface Issued {
  packageName: string;
}

export interface IntegrityClaims extends Issued {
  requestHash: string;
  /** In milliseconds since 1970, as are the other times. */
  issuedAt: number;
  appVerdict: 'PLAY_RECOGNIZED' | 'UNRECOGNIZED_VERSION' | 'UNEVALUATED';
  deviceVerdicts: string[];
  /** The app that Play found, where the request gave another's name. */
  installedPackage?: string;
}

export interface PackClaims extends Issued {
  /** Tells one purchase from another. */
  id: string;
  productId: string;
  quantity: number;
  /** The payment is pending until then. */
  paidAt: number;
  cancelled: boolean;
}

export interface PlusClaims extends Issued {
  id: string;
  productId: string;
  expiresAt: number;
  /** What it is until it expires. */
  state: 'ACTIVE' | 'CANCELED' | 'IN_GRACE_PERIOD' | 'ON_HOLD' | 'PAUSED';
}

export interface Claims {
  integrity: IntegrityClaims;
  pack: PackClaims;
  plus: PlusClaims;
}

function mint<Kind extends keyof Claims>(kind: Kind, claims: Claims[Kind]): string {
  const text = base64.fromByteArray(new TextEncoder().encode(JSON.stringify(claims)));
  return `${kind}.${text.replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '')}`;
}

/** A token from the real app on a sound phone, made just now, unless `changes` say otherwise. */
export function integrityToken(requestHash: string, changes: Partial<IntegrityClaims> = {}): string {
  return mint('integrity', {
    packageName: ANDROID_PACKAGE,
    requestHash,
    issuedAt: Date.now(),
    appVerdict: 'PLAY_RECOGNIZED',
    deviceVerdicts: ['MEETS_DEVICE_INTEGRITY'],
    ...changes,
  });
}

/** One paid pack. Give a future `paidAt` for a pending payment. */
export function packToken(id: string, changes: Partial<PackClaims> = {}): string {
  return mint('pack', {
    packageName: ANDROID_PACKAGE,
    id,
    productId: 'pack5',
    quantity: 1,
    paidAt: 0,
    cancelled: false,
    ...changes,
  });
}

/** A Plus subscription. The server counts use by the whole token, so keep it to restore the same one. */
export function plusToken(id: string, expiresAt: number, changes: Partial<PlusClaims> = {}): string {
  return mint('plus', {
    packageName: ANDROID_PACKAGE,
    id,
    productId: 'plus',
    expiresAt,
    state: 'ACTIVE',
    ...changes,
  });
}
