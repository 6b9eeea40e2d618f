import assert from 'node:assert/strict';

import { hashRecoveryCode, newRecoveryCode } from './recovery-code.ts';

Deno.test('codes are four groups of five, drawn from all 32 characters', () => {
  const codes = Array.from({ length: 500 }, newRecoveryCode);
  for (const code of codes) assert.match(code, /^[0-9A-HJKMNP-TV-Z]{5}(-[0-9A-HJKMNP-TV-Z]{5}){3}$/);
  assert.equal(new Set(codes).size, codes.length);
  assert.equal(new Set(codes.join('').replaceAll('-', '')).size, 32);
});

Deno.test('a code is recognised as people type it', () => {
  const hash = hashRecoveryCode('7GQ2M-0XKD1-TR9WB-H5N3C');
  for (const typed of [
    ' 7gq2m 0xkd1 tr9wb h5n3c\n',
    '7GQ2MOXKDlTR9WBH5N3C',
    '“7GQ2M–0XKDI–TR9WB–H5N3C”',
    '７ＧＱ２Ｍー０ＸＫＤ１ーＴＲ９ＷＢーＨ５Ｎ３Ｃ',
  ]) {
    assert.equal(hashRecoveryCode(typed), hash, typed);
  }
  assert.notEqual(hashRecoveryCode('7GQ2M-0XKD1-TR9WB-H5N3D'), hash);
});
