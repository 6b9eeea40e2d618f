import { once } from 'node:events';
import { createServer } from 'node:http';
import { getRequestListener } from '@hono/node-server';

import { createGooglePlayApi, type GooglePlayApi } from './api.ts';

export interface GooglePlay extends Pick<GooglePlayApi, 'state' | 'settings'> {
  close(): Promise<void>;
}

interface Address {
  port: number;
  /** The interface to listen on. */
  host: string;
  /** Where the functions will look for it. */
  url: string;
}

export async function startGooglePlay({ port, host, url }: Address): Promise<GooglePlay> {
  const { fetch, state, settings } = await createGooglePlayApi(url);
  const server = createServer(getRequestListener(fetch, { overrideGlobalObjects: false }));
  await once(server.listen(port, host), 'listening');

  async function close(): Promise<void> {
    server.close().closeAllConnections();
    await once(server, 'close');
  }
  return { state, settings, close };
}
