import type { View } from 'react-native';
import type { PictureFormat } from '@/services/files/resize-picture';

/** How pictures are made from views, and how they leave the app. */
export interface Exporter {
  /** The layout units that one pixel of an exported picture takes. */
  unit(): number;
  /** Fetches whatever `draw` would need the network for. */
  prepare(): void;
  /** Draws the view at exactly the given size in pixels, as base64. */
  draw(view: View, format: PictureFormat): Promise<string>;
  save(uri: string): Promise<void>;
  /** A browser that cannot share files saves the picture instead. */
  share(uri: string): Promise<'shared' | 'saved'>;
}
