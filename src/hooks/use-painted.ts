import { startTransition, useEffect, useState } from 'react';
import { afterPaint } from './after-paint';

/** False until the screen has been drawn once, for parts that it should not wait for. */
export function usePainted(): boolean {
  const [painted, setPainted] = useState(false);
  useEffect(() => afterPaint(() => startTransition(() => setPainted(true))), []);
  return painted;
}
