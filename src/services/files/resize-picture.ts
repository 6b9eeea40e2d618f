import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

interface Target {
  width: number;
  /** Left out, it follows the width. */
  height?: number;
  format: 'png' | 'jpg';
  quality: number;
}

/** Takes and gives base64. A picture that already has the size comes back as it is. */
export async function resizePicture(base64: string, { format, quality, ...size }: Target): Promise<string> {
  const type = format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const editor = ImageManipulator.manipulate(`data:image/${type};base64,${base64}`);
  const { width, height } = await editor.renderAsync();
  if (width === size.width && height === (size.height ?? height)) return base64;

  const resized = await editor.resize(size).renderAsync();
  const cached = new File((await resized.saveAsync({ format: type, compress: quality })).uri);
  try {
    return await cached.base64();
  } finally {
    cached.delete();
  }
}
