import type { Prove } from '@/services/attestation/types';
import { integrityToken } from '../google-play/tokens';

/** A Play Integrity token that the local stand-in vouches for, and Google never would. */
export const prove: Prove = async ({ text }) => ({ kind: 'playIntegrity', token: integrityToken(text) });
