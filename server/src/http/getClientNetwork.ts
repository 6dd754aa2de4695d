import ipaddr from 'ipaddr.js';

/**
 * The subject of a limit per address: an IPv4 address, or the /64 of an IPv6 one, all of which one subscriber controls.
 * `address` is undefined once the client has disconnected, and a proxy's header can hold any text.
 */
export function getClientNetwork(address = 'disconnected'): string {
  if (!ipaddr.isValid(address)) return address;
  const parsedAddress = ipaddr.process(address);
  if (!(parsedAddress instanceof ipaddr.IPv6)) return parsedAddress.toString();
  return new ipaddr.IPv6([...parsedAddress.parts.slice(0, 4), 0, 0, 0, 0]).toString();
}
