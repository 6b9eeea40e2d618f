import sharp from 'sharp';

const cards = new Map<string, Promise<Buffer>>();

/** A plain silhouette that nobody could take for their photo. Kept by size, so a repeat costs nothing. */
export function testCard(width: number, height: number): Promise<Buffer> {
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
    viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice">
    <rect width="100" height="100" fill="#2f6f73"/>
    <circle cx="50" cy="36" r="23" fill="#e8792b"/>
    <ellipse cx="50" cy="45" rx="15" ry="19" fill="#f3dfc9"/>
    <ellipse cx="50" cy="100" rx="36" ry="32" fill="#1d2b3a"/>
  </svg>`;
  const card = cards.get(drawing) ?? sharp(Buffer.from(drawing)).jpeg().toBuffer();
  cards.set(drawing, card);
  return card;
}
