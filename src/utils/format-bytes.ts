/** In powers of a thousand, as phones count their storage. */
export function formatBytes(bytes: number): string {
  const kilobytes = Math.ceil(bytes / 1e3);
  if (kilobytes < 1e3) return `${kilobytes} KB`;
  const megabytes = (bytes / 1e6).toFixed(1);
  return Number(megabytes) < 1e3 ? `${megabytes} MB` : `${(bytes / 1e9).toFixed(1)} GB`;
}
