import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

const TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 50;

/** Calls `renderRouter` and restores real timers, which the file, image and SQLite mocks need. */
export function renderRoutes(routes: Parameters<typeof renderRouter>[0], initialUrl: string) {
  renderRouter(routes, { initialUrl });
  jest.useRealTimers();
}

/**
 * Returns the first truthy result of `getValue`. It waits inside `act`, so React flushes transitions at
 * once; under the library's `waitFor`, slow queries starve them.
 */
export async function waitUntil<T>(getValue: () => T): Promise<NonNullable<T>> {
  const deadline = Date.now() + TIMEOUT_MS;
  for (;;) {
    await act(() => new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS)));
    const value = getValue();
    if (value) return value;
    if (Date.now() > deadline) throw new Error(`${getValue} was still falsy after ${TIMEOUT_MS} ms.`);
  }
}

export const findText = (text: string | RegExp) => waitUntil(() => screen.queryAllByText(text)[0]);

export async function pressButton(name: string) {
  const button = await waitUntil(() => screen.queryByRole('button', { name, disabled: false }));
  await act(async () => void fireEvent.press(button));
}
