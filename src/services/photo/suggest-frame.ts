import type { Size } from '@/types/size';
import type { Box } from '../face-check/types';
import { centreOf, clamp, clipBox, wholeOf } from './geometry';
import { MIN_PHOTO_SIDE } from './limits';

/** Width over height. The catalogue and the Result are laid out for `portrait`. */
const ASPECT = { tallestWhole: 1 / 2, tallest: 2 / 3, portrait: 3 / 4, widestWhole: 4 / 3 };

/** In face widths. The ideal leaves over a face's height above the brows and two below the chin. */
const IDEAL_WIDTH = 3.2;
const LEAST_WIDTH = 1.9;
const LEAST_HEIGHT = 3;
const HEAD_MARGIN = { side: 0.25, top: 0.5 };
const BYSTANDER_MARGIN = 0.5;

/** How far down the frame the middle of the face sits. */
const FACE_LINE = 0.42;

/** A photo this close to the ideal frame is left as its owner took it. */
const SPARE_SIZE = 1.25;
const SPARE_OFF_CENTRE = 0.12;

/** A frame in whole pixels that centres the face, leaves room for hair, and keeps bystanders out if it can. */
export function suggestFrame(photo: Size, face: Box, bystanders: Box[]): Box {
  if (bystanders.length === 0 && isTight(photo, face)) return wholeOf(photo);
  const room = bystanders.reduce(
    (rest, bystander) => roomClearOf(bystander, rest, headAround(face)),
    wholeOf(photo),
  );
  const { width, height } = frameSize(room, face);
  const centre = centreOf(face);
  return {
    x: clamp(Math.round(centre.x - width / 2), room.x, room.x + room.width - width),
    y: clamp(Math.round(centre.y - height * FACE_LINE), room.y, room.y + room.height - height),
    width,
    height,
  };
}

function isTight(photo: Size, face: Box): boolean {
  const aspect = photo.width / photo.height;
  const widest = Math.max(face.width * IDEAL_WIDTH, MIN_PHOTO_SIDE) * SPARE_SIZE;
  const offCentre = Math.abs(centreOf(face).x / photo.width - 0.5);
  return (
    aspect >= ASPECT.tallestWhole &&
    aspect <= ASPECT.widestWhole &&
    photo.width <= widest &&
    photo.height <= widest / ASPECT.portrait &&
    offCentre <= SPARE_OFF_CENTRE
  );
}

function frameSize(room: Box, face: Box): Size {
  const { x } = centreOf(face);
  const widestCentred = 2 * Math.min(x - room.x, room.x + room.width - x);
  const preferred = Math.min(face.width * IDEAL_WIDTH, widestCentred, room.height * ASPECT.portrait);
  const needed = Math.max(preferred, face.width * LEAST_WIDTH, MIN_PHOTO_SIDE);
  const width = Math.round(Math.min(needed, room.width, room.height));
  // A frame that was narrowed to centre the face keeps some of its height, for the hair's sake.
  const height = clamp(face.width * LEAST_HEIGHT, width / ASPECT.portrait, width / ASPECT.tallest);
  return { width, height: Math.round(Math.min(height, room.height)) };
}

function headAround({ x, y, width, height }: Box): Box {
  const side = width * HEAD_MARGIN.side;
  const top = width * HEAD_MARGIN.top;
  return { x: x - side, y: y - top, width: width + 2 * side, height: top + height + side };
}

/** The largest side of the room that holds the head and not the bystander, or all of it if none will do. */
function roomClearOf(bystander: Box, room: Box, head: Box): Box {
  const margin = bystander.width * BYSTANDER_MARGIN;
  const sides = [
    { ...room, width: Math.floor(bystander.x - margin) - room.x },
    { ...room, height: Math.floor(bystander.y - margin) - room.y },
    { ...room, x: Math.ceil(bystander.x + bystander.width + margin) },
    { ...room, y: Math.ceil(bystander.y + bystander.height + margin) },
  ];
  const areaOf = ({ width, height }: Box): number => width * height;
  const [largest = room] = sides
    .map((side) => clipBox(side, room))
    .filter((side) => Math.min(side.width, side.height) >= MIN_PHOTO_SIDE)
    .filter((side) => areaOf(clipBox(head, side)) === areaOf(clipBox(head, room)))
    .sort((first, second) => areaOf(second) - areaOf(first));
  return largest;
}
