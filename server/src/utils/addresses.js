// The address that a request counts against in rate limits, when nobody is signed in.
import ipaddr from 'ipaddr.js';

const NETWORK_PARTS = 4;

/** One IPv6 subscriber can call from any address in a /64, so that network counts as one caller. */
export function addressOf({ ip }) {
  if (!ipaddr.IPv6.isValid(ip ?? '')) return ip;
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv6' ? `${address.parts.slice(0, NETWORK_PARTS)}` : `${address}`;
}
