/**
 * How the stand-in answers. Only `render` restyles the photo; the rest are for tests and benchmarks.
 * `instant` answers at once with a test card, and `square` with one of another size and aspect.
 * `hold` answers like `instant` once released. `stall` never answers.
 */
export const BEHAVIOURS = [
  'render',
  'instant',
  'square',
  'hold',
  'stall',
  'fail',
  'refuse',
  'empty',
] as const;

export type Behaviour = (typeof BEHAVIOURS)[number];

export interface ImageModelState {
  behaviour: Behaviour;
  /** Edits asked for with the right key and fields. */
  calls: number;
  /** Calls that are waiting under `hold`. */
  held: number;
  lastPrompt: string | null;
}

export interface ImageModelControl {
  setBehaviour(behaviour: Behaviour): Promise<void>;
  /** Answers every call that is being held. */
  release(): Promise<void>;
  state(): Promise<ImageModelState>;
}

/** Steers a running stand-in from any process on the same computer. */
export function controlImageModel(url: string): ImageModelControl {
  async function call(method: string, path: string): Promise<ImageModelState> {
    const response = await fetch(`${url}/control/${path}`, { method });
    if (!response.ok) throw new Error(`The image model's stand-in answered ${response.status} to ${path}`);
    return response.json();
  }
  return {
    setBehaviour: async (behaviour) => void (await call('PUT', `behaviour/${behaviour}`)),
    release: async () => void (await call('POST', 'release')),
    state: () => call('GET', 'state'),
  };
}
