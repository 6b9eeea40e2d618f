// Drawn portraits that Photo Pick offers in development, for someone with no selfie at hand.
import { Asset } from 'expo-asset';
import type { SamplePhoto } from '@/services/photo/types';

const SIZE = { width: 768, height: 1024 };

function sample(picture: number, en: string, ja: string): SamplePhoto {
  return { name: { en, ja }, file: { ...SIZE, uri: Asset.fromModule(picture).uri } };
}

export const SAMPLE_PHOTOS: readonly SamplePhoto[] = [
  sample(require('./long-hair-woman.jpg'), 'Sample: long hair', 'サンプル：ロング'),
  sample(require('./short-hair-man.jpg'), 'Sample: short hair', 'サンプル：ショート'),
  sample(require('./bob-woman.jpg'), 'Sample: bob', 'サンプル：ボブ'),
  sample(require('./cropped-hair-man.jpg'), 'Sample: cropped hair', 'サンプル：ベリーショート'),
];
