import { JPEG_QUALITY, type Exporter } from './exporter';

/** Safari asks before it downloads, and needs the address until the user has answered. */
const DOWNLOAD_MS = 40_000;

async function fileFrom(uri: string): Promise<File> {
  const blob = await (await fetch(uri)).blob();
  const extension = blob.type === 'image/png' ? 'png' : 'jpg';
  return new File([blob], `forelock-${Date.now()}.${extension}`, { type: blob.type });
}

/** A browser has no photo library, so saving downloads the picture. */
export const exporter: Exporter = {
  unit: () => 1,

  async draw(view, format) {
    const { captureRef } = await import('react-native-view-shot');
    return captureRef(view, { ...format, quality: JPEG_QUALITY, result: 'base64' });
  },

  async save(uri) {
    const file = await fileFrom(uri);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(file);
    link.download = file.name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_MS);
  },

  async share(uri) {
    const content = { files: [await fileFrom(uri)] };
    try {
      await navigator.share(content);
    } catch (error) {
      const dismissed = error instanceof DOMException && error.name === 'AbortError';
      if (!dismissed) return exporter.save(uri).then(() => 'saved');
    }
    return 'shared';
  },
};
