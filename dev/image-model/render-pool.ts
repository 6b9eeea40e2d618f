import { Piscina } from 'piscina';

export interface RenderJob {
  photo: Uint8Array;
  prompt: string;
}

/** A picture, or why this request cannot have one. */
export type RenderOutcome = { jpeg: Uint8Array } | { code: string; message: string };

export interface RenderPool {
  render(job: RenderJob): Promise<RenderOutcome>;
  warmUp(): Promise<void>;
  close(): Promise<void>;
}

/** Worker threads that start on first use and then stay, with their networks loaded. */
export function createRenderPool(threads: number): RenderPool {
  let started: Piscina | undefined;

  function workers(): Piscina {
    started ??= new Piscina({
      filename: new URL('./worker-entry.js', import.meta.url).href,
      minThreads: threads,
      maxThreads: threads,
      // Rendering makes many short-lived arrays, and a roomy nursery collects them less often.
      resourceLimits: { maxYoungGenerationSizeMb: 96 },
    });
    return started;
  }

  return {
    render: (job) => workers().run(job, { name: 'render' }),
    warmUp: () => workers().run(undefined, { name: 'warmUp' }),
    close: async () => started?.destroy(),
  };
}
