import { formatBytes } from './format-bytes';

it.each([
  [0, '0 KB'],
  [1, '1 KB'],
  [999_001, '1.0 MB'],
  [12_340_000, '12.3 MB'],
  [999_990_000, '1.0 GB'],
])('writes %i bytes as %s', (bytes, text) => expect(formatBytes(bytes)).toBe(text));
