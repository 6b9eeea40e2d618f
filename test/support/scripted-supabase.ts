import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import type { BackendPlatform } from '@/services/backend/types';
import { createNodeBackend, memoryKeychain } from '../../dev/commands/node-backend';

export const FRESH_QUOTA = {
  monthKey: '2027-01',
  freeUsed: 0,
  plusUsed: 0,
  packCredits: 0,
  plusActive: false,
  plusExpiresAt: null,
  resetsAt: '2027-01-31T15:00:00.000Z',
};

export type Reply = { status: number; body: unknown } | 'hang up' | 'silence';

function sessionOf(id: string): Reply {
  const tokens = { access_token: randomUUID(), refresh_token: `refresh:${id}`, expires_in: 3600 };
  return { status: 200, body: { ...tokens, user: { id } } };
}

function usualReply(route: string, body: { refresh_token: string }): Reply {
  if (route === 'signup') return sessionOf(randomUUID());
  if (route === 'token') return sessionOf(body.refresh_token.replace('refresh:', ''));
  const picture = { image: 'YWZ0ZXI=', imageType: 'image/jpeg', creditSource: 'free', quota: FRESH_QUOTA };
  return { status: 200, body: route === 'generate' ? picture : FRESH_QUOTA };
}

/** The app's real client, before a server on loopback that fails in ways the real one cannot be made to. */
export async function startScriptedSupabase(overrides: Partial<BackendPlatform> = {}) {
  const requests: { route: string; token?: string; body: any }[] = [];
  const scripted = new Map<string, Reply[]>();

  const server = createServer(async (request, response) => {
    const route = request.url!.replace(/^\/\w+\/v1\/|\?.*/g, '');
    const body = (await json(request)) as { refresh_token: string };
    requests.push({ route, token: request.headers.authorization?.replace('Bearer ', ''), body });
    const reply = scripted.get(route)?.shift() ?? usualReply(route, body);
    if (reply === 'hang up') request.socket.destroy();
    if (typeof reply === 'string') return;
    const isPage = typeof reply.body === 'string';
    response.writeHead(reply.status, { 'content-type': isPage ? 'text/html' : 'application/json' });
    response.end(isPage ? reply.body : JSON.stringify(reply.body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const secrets = new Map<string, string>();
  const session = () => JSON.parse(secrets.get('session')!);
  return {
    backend: createNodeBackend(
      { url, anonKey: 'public-key' },
      { keychain: memoryKeychain(secrets), ...overrides },
    ),
    requests,
    routes: () => requests.map(({ route }) => route),
    replyNext: (route: string, ...replies: Reply[]) => scripted.set(route, replies),
    session,
    expireSession: () => secrets.set('session', JSON.stringify({ ...session(), expiresAt: 0 })),
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
