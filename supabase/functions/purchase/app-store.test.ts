import assert from 'node:assert/strict';
import { base64url, decodeProtectedHeader } from 'jose';

import { createAppStore } from '../../../dev/apple/app-store.ts';
import { APPLE_BUNDLE_ID } from '../../../dev/apple/app.ts';
import { createRoot } from '../../../dev/apple/certificates.ts';
import { appStore } from './app-store.ts';

const root = createRoot();
const apple = createAppStore(root);
const store = appStore({ root: root.der, appId: APPLE_BUNDLE_ID, environments: ['production', 'sandbox'] });

Deno.test('a purchase goes by its environment and transaction, however often it is signed', async () => {
  assert.deepEqual(await store.pack(apple.pack('7')), { id: 'apple:Production:7', status: 'succeeded' });
  assert.equal(
    (await store.pack(apple.pack('7', { signedDate: Date.now() - 5000 }))).id,
    'apple:Production:7',
  );
  assert.equal((await store.pack(apple.pack('7', { environment: 'Sandbox' }))).id, 'apple:Sandbox:7');
});

Deno.test('a receipt outlives the certificate that signed it', async () => {
  const retired = createAppStore(root, { leaf: { notAfter: new Date('2024-01-01') } });
  const receipt = retired.pack('1', { signedDate: Date.parse('2023-06-01') });
  assert.equal((await store.pack(receipt)).status, 'succeeded');
  assert.throws(() => store.pack(retired.pack('1')), /out of date/);
});

Deno.test('an unsound receipt is refused for its own reason', () => {
  const sound = apple.pack('1');
  const unsigned = base64url.encode(JSON.stringify({ ...decodeProtectedHeader(sound), alg: 'none' }));
  const cases: [string, RegExp][] = [
    [`${unsigned}.${sound.split('.')[1]}.`, /not signed as the App Store signs/],
    [createAppStore(root, { intermediate: { authority: false } }).pack('1'), /Apple's root/],
    [createAppStore(root, { leaf: { issuer: createRoot() } }).pack('1'), /Apple's root/],
    [createAppStore(root, { leaf: { extensions: {} } }).pack('1'), /not the App Store's/],
    [createAppStore(root, { intermediate: { extensions: {} } }).pack('1'), /not the App Store's/],
    [apple.pack('1', { environment: 'Xcode' }), /APP_STORE_ENVIRONMENTS/],
    [apple.pack('1', { type: 'Non-Consumable' }), /another product/],
    [apple.pack('1', { quantity: 2 }), /quantity/],
    ['a receipt', /cannot be read/],
  ];
  for (const [receipt, message] of cases) {
    assert.throws(() => store.pack(receipt), { code: 'receiptRefused', message });
  }
});
