// npm run model:check
import { once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import { basename, dirname } from 'node:path';
import { settingsFrom } from '../../supabase/functions/_shared/settings';
import { imageModelFrom, type ImageModel } from '../../supabase/functions/generate/image-model';
import { runCommand, type Command } from '../commands/run-command';
import { startImageModel } from '../image-model/server';
import { loadEnvFiles } from '../launcher/settings';
import { checkPhoto, type PhotoResult } from './check-photo';
import { parseOptions, USAGE } from './options';
import { renderReport } from './report';
import { listFailures, summariseResults } from './summary';

function parseModelSettings(values: Record<string, string | undefined>): ImageModel {
  return imageModelFrom(settingsFrom((name) => values[name]));
}

/** The model that the settings name, or else the stand-in on a free port. */
async function openModel({ onExit }: Command): Promise<{ model: ImageModel; label: string }> {
  const environment = loadEnvFiles();
  if (environment.IMAGE_MODEL_URL?.trim()) {
    const model = parseModelSettings(environment);
    // Only the host is shown, because a URL can carry credentials.
    return { model, label: `${model.name ?? 'the default model'} at ${new URL(model.endpoint).host}` };
  }

  const standIn = await startImageModel({ port: 0 });
  onExit(standIn.close);
  await standIn.warmUp();
  return {
    model: parseModelSettings({ IMAGE_MODEL_URL: standIn.url, IMAGE_MODEL_KEY: standIn.key }),
    label: 'the preview renderer (IMAGE_MODEL_URL is not set)',
  };
}

async function checkModel(command: Command): Promise<void> {
  const args = process.argv.slice(2);
  if (args.includes('--help')) return console.log(USAGE);

  // npm runs scripts from the project root. INIT_CWD is where the command was typed.
  const options = parseOptions(args, process.env.INIT_CWD ?? '.');
  await mkdir(dirname(options.reportPath), { recursive: true });
  const { model, label } = await openModel(command);
  console.log(`Model: ${label}. Requests: ${options.photoPaths.length * options.styles.length}.`);

  const results: PhotoResult[] = [];
  for (const path of options.photoPaths) {
    console.log(`Checking ${basename(path)}…`);
    const result = await checkPhoto(model, path, options);
    results.push(result);
    for (const failure of listFailures(result)) {
      console.error(`✗ ${failure}`);
      process.exitCode = 1;
    }
    // Rewritten after each photo, so that an interrupted run keeps the results already paid for.
    await writeFile(options.reportPath, await renderReport(label, results));
  }
  console.log([...summariseResults(results), `Wrote ${options.reportPath}`].join('\n'));
}

await runCommand(async (command) => {
  // The model client takes no abort signal, so Ctrl-C abandons the request in flight.
  await Promise.race([checkModel(command), once(command.signal, 'abort')]);
});
