import { setTimeout as sleep } from 'node:timers/promises';

import { type GooglePlay, startGooglePlay } from '../google-play/server';
import type { Behaviour } from '../image-model/control';
import { type ImageModel, startImageModel } from '../image-model/server';
import { boot, DEFAULT_PORT, isRunning, type StackStatus, supabase, usesContainers } from './cli';
import { connectStack, type StackControls } from './controls';
import { type AppleRoots, type FunctionSettings, writeWorkdir } from './workdir';

export { DEFAULT_PORT } from './cli';
export { connectStack, type IdentityState, type StackControls } from './controls';

export interface StackOptions {
  /** Supabase's port. A stack takes ten from here. One already running there is restarted with its data. */
  port?: number;
  /** Empties the database first. */
  fresh?: boolean;
  /** How the image model's stand-in answers at first. */
  behaviour?: Behaviour;
  /** How many photos the stand-in may render at once. */
  threads?: number;
  /** Function settings over the stand-ins'. With IMAGE_MODEL_URL, an operator's own model serves. */
  settings?: FunctionSettings;
  /** This computer as the functions see it. By default loopback, or Docker's name for its host. */
  standInHost?: string;
  /** Roots of a stand-in for Apple, to pin in this stack's copy of the functions. */
  appleRoots?: AppleRoots;
  onStep?(step: string): void;
}

export interface Stack extends StackControls {
  port: number;
  model: ImageModel;
  google: GooglePlay['state'];
  /** Stops the stand-ins, and Supabase unless it was running before. */
  close(): Promise<void>;
}

const LOOPBACK = '127.0.0.1';
const MODEL_PORT_OFFSET = 5;
const GOOGLE_PORT_OFFSET = 6;

/** The first start downloads the functions' packages. */
const FUNCTIONS_READY_MS = 120_000;
const POLL_MS = 200;

/** Where the stack at `port` has its model stand-in, for `controlImageModel` in another process. */
export function imageModelUrl(port: number, host = LOOPBACK): string {
  return `http://${host}:${port + MODEL_PORT_OFFSET}`;
}

async function waitForFunctions({ url, anonKey, serviceKey }: StackStatus): Promise<void> {
  const deadline = Date.now() + FUNCTIONS_READY_MS;
  for (;;) {
    const response = await fetch(`${url}/functions/v1/generate`, {
      method: 'POST',
      headers: { apikey: anonKey },
    });
    const answer = await response.text();
    if (answer.includes('unauthenticated')) break;
    if (response.status < 500 || Date.now() > deadline) {
      throw new Error(`The Edge Functions did not start (${response.status}): ${answer}`);
    }
    await sleep(POLL_MS);
  }

  // A local data API sets itself up on its first call, and can trip if that call is one of many.
  await fetch(`${url}/rest/v1/rpc/check_request`, {
    method: 'POST',
    headers: {
      apikey: serviceKey,
      Authorization: `Bearer ${serviceKey}`,
      'Content-Type': 'application/json',
    },
    body: JSON.stringify({ p_anon_id: crypto.randomUUID(), p_request_id: crypto.randomUUID() }),
  }).then((response) => response.text());
}

/** Runs the stand-ins, and a local Supabase whose functions point at them. Call it from the project's root. */
export async function startStack(options: StackOptions = {}): Promise<Stack> {
  const { port = DEFAULT_PORT, fresh = false, behaviour, threads, onStep } = options;
  const standInHost = options.standInHost || ((await usesContainers()) ? 'host.docker.internal' : LOOPBACK);
  const host = [LOOPBACK, 'localhost'].includes(standInHost) ? LOOPBACK : '0.0.0.0';
  const given = Object.fromEntries(
    Object.entries(options.settings ?? {}).filter(([, value]) => value?.trim()),
  );

  const stops: (() => Promise<unknown>)[] = [];
  const close = async (): Promise<void> => void (await Promise.all(stops.splice(0).map((stop) => stop())));

  try {
    onStep?.('Starting the stand-ins');
    const model = await startImageModel({ port: port + MODEL_PORT_OFFSET, host, behaviour, threads });
    stops.push(model.close);
    const googlePort = port + GOOGLE_PORT_OFFSET;
    const google = await startGooglePlay({
      port: googlePort,
      host,
      url: `http://${standInHost}:${googlePort}`,
    });
    stops.push(google.close);

    onStep?.('Starting Supabase and applying migrations');
    const standInModel = { IMAGE_MODEL_URL: imageModelUrl(port, standInHost), IMAGE_MODEL_KEY: model.key };
    const settings = { ...google.settings, ...given, ...(given.IMAGE_MODEL_URL ? {} : standInModel) };
    await writeWorkdir(port, settings, options.appleRoots);
    if (!(await isRunning(port))) stops.push(() => supabase(port, 'stop'));
    await boot(port, { fresh });

    onStep?.('Waiting for the Edge Functions');
    const controls = await connectStack(port);
    stops.push(controls.close);
    await waitForFunctions(controls);
    return { ...controls, port, model, google: google.state, close };
  } catch (cause) {
    // What stopped the start matters more than any trouble in clearing up.
    await close().catch(() => {});
    const { code, port: taken } = cause as { code?: string; port?: number };
    if (code !== 'EADDRINUSE') throw cause;
    throw new Error(`Port ${taken} is in use. Is Forelock already running on ${port}?`, { cause });
  }
}
