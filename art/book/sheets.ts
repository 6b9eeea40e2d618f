import sharp, { type OverlayOptions } from 'sharp';
import { lettering } from '../brand/lettering';
import { projectFile, save, styleFile } from './files';
import { VIEWS } from './views';

const TILE_WIDTH = 240;
const TILE_HEIGHT = 320;
const GAP = 16;
const CAPTION_HEIGHT = 40;
const COLUMNS = 3;
const STYLES_PER_SHEET = 12;
const CELL_WIDTH = VIEWS.length * TILE_WIDTH + GAP;
const CELL_HEIGHT = TILE_HEIGHT + CAPTION_HEIGHT;

async function cell(id: string, index: number): Promise<OverlayOptions[]> {
  const left = GAP + (index % COLUMNS) * CELL_WIDTH;
  const top = GAP + Math.floor(index / COLUMNS) * CELL_HEIGHT;
  const tiles = VIEWS.map(async (view, place) => ({
    input: await sharp(styleFile(id, view)).resize(TILE_WIDTH, TILE_HEIGHT).png().toBuffer(),
    left: left + place * TILE_WIDTH,
    top,
  }));
  return [
    ...(await Promise.all(tiles)),
    { input: await lettering(id, 18), left, top: top + TILE_HEIGHT + 6 },
  ];
}

/** Lays out the saved pictures of these styles for review, and returns the files written. */
export async function writeSheets(styleIds: readonly string[]): Promise<string[]> {
  const files: string[] = [];
  for (let first = 0; first < styleIds.length; first += STYLES_PER_SHEET) {
    const cells = await Promise.all(styleIds.slice(first, first + STYLES_PER_SHEET).map(cell));
    const width = GAP + Math.min(cells.length, COLUMNS) * CELL_WIDTH;
    const height = GAP + Math.ceil(cells.length / COLUMNS) * CELL_HEIGHT;
    const paper = sharp({ create: { width, height, channels: 3, background: 'white' } });
    const file = projectFile(`out/art/sheet-${files.length + 1}.jpg`);
    await save(file, await paper.composite(cells.flat()).jpeg({ quality: 90 }).toBuffer());
    files.push(file);
  }
  return files;
}
