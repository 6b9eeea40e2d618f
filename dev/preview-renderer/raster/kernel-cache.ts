/**
 * V8 discards a closure's optimised code once no instance of the closure is alive, so every render would
 * recompile some 200 per-pixel kernels. Keeping one instance of each prevents that.
 */
type Kernel = (index: number, x: number, y: number) => number;

const kernelsBySource = new Map<string, Kernel>();
let isCaching = false;

/** Does nothing outside `runWithKernelCaching`. */
export function cacheKernel(kernel: Kernel): void {
  if (isCaching) kernelsBySource.set(kernel.toString(), kernel);
}

/** A cached kernel keeps the pixels that it closes over in memory, so `task` must never read a user's photo. */
export async function runWithKernelCaching(task: () => Promise<unknown>): Promise<void> {
  isCaching = true;
  try {
    await task();
  } finally {
    isCaching = false;
  }
}
