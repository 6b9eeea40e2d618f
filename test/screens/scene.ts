import type { App } from '../support/app';
import type { World } from '../support/world';

/**
 * A file named `<area>.scenes.ts` exports these by default. Each brings a new phone, in English and light,
 * to one state and leaves it there. The size, appearance and language are then changed around it.
 * The model really renders unless the scene tells it otherwise.
 */
export type Scenes = Record<string, (app: App, world: World) => Promise<unknown>>;
