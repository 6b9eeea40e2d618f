import type { Layer } from '../scene/layer';

/** Lays `front` over `back`, in place, and returns `back`. */
export function layOver(back: Layer, front: Layer): Layer {
  for (let pixel = 0; pixel < back.rgba.length; pixel += 4) {
    const clear = 1 - front.rgba[pixel + 3];
    if (clear === 1) continue;
    for (let at = pixel; at < pixel + 4; at++) back.rgba[at] = front.rgba[at] + clear * back.rgba[at];
  }
  return back;
}

/** Shrinks the rows of a layer to `length` by exact area, and turns them into columns. */
function shrinkAndTranspose({ width, height, rgba }: Layer, length: number): Layer {
  const shrunk = new Float32Array(length * height * 4);
  const span = width / length;
  for (let target = 0; target < length; target++) {
    const from = target * span;
    const to = Math.min(from + span, width);
    for (let column = Math.floor(from); column < to; column++) {
      const share = (Math.min(column + 1, to) - Math.max(column, from)) / span;
      for (let row = 0; row < height; row++) {
        for (let channel = 0; channel < 4; channel++) {
          shrunk[(target * height + row) * 4 + channel] += share * rgba[(row * width + column) * 4 + channel];
        }
      }
    }
  }
  return { width: height, height: length, rgba: shrunk };
}

export function shrink(layer: Layer, width: number, height: number): Layer {
  return shrinkAndTranspose(shrinkAndTranspose(layer, width), height);
}
