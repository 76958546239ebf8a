import { networkInterfaces } from 'node:os';

// Containers, virtual machines and VPNs add interfaces that a phone cannot reach.
const VIRTUAL_INTERFACE_PATTERN = /^(docker|br-|bridge|veth|virbr|vmnet|vboxnet|u?tun|tailscale|wg)/i;

/** Returns this machine's IPv4 address on the local network. */
export function findLanAddress(interfaces = networkInterfaces()) {
  const assignment = Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([_name, assignments]) => assignments)
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!assignment) throw new Error('This machine is on no network. Join the phone’s Wi-Fi, or set LAN_ADDRESS.');
  return assignment.address;
}
