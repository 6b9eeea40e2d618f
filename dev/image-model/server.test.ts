import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import sharp from 'sharp';
import catalogue from '../../supabase/functions/_shared/catalogue.json';
import { HAIR_COLOURS } from '../../supabase/functions/_shared/contract/hair-colours';
import { editPhoto } from '../../supabase/functions/generate/image-model';
import { buildPrompt } from '../../supabase/functions/generate/prompt';
import { createReference, MAX_HAIR_SSIM, measureSimilarity, MIN_FACE_SSIM } from '../model-check/similarity';
import { createPreviewMark } from './mark';
import { readPrompt } from './read-prompt';
import { startImageModel } from './server';

describe('readPrompt', () => {
  it("reads every style from the server's prompt", () => {
    for (const [styleId, style] of Object.entries(catalogue))
      assert.deepEqual(readPrompt(buildPrompt(style, 'keep')), { styleId, swatch: undefined });
  });

  it("reads every colour from the server's prompt", () => {
    for (const { id, swatch } of HAIR_COLOURS)
      assert.equal(readPrompt(buildPrompt(catalogue.afro, id)).swatch, swatch);
  });
});

describe('the preview mark on a 768×1024 picture', async () => {
  const { input, left, top } = createPreviewMark({ width: 768, height: 1024 });
  const { width, height } = await sharp(input).metadata();

  it('is vertical', () => assert.ok(height > 4 * width, `${width}×${height}`));

  it('is 6% of the width from the right edge', () => assert.equal(768 - (left + width), 46));

  it('is centred at 68% of the height', () => assert.ok(Math.abs(top + height / 2 - 696) <= 1, `top ${top}`));
});

describe("the stand-in, called by the server's own client", async () => {
  const server = await startImageModel({ port: 0 });
  after(server.close);
  const portrait = await sharp('dev/samples/short-hair-man.jpg').resize(512).toBuffer();

  async function requestEdit(
    behaviour,
    { photo = portrait, prompt = buildPrompt(catalogue['buzz-cut'], 'keep'), ...overrides } = {},
  ) {
    await server.setBehaviour(behaviour);
    const model = {
      endpoint: `${server.url}/v1/images/edits`,
      key: server.key,
      timeoutMs: 60_000,
      ...overrides,
    };
    return Buffer.from((await editPhoto(model, photo, prompt)).image, 'base64');
  }

  async function readSize(image) {
    const { width, height } = await sharp(image).metadata();
    return { width, height };
  }

  it('"render" changes the hair and keeps the face', async () => {
    const { faceSsim, hairSsim } = await measureSimilarity(
      await createReference(portrait),
      await requestEdit('render'),
    );
    assert.ok(faceSsim >= MIN_FACE_SSIM && hairSsim < MAX_HAIR_SSIM, `face ${faceSsim}, hair ${hairSsim}`);
  });

  it('"render" rejects a photo without a face', async () => {
    const photo = await sharp(portrait)
      .extract({ left: 0, top: 0, width: 64, height: 64 })
      .resize(512)
      .toBuffer();
    await assert.rejects(requestEdit('render', { photo }), /answered 400/);
  });

  it('"render" rejects a prompt that names no catalogue style', async () => {
    await assert.rejects(requestEdit('render', { prompt: 'Add a hat.' }), /answered 400/);
  });

  it('rejects bytes that are not an image', async () => {
    await assert.rejects(requestEdit('instant', { photo: Buffer.from('text') }), /answered 400/);
  });

  it('rejects a wrong key', async () => {
    await assert.rejects(requestEdit('instant', { key: 'wrong' }), /answered 401/);
  });

  it('"instant" returns a picture of the same size', async () => {
    assert.deepEqual(await readSize(await requestEdit('instant')), await readSize(portrait));
  });

  it('"square" returns a picture of another aspect ratio', async () => {
    assert.deepEqual(await readSize(await requestEdit('square')), { width: 640, height: 640 });
  });

  it('"hold" responds only after release', { timeout: 60_000 }, async ({ signal }) => {
    const events = [];
    const response = requestEdit('hold').then(() => events.push('response'));
    while ((await server.state()).held === 0) await sleep(10, undefined, { signal });
    events.push('release');
    await Promise.all([server.release(), response]);
    assert.deepEqual(events, ['release', 'response']);
  });

  it('"stall" causes a timeout', async () => {
    await assert.rejects(requestEdit('stall', { timeoutMs: 200 }), { code: 'timeout' });
  });

  it('"fail" responds with status 500', () => assert.rejects(requestEdit('fail'), /answered 500/));

  it('"refuse" causes a safety refusal', () =>
    assert.rejects(requestEdit('refuse'), { code: 'safetyRefusal' }));

  it('"empty" returns no picture', () => assert.rejects(requestEdit('empty'), /returned no picture/));
});
