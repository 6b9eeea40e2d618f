import { once } from 'node:events';
import { connect } from 'node:net';
import { networkInterfaces } from 'node:os';

export const LOOPBACK = '127.0.0.1';

const LOOPBACK_NAME = /^(localhost|127(\.\d+){3}|\[::1\]|0\.0\.0\.0)$/;
const SELF_ASSIGNED = '169.254.';

/** Containers, virtual machines and VPNs, whose networks a phone is not on. */
const VIRTUAL_INTERFACE =
  /^(docker|br-|bridge|veth|virbr|vboxnet|virtualbox|vmnet|vmware|u?tun|tap|wg|tailscale)/i;

export function isThisComputer(hostname: string): boolean {
  const own = Object.values(networkInterfaces()).flat();
  return LOOPBACK_NAME.test(hostname) || own.some((entry) => entry?.address === hostname);
}

/** The address at which a phone on the same network finds this computer, if it is on one. */
export function lanAddress(interfaces = networkInterfaces()): string | undefined {
  return Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL_INTERFACE.test(name))
    .flatMap(([, entries = []]) => entries)
    .find(
      ({ family, internal, address }) => family === 'IPv4' && !internal && !address.startsWith(SELF_ASSIGNED),
    )?.address;
}

export async function isPortInUse(port: number): Promise<boolean> {
  const socket = connect(port, LOOPBACK);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}
