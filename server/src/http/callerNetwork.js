import ipaddr from 'ipaddr.js';

const NETWORK_GROUPS = 4;

/** A caller's IPv4 address, or their IPv6 /64, all of which is theirs to use. */
export function callerNetwork({ ip = '' }) {
  // Some proxies add the port, which changes with every connection.
  const text = ip.replace(/^(?:\[(.+)\]|([\d.]+)):\d+$/, '$1$2');
  if (!ipaddr.isValid(text)) return 'unknown';
  const address = ipaddr.process(text);
  return String(address.parts?.slice(0, NETWORK_GROUPS) ?? address);
}
