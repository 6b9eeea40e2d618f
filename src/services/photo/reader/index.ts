import { File } from 'expo-file-system';
import type { PictureReader } from '../types';

export const pictureReader: PictureReader = {
  warmUp: () => void import('./native-picture'),

  async open(file) {
    const { openNativePicture } = await import('./native-picture');
    return openNativePicture(file);
  },

  discard({ uri }) {
    // The picker's copies are plain files. Any other address is the user's own photo.
    if (!uri.startsWith('file:')) return;
    const copy = new File(uri);
    if (copy.exists) copy.delete();
  },
};
