import { AppError } from '@/types/failure';
import type { Prove } from './types';

/** A browser has nothing to attest with. */
export const prove: Prove = () => Promise.reject(new AppError({ kind: 'attestationRefused' }));
