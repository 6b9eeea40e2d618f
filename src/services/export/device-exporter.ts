import { PixelRatio, Platform } from 'react-native';
import { resizePicture } from '@/services/files/resize-picture';
import { JPEG_QUALITY } from '@/services/photo/limits';
import { AppError } from '@/types/failure';
import type { Exporter } from './exporter';

export const exporter: Exporter = {
  // One device pixel each: a view three times that size can come out blank on iOS.
  unit: () => 1 / PixelRatio.get(),

  // It is all inside the app.
  prepare: () => undefined,

  async draw(view, { width, height, format }) {
    const { captureRef } = await import('react-native-view-shot');
    // view-shot takes its size in points on iOS, and in pixels on Android.
    const ratio = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const size = { width: width / ratio, height: height / ratio };
    const base64 = await captureRef(view, { ...size, format, quality: JPEG_QUALITY, result: 'base64' });
    // Fractional points can round to a pixel more.
    return resizePicture(base64, { width, height, format });
  },

  async save(uri) {
    const { Asset, requestPermissionsAsync } = await import('expo-media-library');
    const writeOnly = true;
    const { granted } = await requestPermissionsAsync(writeOnly);
    if (!granted) throw new AppError({ kind: 'permissionDenied', permission: 'save' });
    await Asset.create(uri);
  },

  async share(uri) {
    const { shareAsync } = await import('expo-sharing');
    const type = uri.endsWith('.png') ? 'png' : 'jpeg';
    await shareAsync(uri, { mimeType: `image/${type}`, UTI: `public.${type}` });
    return 'shared';
  },
};
