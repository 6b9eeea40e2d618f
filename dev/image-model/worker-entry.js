// A worker thread does not inherit the TypeScript loader of the process that starts it.
import { register } from 'tsx/esm/api';

register();

export const { render, warmUp } = await import('./worker.ts');
