import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { LOOPBACK } from './addresses';
import { startPhoneRelay } from './phone-relay';

test("the relay carries the app's calls, and nothing else", async (t) => {
  const supabase = createServer(async (request, response) => {
    const body = await text(request);
    response.writeHead(402).end(`${request.url} ${request.headers.apikey} ${body.length}`);
  });
  await once(supabase.listen(0, LOOPBACK), 'listening');
  const relay = await startPhoneRelay((supabase.address() as AddressInfo).port, 0, LOOPBACK);
  t.after(relay.close);
  t.after(() => supabase.close());
  const post = (path: string, body = '') =>
    fetch(`http://${LOOPBACK}:${relay.port}${path}`, { method: 'POST', headers: { apikey: 'key' }, body });

  for (const path of ['/auth/v1/token?grant_type=refresh_token', '/functions/v1/purchase/recovery-code']) {
    const answer = await post(path, 'A'.repeat(5_000_000));
    assert.deepEqual([answer.status, await answer.text()], [402, `${path} key 5000000`]);
  }
  for (const path of ['/rest/v1/rpc/read_quota', '/auth/v1/admin/users']) {
    assert.equal((await post(path)).status, 404);
  }

  supabase.close().closeAllConnections();
  await assert.rejects(post('/functions/v1/quota'));
});
