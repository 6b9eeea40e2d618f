import fc from 'fast-check';
import { faceInFrame, frameLimits, inWholePixels, moveFrame, zoomFrame } from './adjust-frame';
import { shrinkToLongSide, wholeOf, workingSizeOf } from './geometry';
import { suggestFrame } from './suggest-frame';

const RUNS = { seed: 4, numRuns: 1000 };

const between = (min, max) =>
  fc.integer({ min: 0, max: 1000 }).map((step) => min + ((max - min) * step) / 1000);
const square = (x, y, side) => ({ x, y, width: side, height: side });

const photos = fc.record({
  width: fc.integer({ min: 512, max: 6000 }),
  height: fc.integer({ min: 512, max: 6000 }),
});
const facesIn = (photo, overhang) =>
  fc
    .tuple(
      between(96, Math.min(photo.width, photo.height)),
      between(-overhang, 1 + overhang),
      between(-overhang, 1 + overhang),
    )
    .map(([side, across, down]) => square((photo.width - side) * across, (photo.height - side) * down, side));
const scenes = (overhang = 0) =>
  photos.chain((photo) =>
    fc.record({
      photo: fc.constant(photo),
      face: facesIn(photo, overhang),
      others: fc.array(facesIn(photo, overhang), { maxLength: 3 }),
    }),
  );
const gestures = fc.array(
  fc.record({
    factor: between(0.2, 5),
    anchor: fc.record({ x: between(-0.2, 1.2), y: between(-0.2, 1.2) }),
    by: fc.record({ x: between(-3000, 3000), y: between(-3000, 3000) }),
  }),
  { maxLength: 6 },
);

const holds = (outer, inner, slack = 0) =>
  inner.x >= outer.x - slack &&
  inner.y >= outer.y - slack &&
  inner.x + inner.width <= outer.x + outer.width + slack &&
  inner.y + inner.height <= outer.y + outer.height + slack;

function expectUsable(frame, photo) {
  const sent = shrinkToLongSide(frame, 1024);
  expect({
    inWholePixels: Object.values(frame).every(Number.isInteger),
    insidePhoto: holds(wholeOf(photo), frame),
    largeEnough: Math.min(sent.width, sent.height) >= 512,
  }).toEqual({ inWholePixels: true, insidePhoto: true, largeEnough: true });
}

function adjusted({ photo, face, others }, steps) {
  const suggested = suggestFrame(photo, face, others);
  const limits = frameLimits(photo, face, suggested);
  const follow = (frame, { factor, anchor, by }) =>
    moveFrame(zoomFrame(frame, factor, anchor, limits), by, limits);
  return inWholePixels(steps.reduce(follow, suggested), photo);
}

describe('the suggested frame', () => {
  it('lies inside the photo and keeps 512 px, even when the face is cut off', () => {
    fc.assert(
      fc.property(scenes(0.1), ({ photo, face, others }) =>
        expectUsable(suggestFrame(photo, face, others), photo),
      ),
      RUNS,
    );
  });

  it('holds the whole face', () => {
    fc.assert(
      fc.property(scenes(), ({ photo, face, others }) => holds(suggestFrame(photo, face, others), face, 1)),
      RUNS,
    );
  });

  it('centres a distant face, with room for tall and long hair', () => {
    const faces = fc.tuple(between(1000, 4500), between(800, 2200), between(96, 500));
    fc.assert(
      fc.property(faces, ([x, y, side]) => {
        const frame = suggestFrame({ width: 6000, height: 4000 }, square(x, y, side), []);
        expect(faceInFrame(square(x, y, side), frame).x).toBeCloseTo(0.5);
        expect(frame.width / frame.height).toBeCloseTo(0.75);
        expect(y - frame.y).toBeGreaterThan(1.2 * side);
        expect(frame.y + frame.height - (y + side)).toBeGreaterThan(1.9 * side);
      }),
      RUNS,
    );
  });

  it.each([
    [{ width: 3024, height: 4032 }, square(930, 1088, 1136)],
    [{ width: 675, height: 825 }, square(66, 203, 528)],
    [{ width: 1080, height: 1920 }, square(290, 600, 500)],
    [{ width: 512, height: 512 }, square(200, 150, 110)],
  ])('is the whole of a tight %j photo', (photo, face) => {
    expect(suggestFrame(photo, face, [])).toEqual(wholeOf(photo));
  });

  it('leaves out a bystander on either side', () => {
    const frame = suggestFrame({ width: 1600, height: 1400 }, square(600, 400, 400), [
      square(150, 400, 150),
      square(1300, 300, 150),
    ]);
    expect(frame.x).toBeGreaterThan(300);
    expect(frame.x + frame.width).toBeLessThan(1300);
  });

  it('does not cut into the hair to lose a bystander', () => {
    const frame = suggestFrame({ width: 1600, height: 1400 }, square(600, 400, 400), [
      square(1090, 400, 150),
    ]);
    expect(frame.x + frame.width).toBeGreaterThan(1200);
  });
});

describe('an adjusted frame', () => {
  it('stays inside the photo and keeps 512 px after any gestures', () => {
    fc.assert(
      fc.property(scenes(0.1), gestures, (scene, steps) => expectUsable(adjusted(scene, steps), scene.photo)),
      RUNS,
    );
  });

  it('never loses the face', () => {
    fc.assert(
      fc.property(scenes(), gestures, (scene, steps) => holds(adjusted(scene, steps), scene.face, 1.5)),
      RUNS,
    );
  });

  it('does not jump at the first touch', () => {
    const touch = { factor: 1, anchor: { x: 0.3, y: 0.6 }, by: { x: 0, y: 0 } };
    fc.assert(
      fc.property(scenes(0.1), (scene) => {
        expect(adjusted(scene, [touch])).toEqual(suggestFrame(scene.photo, scene.face, scene.others));
      }),
      RUNS,
    );
  });

  it('keeps the point between the fingers still while zooming', () => {
    const frame = { x: 1000, y: 1000, width: 1200, height: 1600 };
    const limits = frameLimits({ width: 4000, height: 4000 }, square(1450, 1500, 300), frame);
    expect(zoomFrame(frame, 2, { x: 0.5, y: 0.25 }, limits)).toEqual({
      x: 1300,
      y: 1200,
      width: 600,
      height: 800,
    });
  });
});

it('works on a 200 MP photo at 25 MP, and on a 12 MP one as it is', () => {
  expect(workingSizeOf({ width: 16320, height: 12240 })).toEqual({ width: 5774, height: 4330 });
  expect(workingSizeOf({ width: 3024, height: 4032 })).toEqual({ width: 3024, height: 4032 });
});
