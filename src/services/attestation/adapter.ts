import { Platform } from 'react-native';
import { integrityFailure } from './integrity-errors';
import type { Prove } from './types';

export const prove: Prove = async (request) => {
  try {
    // Loaded here because @expo/app-integrity throws on import in a build without its native side.
    const platform = await (Platform.OS === 'ios' ? import('./app-attest') : import('./play-integrity'));
    return await platform.prove(request);
  } catch (error) {
    throw integrityFailure(error);
  }
};
