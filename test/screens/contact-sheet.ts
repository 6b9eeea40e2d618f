import sharp from 'sharp';

const ROW_HEIGHT = 844;
const GAP = 12;

export async function contactSheet(shots: string[], columns: number, path: string) {
  const tiles = [];
  let left = 0;
  let width = 0;
  for (const [index, shot] of shots.entries()) {
    const { data, info } = await sharp(shot)
      .resize({ height: ROW_HEIGHT, withoutEnlargement: true })
      .toBuffer({ resolveWithObject: true });
    if (index % columns === 0) left = GAP;
    tiles.push({ input: data, left, top: GAP + Math.floor(index / columns) * (ROW_HEIGHT + GAP) });
    left += info.width + GAP;
    width = Math.max(width, left);
  }
  const height = GAP + Math.ceil(shots.length / columns) * (ROW_HEIGHT + GAP);
  await sharp({ create: { width, height, channels: 3, background: '#6B7280' } })
    .composite(tiles)
    .toFile(path);
}
