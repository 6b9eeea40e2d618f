import assert from 'node:assert/strict';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { after, before, test } from 'node:test';
import { expo } from '../support/site';

// Prebuild rewrites package.json, so it runs on a copy.
const copy = mkdtempSync(join(tmpdir(), 'forelock-prebuild-'));
const read = (path: string) => readFileSync(join(copy, path), 'utf8');
const USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
const MANIFEST = 'android/app/src/main/AndroidManifest.xml';

before(async () => {
  for (const path of ['app.json', 'app.config.ts', 'package.json', 'assets/brand', 'scripts'])
    cpSync(path, join(copy, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(copy, 'node_modules'), 'junction');
  await expo(['prebuild', '--no-install'], {}, copy);
});
after(() => rmSync(copy, { recursive: true }));

test('iOS asks only for the camera and photos, in our words and in both languages', () => {
  const plist = read('ios/Forelock/Info.plist');
  const keysOf = (text: string) => text.match(/NS\w+UsageDescription/g)?.sort();
  assert.deepEqual(keysOf(plist), USAGE_KEYS);
  assert.doesNotMatch(plist, /Allow \$\(PRODUCT_NAME\)/);
  assert.deepEqual(keysOf(read('ios/Forelock/Supporting/ja.lproj/InfoPlist.strings')), USAGE_KEYS);
});

test('iOS has the App Attest entitlement and a privacy manifest', () => {
  assert.match(
    read('ios/Forelock/Forelock.entitlements'),
    /appattest-environment<\/key>\s*<string>production/,
  );
  assert.match(read('ios/Forelock/PrivacyInfo.xcprivacy'), /NSPrivacyTracking<\/key>\s*<false/);
});

test('Android asks for no microphone, media reading or overlay', () => {
  const granted = read(MANIFEST)
    .match(/<uses-permission[^>]*>/g)!
    .filter((line) => !line.includes('"remove"'));
  assert.deepEqual(granted.map((line) => line.match(/permission\.(\w+)/)![1]).sort(), [
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  for (const line of granted.filter((line) => line.includes('STORAGE')))
    assert.match(line, /maxSdkVersion="32"/);
});

test('neither platform backs photos up', () => {
  assert.match(read(MANIFEST), /android:allowBackup="false"/);
  assert.match(read('ios/Forelock/AppDelegate.swift'), /isExcludedFromBackup = true/);
});

test('both have their icons', () => {
  assert.match(read('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml'), /<monochrome/);
  assert.ok(
    existsSync(join(copy, 'ios/Forelock/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png')),
  );
});
