import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { before, describe, test } from 'node:test';
import { BLANK_SETTINGS, expo } from '../support/site';

const OUTPUT_DIRECTORY = '.cache/release';
/** A cold phone export takes over a minute, so iOS is opt-in. .ci/run sets FORELOCK_TEST_IOS. */
const PHONE_PLATFORMS = process.env.FORELOCK_TEST_IOS ? ['ios', 'android'] : ['android'];

function filesOf(platform: string, ending: string) {
  const folder = join(OUTPUT_DIRECTORY, platform === 'web' ? 'web' : 'phones', '_expo/static/js', platform);
  return readdirSync(folder)
    .filter((name) => name.endsWith(ending))
    .map((name) => readFileSync(join(folder, name), 'utf8'));
}

/** Our own files that went into a platform's bundles. */
function sourcesOf(platform: string): { path: string; text: string }[] {
  return filesOf(platform, '.map')
    .map((map) => JSON.parse(map))
    .flatMap(({ sources, sourcesContent }) =>
      sources.map((path: string, index: number) => ({ path, text: sourcesContent[index] ?? '' })),
    )
    .filter(({ path }) => !path.includes('node_modules'));
}

before(async () => {
  const release = (...options: string[]) => expo(['export', '--source-maps', ...options], BLANK_SETTINGS);
  await release('--platform', 'web', '--output-dir', `${OUTPUT_DIRECTORY}/web`);
  // Minifying and compiling take minutes, and add nothing to a bundle.
  await release(
    ...PHONE_PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--no-minify',
    '--no-bytecode',
    '--output-dir',
    `${OUTPUT_DIRECTORY}/phones`,
  );
});

for (const platform of [...PHONE_PLATFORMS, 'web']) {
  describe(`The ${platform} release export`, () => {
    test('holds the real adapters, and nothing from dev/, test/ or art/', () => {
      const paths = sourcesOf(platform).map(({ path }) => path);
      assert.ok(paths.some((path) => path.includes('/src/services/attestation/adapter')));
      assert.deepEqual(
        paths.filter((path) => /^\/(dev|test|art)\/|\.test\./.test(path)),
        [],
      );
    });

    test("holds none of the server's code but the contract", () => {
      const server = sourcesOf(platform)
        .map(({ path }) => path)
        .filter((path) => path.startsWith('/supabase/'));
      assert.ok(server.length > 0);
      assert.deepEqual(
        server.filter((path) => !path.includes('/contract/')),
        [],
      );
    });

    test('takes its only address from settings', () => {
      assert.ok(
        filesOf(platform, '.js').some((code) => code.includes(BLANK_SETTINGS.EXPO_PUBLIC_SUPABASE_URL)),
      );
      const addresses = sourcesOf(platform)
        // Licences name their own addresses, as text that is never opened.
        .filter(({ path }) => !/licen[cs]e/.test(path))
        .flatMap(({ path, text }) =>
          (text.match(/https?:\/\/\S+/g) ?? []).map((address) => `${path}: ${address}`),
        );
      assert.deepEqual(addresses, []);
    });

    test('holds no secret', () => {
      const secret =
        /eyJ[\w-]{10,}\.eyJ[\w-]{10,}\.[\w-]{20,}|sb_secret_\w{8,}|-----BEGIN [A-Z ]*PRIVATE KEY-----\\n\w|IMAGE_MODEL_KEY/g;
      const code = filesOf(platform, '.js')
        .join('\n')
        .replace(/^\s*\*.*$/gm, '');
      assert.deepEqual(code.match(secret), null);
    });
  });
}
