const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const EXIT_INTERRUPTED = 130;

export interface Command {
  /** Aborted by Ctrl-C. */
  signal: AbortSignal;
  /** Stops something that the command started, however it ends. */
  onExit: (stop: () => unknown) => void;
}

function report(error: unknown): void {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}

/** Runs a command to its end, says why if it failed, and stops what it started, the latest first. */
export async function runCommand(main: (command: Command) => Promise<void>): Promise<never> {
  const interruption = new AbortController();
  const stops: (() => unknown)[] = [];
  // npm passes Ctrl-C on, so it arrives twice, and the second must not cut the clearing up short.
  for (const name of STOP_SIGNALS) process.on(name, () => interruption.abort());
  // The terminal has been closed, or the pipe.
  process.stdout.on('error', () => interruption.abort());

  const { signal } = interruption;
  await main({ signal, onExit: (stop) => stops.unshift(stop) }).catch(
    (error) => signal.aborted || report(error),
  );
  if (signal.aborted) console.log('\nStopping…');
  for (const stop of stops) await Promise.resolve().then(stop).catch(report);
  process.exit(signal.aborted ? EXIT_INTERRUPTED : process.exitCode);
}
