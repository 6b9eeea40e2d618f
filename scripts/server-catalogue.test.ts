import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { SERVER_FILE, serverCatalogueOf, STYLES_FILE } from './server-catalogue';

const styles = readFileSync(STYLES_FILE, 'utf8');
const copyOf = (text: string, encoding?: BufferEncoding) => serverCatalogueOf(Buffer.from(text, encoding));

test("the server's copy of the catalogue is up to date", () => {
  assert.deepEqual(
    JSON.parse(readFileSync(SERVER_FILE, 'utf8')),
    JSON.parse(copyOf(styles)),
    'It is stale. Run `npm run art -- <id>` for the style that changed.',
  );
});

test('a file saved on Windows gives the same copy', () => {
  assert.equal(copyOf(`\uFEFF${styles.replaceAll('\n', '\r\n')}`), copyOf(styles));
});

test('another encoding or a stray comma is refused, naming the file', () => {
  assert.throws(() => copyOf(`\uFEFF${styles}`, 'utf16le'), /styles\.json is not JSON in UTF-8/);
  assert.throws(() => copyOf('[\n{\n"id": "afro",\n}\n]'), /styles\.json .* at line 4/);
});

test('a mistake is refused with the id and the field', () => {
  assert.throws(
    () => copyOf(styles.replace('afro-front.webp', 'afro.webp')),
    /afro: thumbnail: must be "afro-front.webp"/,
  );
});
