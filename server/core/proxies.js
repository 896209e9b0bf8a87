import { BlockList, isIP } from 'node:net';

const familyOf = (address) => (isIP(address) === 6 ? 'ipv6' : 'ipv4');

/** Gives a test of whether an address is one of these proxies, each an address or a CIDR range. */
export function proxyTest(proxies = []) {
  const listed = new BlockList();
  for (const [address, prefix] of proxies.map((proxy) => proxy.split('/'))) {
    if (prefix) listed.addSubnet(address, Number(prefix), familyOf(address));
    else listed.addAddress(address, familyOf(address));
  }
  return (address = '') => listed.check(address, familyOf(address));
}

const entriesOf = (header) => header?.split(',').map((entry) => entry.trim()) ?? [];

/** What Fastify gives as `ip` and `protocol`, for a socket's handshake, which it never sees. */
export function callerOf({ socket, headers }, isProxy) {
  const hops = [...entriesOf(headers['x-forwarded-for']), socket.remoteAddress];
  const forwarded = isProxy(socket.remoteAddress) && entriesOf(headers['x-forwarded-proto']).at(-1);
  return {
    address: hops.findLast((hop) => !isProxy(hop)) ?? hops[0],
    isSecure: forwarded ? /^(https|wss)$/.test(forwarded) : Boolean(socket.encrypted),
  };
}
