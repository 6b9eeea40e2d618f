import { watchConnection } from './connectivity';

export { isOnline, watchConnection } from './connectivity';

export function onReconnect(listener: () => void): () => void {
  let wasOnline = true;
  return watchConnection((online) => {
    const cameBack = online && !wasOnline;
    wasOnline = online;
    if (cameBack) listener();
  });
}
