import { isPortInUse } from '../launcher/addresses';
import { readSettings } from '../launcher/settings';
import { connectStack, DEFAULT_PORT, startStack, type StackControls, type StackOptions } from '../stack';

const PORTS_PER_STACK = 10;
const MOST_STACKS = 6;
/** Below the range that systems lend to outgoing connections, where Supabase's usual port lies. */
const QUIET_PORTS = 24300;

/** Null when another Forelock command has its stand-ins on those ports. */
function startUnlessTaken(options: StackOptions): Promise<StackControls | null> {
  return startStack(options).catch((error: Error) => {
    if ((error.cause as NodeJS.ErrnoException | undefined)?.code === 'EADDRINUSE') return null;
    throw error;
  });
}

/**
 * The local stack that the settings name, joining `npm start` if that has it. Where they name none, a stack
 * of this command's own, so that it and others can start and stop as they please.
 */
export async function openStack(threads: number): Promise<StackControls> {
  const { backend, stack } = readSettings();
  if (backend.kind === 'hosted') {
    throw new Error(
      'The settings name a hosted Supabase project, which takes try-ons only from the app on a real phone.\n' +
        'Remove its URL and key from the environment and .env to use a local stack.',
    );
  }

  const options = { ...stack, threads, onStep: (step: string) => console.log(`${step}…`) };
  if (backend.anonKey)
    return (await startUnlessTaken({ ...options, port: backend.port })) ?? connectStack(backend.port);

  const base = backend.port === DEFAULT_PORT ? QUIET_PORTS : backend.port;
  for (let place = 1; place <= MOST_STACKS; place++) {
    const port = base + place * PORTS_PER_STACK;
    const started = !(await isPortInUse(port)) && (await startUnlessTaken({ ...options, port }));
    if (started) return started;
  }
  throw new Error(
    'There is no free port for another local stack. Set FORELOCK_STACK_PORT to look elsewhere.',
  );
}
