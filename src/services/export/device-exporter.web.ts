import { canvasAsBase64 } from '@/services/files/resize-picture.web';
import type { Exporter } from './exporter';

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

  prepare: () => void import('html2canvas').catch(() => undefined),

  // view-shot wraps the same library, but has it copy every open screen and draw at the device's pixel
  // ratio, which is slower and leaves the text jagged.
  async draw(view, { width, height, format }) {
    const { default: html2canvas } = await import('html2canvas');
    const stage = view as unknown as HTMLElement;
    const isElsewhere = (element: Element): boolean =>
      document.body.contains(element) && !element.contains(stage) && !stage.contains(element);
    const canvas = await html2canvas(stage, {
      width,
      height,
      scale: 1,
      ignoreElements: isElsewhere,
      logging: false,
    });
    return canvasAsBase64(canvas, format);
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
