/** Time for a screen that has just mounted to draw its pictures and finish its transition. */
const SETTLE_MS = 300;

/** Starts work that would hold up the first screen, once that is drawn. Returns the way to call it off. */
export function afterPaint(work: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const frame = requestAnimationFrame(() => {
    timer = setTimeout(work, SETTLE_MS);
  });
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}
