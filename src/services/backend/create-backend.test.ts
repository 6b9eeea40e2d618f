import { setTimeout as sleep } from 'node:timers/promises';
import { failureOf } from '@/types/failure';
import { FRESH_QUOTA, startScriptedSupabase, type Reply } from '../../../test/support/scripted-supabase';

const TRY_ON = {
  requestId: '7b0c3f0e-0a51-4c0b-9d53-3f4f6f1d2a10',
  styleId: 'french-bob',
  promptHints: '',
  colour: 'keep',
  photoBase64: 'YmVmb3Jl',
} as const;

let server: Awaited<ReturnType<typeof startScriptedSupabase>>;
const start = async (overrides = {}) => (server = await startScriptedSupabase(overrides)).backend;
const failureFrom = (call: Promise<unknown>) => call.then(() => null, failureOf);
async function untilAsked(route: string) {
  while (!server.routes().includes(route)) await sleep(5);
}

afterEach(() => server.close());

describe('the anonymous id', () => {
  test('is made once, however many calls start together', async () => {
    const backend = await start();
    await Promise.all([backend.quota(), backend.quota(), backend.generate(TRY_ON)]);
    expect(server.routes().filter((route) => route === 'signup')).toHaveLength(1);
    expect(server.requests.slice(1).map(({ token }) => token)).toEqual(
      Array(3).fill(server.session().accessToken),
    );
  });

  const outages: [string, Reply, string][] = [
    ['a dropped connection', 'hang up', 'unreachable'],
    ['a 429', { status: 429, body: { error_code: 'over_request_rate_limit' } }, 'rateLimited'],
    ['a 500', { status: 500, body: {} }, 'serverError'],
    ['a 503 page', { status: 503, body: '<h1>Unavailable</h1>' }, 'serverError'],
    ['a paused project', { status: 540, body: {} }, 'serverError'],
    ['an unpaid project', { status: 402, body: {} }, 'serverError'],
    ['a refused API key', { status: 401, body: { message: 'Invalid API key' } }, 'unauthenticated'],
    ["a proxy's 400", { status: 400, body: { message: 'Bad Request' } }, 'serverError'],
    ['a Wi-Fi sign-in page', { status: 200, body: '<h1>Welcome</h1>' }, 'serverError'],
  ];
  test.each(outages)('outlives %s, and works again at once', async (_name, reply, kind) => {
    const backend = await start();
    await backend.quota();
    const anonId = await backend.anonId();
    server.expireSession();
    server.replyNext('token', reply);

    expect(await failureFrom(backend.generate(TRY_ON))).toEqual({ kind, noCreditUsed: true });
    expect(await backend.quota()).toEqual(FRESH_QUOTA);
    expect(await backend.anonId()).toBe(anonId);
    expect(server.routes()).toEqual(['signup', 'quota', 'token', 'token', 'quota']);
  });

  test('is not replaced when the keychain cannot be read', async () => {
    const backend = await start({ keychain: { read: () => Promise.reject(new Error('locked')) } });
    await expect(backend.quota()).rejects.toThrow();
    expect(server.routes()).toEqual([]);
  });

  test('is replaced when Auth says that the session has ended', async () => {
    const backend = await start();
    await backend.quota();
    const anonId = await backend.anonId();
    server.expireSession();
    server.replyNext('token', { status: 400, body: { error_code: 'refresh_token_not_found' } });

    await backend.quota();
    expect(await backend.anonId()).not.toBe(anonId);
  });

  test('has its token renewed once when a function refuses it', async () => {
    const backend = await start();
    const refusal = { status: 401, body: { code: 'unauthenticated', message: '' } };
    server.replyNext('quota', refusal, refusal);
    expect(await failureFrom(backend.quota())).toMatchObject({ kind: 'unauthenticated' });
    expect(server.routes()).toEqual(['signup', 'quota', 'token', 'quota']);
  });
});

describe('consent', () => {
  test('without it only a purchase reaches the server', async () => {
    const backend = await start({ hasConsent: () => false });
    const cancel = () => backend.cancel({ requestId: TRY_ON.requestId, reason: 'cancelled' });
    for (const call of [
      backend.quota,
      backend.flags,
      backend.activity,
      cancel,
      () => backend.generate(TRY_ON),
    ]) {
      expect(await failureFrom(call())).toMatchObject({ kind: 'consentRequired' });
    }
    expect(server.routes()).toEqual([]);

    await backend.purchases.quota();
    expect(server.routes()).toEqual(['signup', 'quota']);
  });

  test('revoked while signing in, it keeps the photo on the device', async () => {
    const prove = jest.fn();
    const backend = await start({ prove, hasConsent: () => server.routes().length === 0 });
    expect(await failureFrom(backend.generate(TRY_ON))).toEqual({
      kind: 'consentRequired',
      noCreditUsed: true,
    });
    expect(server.routes()).toEqual(['signup']);
    expect(prove).not.toHaveBeenCalled();
  });
});

describe('generate', () => {
  test('reports the upload and returns the picture', async () => {
    const backend = await start();
    const onUploadProgress = jest.fn();
    const photoBase64 = 'A'.repeat(1_000_000);
    expect(await backend.generate({ ...TRY_ON, photoBase64 }, { onUploadProgress })).toMatchObject({
      image: 'YWZ0ZXI=',
    });
    expect(onUploadProgress).toHaveBeenLastCalledWith(1);
    expect(server.requests[1].body).toMatchObject({ photo: photoBase64, consent: true });
  });

  const failures: [string, Reply, object][] = [
    [
      'a refund',
      { status: 502, body: { code: 'modelError', message: '', credit: 'refunded' } },
      { kind: 'modelError', noCreditUsed: true },
    ],
    [
      'no word on the credit',
      { status: 500, body: { code: 'serverError', message: '' } },
      { kind: 'serverError', noCreditUsed: false },
    ],
    ["a gateway's page", { status: 504, body: '<h1>Timeout</h1>' }, { kind: 'serverError' }],
    ['an answer without a picture', { status: 200, body: {} }, { kind: 'serverError' }],
    ['a dropped connection', 'hang up', { kind: 'unreachable' }],
  ];
  test.each(failures)('says only what it knows of the credit after %s', async (_name, reply, failure) => {
    const backend = await start();
    server.replyNext('generate', reply);
    expect(await failureFrom(backend.generate(TRY_ON))).toEqual(failure);
  });

  test('sends nothing when offline', async () => {
    const backend = await start({ isOnline: async () => false });
    expect(await failureFrom(backend.generate(TRY_ON))).toEqual({ kind: 'offline', noCreditUsed: true });
    expect(server.routes()).toEqual([]);
  });

  test.each([
    ['signup', { kind: 'cancelled', noCreditUsed: true }],
    ['generate', { kind: 'cancelled' }],
  ])('can be cancelled while %s has not answered', async (route, failure) => {
    const backend = await start();
    const controller = new AbortController();
    server.replyNext(route, 'silence');
    const outcome = failureFrom(backend.generate(TRY_ON, { signal: controller.signal }));
    await untilAsked(route);
    controller.abort();
    expect(await outcome).toEqual(failure);
  });

  test('proves itself again with a new key when the server does not know the old one', async () => {
    const prove = jest.fn(async (_request) => ({ kind: 'playIntegrity', token: 'token' }));
    const backend = await start({ prove });
    server.replyNext('generate', {
      status: 403,
      body: { code: 'unknownKey', message: '', credit: 'unused' },
    });
    await backend.generate(TRY_ON);
    expect(prove.mock.calls.map(([request]) => request.keyUnknown)).toEqual([false, true]);
  });
});
