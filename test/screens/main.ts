// npm run screens -- [AREA...] [--only REGEXP] [--phone] [--audit] [--out DIR]
import { mkdir, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { ensureChromium } from '../support/prerequisites';
import { resetStack } from '../support/reset-stack';
import { startWorld } from '../support/world';
import { capture, VARIANTS } from './capture';
import { contactSheet } from './contact-sheet';
import type { Scenes } from './scene';

const SHOTS_A_SHEET = 4;

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    only: { type: 'string', default: '' },
    phone: { type: 'boolean' },
    audit: { type: 'boolean', default: false },
    out: { type: 'string', default: 'out/screens' },
  },
});
const variants = values.phone ? VARIANTS.slice(0, 1) : VARIANTS;
const allAreas = (await readdir(import.meta.dirname)).flatMap(
  (file) => file.match(/^(.+)\.scenes\.ts$/)?.[1] ?? [],
);

ensureChromium();
const world = await startWorld();
try {
  await mkdir(join(values.out, 'sheets'), { recursive: true });
  for (const area of positionals.length > 0 ? positionals : allAreas) {
    const scenes: Scenes = (await import(`./${area}.scenes.ts`)).default;
    const firstShots: string[] = [];
    for (const [scene, arrange] of Object.entries(scenes).filter(([scene]) => scene.match(values.only))) {
      const name = `${area}-${scene}`;
      const app = await world.newApp({ deviceScaleFactor: values.phone ? 2 : 1 });
      const findings: string[] = [];
      app.page.on('pageerror', ({ message }) => findings.push(`uncaught: ${message}`));
      try {
        await resetStack(world.stack, 'render');
        await arrange(app, world);
        const shots = variants.map((variant) => join(values.out, variant.name, `${name}.png`));
        for (const [index, variant] of variants.entries()) {
          findings.push(...(await capture(app.page, variant, shots[index], values.audit)));
        }
        firstShots.push(shots[0]);
        if (shots.length > 1)
          await contactSheet(shots, shots.length / 2, join(values.out, 'sheets', `${name}.png`));
      } catch (error) {
        findings.push(`failed: ${error}`);
        await app.page.screenshot({ path: join(values.out, 'failed', `${name}.png`) });
      }
      await app.page.context().close();
      console.log([name, ...findings].join('\n  '));
      if (findings.length > 0) process.exitCode = 1;
    }
    for (let from = 0; from < firstShots.length; from += SHOTS_A_SHEET) {
      const path = join(values.out, `${area}-${from / SHOTS_A_SHEET + 1}.png`);
      await contactSheet(firstShots.slice(from, from + SHOTS_A_SHEET), SHOTS_A_SHEET, path);
    }
  }
  console.log(`The pictures are in ${values.out}`);
} finally {
  await world.close();
}
