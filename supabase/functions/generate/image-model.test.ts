import assert from 'node:assert/strict';
import { Buffer } from 'node:buffer';

import { jpegOutline } from '../../../test/server/support/jpeg-outline.ts';
import { settingsFrom } from '../_shared/settings.ts';
import { editPhoto, imageModelFrom } from './image-model.ts';

const photo = jpegOutline();
const image = jpegOutline({ width: 512 }).toString('base64');

const modelWith = (values: Record<string, string>) => imageModelFrom(settingsFrom((name) => values[name]));

async function editWith(answer: (form: FormData, request: Request) => Response, settings = {}) {
  const server = Deno.serve({ hostname: '127.0.0.1', port: 0, onListen() {} }, async (request) =>
    answer(await request.formData(), request),
  );
  try {
    const model = modelWith({ IMAGE_MODEL_URL: `http://127.0.0.1:${server.addr.port}`, ...settings });
    return await editPhoto(model, photo, 'A prompt.');
  } finally {
    await server.shutdown();
  }
}

Deno.test('the model gets the photo, the prompt and the settings that are set', async () => {
  let sent: Record<string, unknown> = {};
  const record = (form: FormData, { url, headers }: Request) => {
    sent = { ...Object.fromEntries(form), path: new URL(url).pathname, key: headers.get('Authorization') };
    return Response.json({ data: [{ b64_json: image }] });
  };
  const always = {
    path: '/v1/images/edits',
    prompt: 'A prompt.',
    n: '1',
    output_format: 'jpeg',
    image: null,
  };

  assert.deepEqual(await editWith(record), { image, imageType: 'image/jpeg' });
  assert.deepEqual(Buffer.from(await (sent.image as File).arrayBuffer()), photo);
  assert.deepEqual({ ...sent, image: null }, { ...always, key: null });

  await editWith(record, {
    IMAGE_MODEL_KEY: ' k\n',
    IMAGE_MODEL_NAME: 'edit',
    IMAGE_MODEL_SIZE: '1024x1024',
  });
  assert.deepEqual(
    { ...sent, image: null },
    { ...always, key: 'Bearer k', model: 'edit', size: '1024x1024' },
  );
});

Deno.test('a safety refusal is told from the other ways in which a model fails', async () => {
  const cases: [number, unknown, string][] = [
    [400, { error: { code: 'moderation_blocked' } }, 'safetyRefusal'],
    [422, { error: { code: 'content_policy_violation' } }, 'safetyRefusal'],
    [400, { error: 'bad size' }, 'modelError'],
    [500, { detail: 'out of memory' }, 'modelError'],
    [200, { data: [] }, 'modelError'],
    [200, { data: [{ url: '/out.png' }] }, 'modelError'],
    [200, { data: [{ b64_json: '' }] }, 'modelError'],
    [200, { data: [{ b64_json: image.slice(0, 200) }] }, 'modelError'],
  ];
  for (const [status, body, code] of cases) {
    await assert.rejects(
      editWith(() => Response.json(body, { status })),
      { code },
    );
  }
  await assert.rejects(
    editWith(() => new Response('<h1>Bad gateway</h1>', { status: 502 })),
    { code: 'modelError' },
  );
});

Deno.test('the time limit holds when the answer starts and then stalls', async () => {
  const endless = () =>
    new Response(new ReadableStream({ start: (stream) => stream.enqueue(Buffer.from('{')) }));
  await assert.rejects(editWith(endless, { IMAGE_MODEL_TIMEOUT_MS: '200' }), { code: 'timeout' });
});

Deno.test('the address is read as operators write it, and a bad setting is named', () => {
  const base = 'http://127.0.0.1/models';
  for (const end of ['', '/', '/v1', '/v1/', '/v1/images/edits']) {
    const { endpoint, timeoutMs } = modelWith({ IMAGE_MODEL_URL: base + end });
    assert.deepEqual([endpoint, timeoutMs], [`${base}/v1/images/edits`, 60_000]);
  }
  assert.throws(() => modelWith({}), /IMAGE_MODEL_URL is missing/);
  assert.throws(() => modelWith({ IMAGE_MODEL_URL: 'localhost:8000' }), /IMAGE_MODEL_URL is not/);
  assert.throws(
    () => modelWith({ IMAGE_MODEL_URL: base, IMAGE_MODEL_TIMEOUT_MS: '60001' }),
    /TIMEOUT_MS is not/,
  );
});
