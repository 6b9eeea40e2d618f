import assert from 'node:assert/strict';
import { relative } from 'node:path';
import { test } from 'node:test';
import { STYLES } from '@/catalogue/styles';
import { planTryOns } from './try-on-plan';

const plan = (line: string) => planTryOns(line.split(' '), '.');
const outputs = (line: string) =>
  plan(line).photos.flatMap(({ results }) => results.map(({ path }) => relative('.', path)));

test("one style writes each result under its photo's name", () => {
  assert.deepEqual(outputs('--style afro --out out a/me.png 自撮り.2.JPG'), [
    'out/me.jpg',
    'out/自撮り.2.jpg',
  ]);
});

test('several styles get a folder each', () => {
  assert.deepEqual(outputs('--style afro --style mullet --out out me.jpg'), [
    'out/afro/me.jpg',
    'out/mullet/me.jpg',
  ]);
  assert.equal(outputs('--style all --style afro --out out me.jpg').length, STYLES.length);
});

test('photos that share a name are numbered, and the user is told', () => {
  const line = '--style afro --out out a/me.jpg b/Me.png me-2.jpg';
  assert.deepEqual(outputs(line), ['out/me.jpg', 'out/Me-3.jpg', 'out/me-2.jpg']);
  assert.deepEqual(plan(line).renamings, [
    'b/Me.png shares its name with another photo, so it becomes Me-3.jpg.',
  ]);
});

test('a result never replaces an original', () => {
  assert.throws(
    () => plan('--style afro --out dev/samples dev/samples/bob-woman.jpg'),
    /would replace the photo/,
  );
});

test('names are taken as people type them, and a wrong one gets the choices', () => {
  assert.equal(plan('--style French_Bob --colour honey-blonde --out out me.jpg').colour, 'honeyBlonde');
  assert.throws(() => plan('--style wolf --out out me.jpg'), /no style "wolf".*wolf-cut/);
  assert.throws(() => plan('--style afro --colour green --out out me.jpg'), /no colour "green".*keep, black/);
  assert.throws(() => plan('--style afro me.jpg'), /--out is missing/);
});
