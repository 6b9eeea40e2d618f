import { once } from 'node:events';
import { createServer, request } from 'node:http';
import type { AddressInfo } from 'node:net';
import { pipeline } from 'node:stream';
import { LOOPBACK } from './addresses';

/** All that the app calls. A local stack's secret key is no secret, so the rest stays off the network. */
const APP_PATH = /^\/(auth\/v1\/(signup|token)|functions\/v1(\/[\w-]+)+)(\?|$)/;

export interface PhoneRelay {
  port: number;
  close: () => void;
}

/** Lets a phone reach a local Supabase, which may listen on loopback alone. */
export async function startPhoneRelay(
  supabasePort: number,
  port: number,
  host = '0.0.0.0',
): Promise<PhoneRelay> {
  const server = createServer((incoming, outgoing) => {
    const { method, url: path = '', headers } = incoming;
    if (!APP_PATH.test(path)) return void outgoing.writeHead(404).end();

    const onward = request({ host: LOOPBACK, port: supabasePort, method, path, headers }, (answer) => {
      pipeline(answer, outgoing.writeHead(answer.statusCode ?? 502, answer.headers), () => undefined);
    });
    incoming.pipe(onward).on('error', () => outgoing.destroy());
    incoming.on('error', () => onward.destroy());
  });
  await once(server.listen(port, host), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    close: () => server.close().closeAllConnections(),
  };
}
