import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

let configured = false;

function netInfo(): typeof NetInfo {
  // Left alone, NetInfo polls a Google address, and nothing may leave the device before consent.
  if (!configured) NetInfo.configure({ reachabilityShouldRun: () => false });
  configured = true;
  return NetInfo;
}

/** An unknown state counts as online, so that the request gets its chance. */
function isConnected(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export async function isOnline(): Promise<boolean> {
  // What NetInfo remembers can be stale after time in the background.
  return isConnected(await netInfo().refresh());
}

/** Reports the connection now and at each change, until the returned function is called. */
export function watchConnection(listener: (online: boolean) => void): () => void {
  return netInfo().addEventListener((state) => listener(isConnected(state)));
}
