import { once } from 'node:events';
import { runCommand } from '../commands/run-command';
import { isPortInUse, lanAddress } from './addresses';
import { startBackend } from './backend';
import { bundleWebApp, runExpo } from './expo';
import { readSettings } from './settings';
import { showReady, step } from './terminal';

await runCommand(async (command) => {
  const { signal } = command;
  const settings = readSettings();
  const { appPort: port, lanHost = lanAddress() } = settings;
  if (await isPortInUse(port)) {
    throw new Error(`Port ${port} is in use. Stop what is running there, or set PORT to another.`);
  }

  const backend = await startBackend(settings, lanHost, command);
  signal.throwIfAborted();

  step('Starting Expo and bundling the app, which takes a minute the first time');
  const running = Promise.race([
    runExpo({ port, lanHost, backend, args: process.argv.slice(2) }, command),
    once(signal, 'abort'),
  ]);
  // Expo reports a bundle that fails, and builds it again after the next edit.
  await Promise.race([bundleWebApp(port, signal).catch(() => undefined), running]);
  signal.throwIfAborted();

  showReady(port, lanHost, backend);
  await running;
});
