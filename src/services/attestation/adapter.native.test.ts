import { Platform } from 'react-native';

const mockIntegrity = {
  loads: 0,
  generateKeyAsync: jest.fn(),
  attestKeyAsync: jest.fn(),
  generateAssertionAsync: jest.fn(),
  prepareIntegrityTokenProviderAsync: jest.fn(),
  requestIntegrityCheckAsync: jest.fn(),
};
const mockSecrets = new Map<string, string>();

jest.mock('@expo/app-integrity', () => {
  mockIntegrity.loads += 1;
  return mockIntegrity;
});
jest.mock('@/config/settings', () => ({ PLAY_PROJECT_NUMBER: '123456' }));
jest.mock('@/services/keychain', () => ({
  keychain: {
    read: async (name: string) => mockSecrets.get(name) ?? null,
    write: async (name: string, value: string) => mockSecrets.set(name, value),
  },
}));

const registry = { challenge: async () => 'challenge', register: jest.fn() };
const nativeError = (code: string) => Object.assign(new Error(code), { code: `ERR_APP_INTEGRITY_${code}` });
const adapter = () => jest.requireActual<typeof import('./adapter')>('./adapter');
const prove = (text = 'request', keyUnknown = false) => adapter().prove({ text, registry, keyUnknown });

beforeEach(() => {
  jest.resetModules();
  mockSecrets.clear();
  mockIntegrity.loads = 0;
  let keys = 0;
  registry.register.mockReset();
  mockIntegrity.generateKeyAsync.mockReset().mockImplementation(async () => `key ${++keys}`);
  mockIntegrity.attestKeyAsync
    .mockReset()
    .mockImplementation(async (key, text) => `${key} attested for ${text}`);
  mockIntegrity.generateAssertionAsync
    .mockReset()
    .mockImplementation(async (key, text) => `${key} signed ${text}`);
  mockIntegrity.prepareIntegrityTokenProviderAsync.mockReset();
  mockIntegrity.requestIntegrityCheckAsync
    .mockReset()
    .mockImplementation(async (text) => `token for ${text}`);
});

test('the native module is not loaded before the first proof', async () => {
  adapter();
  expect(mockIntegrity.loads).toBe(0);
  await prove();
  expect(mockIntegrity.loads).toBe(1);
});

test.each([
  [Platform.select({ ios: 'FEATURE_UNSUPPORTED', default: 'PLAY_STORE_NOT_FOUND' }), 'attestationRefused'],
  [Platform.select({ ios: 'SERVER_UNAVAILABLE', default: 'NETWORK_ERROR' }), 'unreachable'],
])('%s is reported as %s', async (code, kind) => {
  mockIntegrity.attestKeyAsync.mockRejectedValue(nativeError(code));
  mockIntegrity.requestIntegrityCheckAsync.mockRejectedValue(nativeError(code));
  await expect(prove()).rejects.toMatchObject({ failure: { kind } });
});

if (Platform.OS === 'ios') {
  test('App Attest registers one key and signs each request with it', async () => {
    await prove('first');
    expect(await prove('second')).toEqual({
      kind: 'appAttest',
      keyId: 'key 1',
      assertion: 'key 1 signed second',
    });
    expect(registry.register.mock.calls).toEqual([
      [{ keyId: 'key 1', challenge: 'challenge', attestation: 'key 1 attested for challenge' }],
    ]);
  });

  test.each(['INVALID_KEY', 'INVALID_INPUT'])(
    'a key that the phone has lost (%s) is replaced unnoticed',
    async (code) => {
      await prove();
      mockIntegrity.generateAssertionAsync.mockRejectedValueOnce(nativeError(code));
      expect(await prove()).toMatchObject({ keyId: 'key 2' });
      expect(await prove()).toMatchObject({ keyId: 'key 2' });
    },
  );

  test('a key that the server does not know is replaced', async () => {
    await prove();
    expect(await prove('request', true)).toMatchObject({ keyId: 'key 2' });
  });

  test('a key whose registration failed is not kept', async () => {
    registry.register.mockRejectedValueOnce(new Error('refused'));
    await expect(prove()).rejects.toThrow();
    expect(await prove()).toMatchObject({ keyId: 'key 2' });
  });
} else {
  test('Play Integrity is prepared once, and binds each token to its request', async () => {
    await prove('first');
    expect(await prove('second')).toEqual({ kind: 'playIntegrity', token: 'token for second' });
    expect(mockIntegrity.prepareIntegrityTokenProviderAsync.mock.calls).toEqual([['123456']]);
  });

  test('a provider that has expired is prepared again unnoticed', async () => {
    await prove();
    mockIntegrity.requestIntegrityCheckAsync.mockRejectedValueOnce(nativeError('PROVIDER_INVALID'));
    expect(await prove()).toMatchObject({ token: 'token for request' });
    expect(mockIntegrity.prepareIntegrityTokenProviderAsync).toHaveBeenCalledTimes(2);
  });
}
