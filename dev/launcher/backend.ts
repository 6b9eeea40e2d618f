import type { Command } from '../commands/run-command';
import { startStack } from '../stack';
import { startPhoneRelay } from './phone-relay';
import type { Settings } from './settings';
import { step } from './terminal';

/** Within the ten ports that a stack takes. */
const RELAY_PORT_OFFSET = 7;

/** What the app is told of its server. All three are empty when it has none. */
export interface AppBackend {
  webUrl: string;
  phoneUrl: string;
  anonKey: string;
  summary: string;
  warning?: string;
}

function hosted(url: string, anonKey: string): AppBackend {
  return {
    webUrl: url,
    phoneUrl: url,
    anonKey,
    summary: `${url} (hosted)`,
    warning:
      'A hosted project cannot reach the stand-ins, and refuses the fake attestation and receipts of a\n' +
      'development build. Browsing and the balance work. Try-ons there need a release build on a real phone.',
  };
}

function none(reason: string): AppBackend {
  return {
    webUrl: '',
    phoneUrl: '',
    anonKey: '',
    summary: 'none',
    warning: `${reason}\nUntil that is put right the app can be browsed, but try-ons are unavailable.`,
  };
}

export async function startBackend(
  { backend, stack: options }: Settings,
  lanHost: string | undefined,
  { signal, onExit }: Command,
): Promise<AppBackend> {
  if (backend.kind === 'hosted') return hosted(backend.url, backend.anonKey);

  try {
    const stack = await startStack({ ...options, port: backend.port, onStep: step });
    onExit(stack.close);
    const relay = lanHost && (await startPhoneRelay(stack.port, stack.port + RELAY_PORT_OFFSET));
    if (relay) onExit(relay.close);

    const ownModel = options.settings?.IMAGE_MODEL_URL?.trim();
    // The first try-on would otherwise wait for the renderer's networks to load, and reports any fault itself.
    if (!ownModel) stack.model.warmUp().catch(() => undefined);
    return {
      webUrl: stack.url,
      phoneUrl: relay ? `http://${lanHost}:${relay.port}` : stack.url,
      anonKey: backend.anonKey ?? stack.anonKey,
      summary: `${stack.url} (local, with ${ownModel ? 'your image model' : 'the preview renderer'})`,
    };
  } catch (error) {
    signal.throwIfAborted();
    return none((error as Error).message);
  }
}
