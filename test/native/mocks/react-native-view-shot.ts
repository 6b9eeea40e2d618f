import { PixelRatio, Platform } from 'react-native';
import sharp from 'sharp';

type Options = { width: number; height: number; format: 'png' | 'jpg' };

/** A blank picture of the size that the library's native code would give: points on iOS, pixels on Android. */
export const captureRef = jest.fn(async (_view: unknown, { width, height, format }: Options) => {
  const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  const size = { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
  const blank = sharp({ create: { ...size, channels: 3, background: 'white' } });
  return (await blank.toFormat(format).toBuffer()).toString('base64');
});
