import assert from 'node:assert/strict';

import catalogue from '../_shared/catalogue.json' with { type: 'json' };
import { MAX_PROMPT_HINTS_LENGTH } from '../_shared/contract/limits.ts';
import { buildPrompt, findStyle } from './prompt.ts';

const [anyStyle] = Object.values(catalogue);

Deno.test("every style's prompt gives its name, hints and features, and what must stay", () => {
  for (const [id, { name, promptHints, features }] of Object.entries(catalogue)) {
    const prompt = buildPrompt(findStyle(id)!, 'keep');
    for (const part of [`"${name}"`, promptHints, ...Object.values(features)])
      assert.ok(prompt.includes(part), id);
    assert.match(
      prompt,
      /^Change only .* Length: (very short|short|medium|long)\. .*Keep everything else .*face/,
    );
    assert.ok(promptHints.length <= MAX_PROMPT_HINTS_LENGTH, id);
  }
});

Deno.test('the colour is named only when it is to change', () => {
  assert.match(buildPrompt(anyStyle, 'copper'), /Colour the hair bright copper\./);
  assert.doesNotMatch(buildPrompt(anyStyle, 'copper'), /own hair colour/);
  assert.match(buildPrompt(anyStyle, 'keep'), /Keep their own hair colour\./);
});

Deno.test('only catalogue ids are styles', () => {
  for (const id of ['', 'constructor', '__proto__']) assert.equal(findStyle(id), undefined);
});
