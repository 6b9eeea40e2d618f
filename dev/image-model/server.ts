import { EventEmitter, once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { serve } from '@hono/node-server';
import { getConnInfo } from '@hono/node-server/conninfo';
import { Hono } from 'hono';
import { ipRestriction } from 'hono/ip-restriction';
import sharp from 'sharp';
import * as v from 'valibot';
import {
  BEHAVIOURS,
  controlImageModel,
  type Behaviour,
  type ImageModelControl,
  type ImageModelState,
} from './control';
import { createRenderPool } from './render-pool';
import { testCard } from './test-card';

export interface ImageModelOptions {
  /** 0 takes any free port. */
  port: number;
  /** '0.0.0.0' where the functions run in a container. The controls stay on loopback. */
  host?: string;
  /** The Bearer key that callers must send. */
  key?: string;
  behaviour?: Behaviour;
  /** How many photos may be rendered at once. */
  threads?: number;
}

export interface ImageModel extends ImageModelControl {
  url: string;
  key: string;
  /** Loads the renderer's networks, so that the first try-on is as quick as the rest. */
  warmUp(): Promise<void>;
  close(): Promise<void>;
}

const DEFAULT_KEY = 'preview-renderer';
const SQUARE_SIDE = 640;

const EditForm = v.object({ image: v.blob(), prompt: v.pipe(v.string(), v.nonEmpty()) });

function refusal(status: number, code: string, message: string): Response {
  return Response.json({ error: { code, message } }, { status });
}

function pictures(...jpegs: Uint8Array[]): Response {
  const data = jpegs.map((jpeg) => ({ b64_json: Buffer.from(jpeg).toString('base64') }));
  return Response.json({ created: Math.floor(Date.now() / 1000), data });
}

/** Serves `POST /v1/images/edits` as a hosted or self-hosted image model would. */
export async function startImageModel(options: ImageModelOptions): Promise<ImageModel> {
  const { port, host = '127.0.0.1', key = DEFAULT_KEY, behaviour = 'render', threads = 1 } = options;
  const state: ImageModelState = { behaviour, calls: 0, held: 0, lastPrompt: null };
  const gate = new EventEmitter().setMaxListeners(0);
  const pool = createRenderPool(threads);

  async function edit(photo: Uint8Array, prompt: string): Promise<Response> {
    const chosen = state.behaviour;
    const size = await sharp(photo)
      .metadata()
      .catch(() => null);
    if (!size) return refusal(400, 'invalid_image', 'The image cannot be read.');

    switch (chosen) {
      case 'render': {
        const outcome = await pool.render({ photo, prompt });
        return 'jpeg' in outcome ? pictures(outcome.jpeg) : refusal(400, outcome.code, outcome.message);
      }
      case 'hold':
        state.held++;
        await once(gate, 'release');
        state.held--;
        return pictures(await testCard(size.width, size.height));
      case 'instant':
        return pictures(await testCard(size.width, size.height));
      case 'square':
        return pictures(await testCard(SQUARE_SIDE, SQUARE_SIDE));
      case 'stall':
        return new Promise(() => {});
      case 'fail':
        return refusal(500, 'server_error', 'The model failed.');
      case 'refuse':
        return refusal(400, 'moderation_blocked', 'The safety system refused this request.');
      case 'empty':
        return pictures();
    }
  }

  const app = new Hono();

  app.post('/v1/images/edits', async ({ req }) => {
    // The body is read first: refusing in the middle of an upload can hang the caller.
    const form = v.safeParse(EditForm, await req.parseBody().catch(() => null));
    if (req.header('Authorization') !== `Bearer ${key}`)
      return refusal(401, 'invalid_api_key', 'The key is wrong or missing.');
    if (!form.success || form.output.image.size === 0)
      return refusal(400, 'invalid_request', 'Send one "image" file and a "prompt".');
    const photo = new Uint8Array(await form.output.image.arrayBuffer());
    state.calls++;
    state.lastPrompt = form.output.prompt;
    return edit(photo, form.output.prompt);
  });

  app.use('/control/*', ipRestriction(getConnInfo, { allowList: ['127.0.0.1', '::1'] }));
  app.get('/control/state', (context) => context.json(state));
  app.post('/control/release', (context) => {
    gate.emit('release');
    return context.json(state);
  });
  app.put('/control/behaviour/:name', (context) => {
    const named = BEHAVIOURS.find((each) => each === context.req.param('name'));
    if (!named) return refusal(400, 'invalid_request', `Choose from ${BEHAVIOURS.join(', ')}.`);
    state.behaviour = named;
    return context.json(state);
  });

  const server = serve({ fetch: app.fetch, port, hostname: host, overrideGlobalObjects: false }) as Server;
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  async function close(): Promise<void> {
    const closed = once(server.close(), 'close');
    server.closeAllConnections();
    await Promise.all([closed, pool.close()]);
  }

  return { url, key, ...controlImageModel(url), warmUp: pool.warmUp, close };
}
