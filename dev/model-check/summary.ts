import { quantile } from '../preview-renderer/raster/plane';
import type { Edit, PhotoResult } from './check-photo';
import { MAX_HAIR_SSIM, MIN_FACE_SSIM } from './similarity';

export function formatLatency(latencyMs: number): string {
  return `${(latencyMs / 1000).toFixed(1)} s`;
}

export function formatChange(ssim: number): string {
  return `${(100 * (1 - ssim)).toFixed(1)}% (SSIM ${ssim.toFixed(3)})`;
}

export function listWarnings({ faceSsim, hairSsim }: Edit): string[] {
  const warnings = [];
  if (faceSsim < MIN_FACE_SSIM) warnings.push(`The face changed or moved: SSIM is below ${MIN_FACE_SSIM}.`);
  if (hairSsim > MAX_HAIR_SSIM) warnings.push(`The hair hardly changed: SSIM is above ${MAX_HAIR_SSIM}.`);
  return warnings;
}

export function listFailures(photo: PhotoResult): string[] {
  if ('error' in photo) return [`${photo.fileName}: ${photo.error}`];
  return photo.styles
    .filter((result) => 'error' in result)
    .map(({ styleName, error }) => `${photo.fileName} (${styleName}): ${error}`);
}

/** The lines that open the report and end the terminal output. */
export function summariseResults(photos: PhotoResult[]): string[] {
  const edits = photos
    .flatMap((photo) => ('styles' in photo ? photo.styles : []))
    .filter((result) => 'latencyMs' in result);
  const warningCount = edits.flatMap(listWarnings).length;
  const failureCount = photos.flatMap(listFailures).length;
  const counts = `Results: ${edits.length}. Warnings: ${warningCount}. Failures: ${failureCount}.`;
  if (edits.length === 0) return [counts];

  const latencies = edits.map((edit) => edit.latencyMs);
  const faces = edits.map((edit) => edit.faceSsim);
  const hair = edits.map((edit) => edit.hairSsim);
  return [
    counts,
    `Latency: median ${formatLatency(quantile(latencies, 0.5))}, maximum ${formatLatency(Math.max(...latencies))}.`,
    `Face change: median ${formatChange(quantile(faces, 0.5))}, maximum ${formatChange(Math.min(...faces))}.`,
    `Hair change: median ${formatChange(quantile(hair, 0.5))}, minimum ${formatChange(Math.max(...hair))}.`,
  ];
}
