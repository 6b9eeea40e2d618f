import type * as Native from './connectivity';

// NetInfo listens to navigator.connection where that exists, and not every browser updates it.
const EVENT_NAMES = ['online', 'offline'];

export const isOnline: typeof Native.isOnline = async () => navigator.onLine;

export const watchConnection: typeof Native.watchConnection = (listener) => {
  const reportStatus = (): void => listener(navigator.onLine);
  reportStatus();
  EVENT_NAMES.forEach((name) => window.addEventListener(name, reportStatus));
  return () => EVENT_NAMES.forEach((name) => window.removeEventListener(name, reportStatus));
};
