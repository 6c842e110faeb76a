import { BlockList, isIPv6 } from 'node:net';

const familyOf = (address: string): 'ipv4' | 'ipv6' => (isIPv6(address) ? 'ipv6' : 'ipv4');

/** Takes IP addresses and CIDR ranges. */
export function addressMatcher(ranges: readonly string[]): (address: string) => boolean {
  const list = new BlockList();
  for (const range of ranges) {
    const [network = '', prefix] = range.split('/');
    if (prefix) list.addSubnet(network, Number(prefix), familyOf(network));
    else list.addAddress(network, familyOf(network));
  }
  return (address) => list.check(address, familyOf(address));
}

const isLoopbackAddress = addressMatcher(['127.0.0.0/8', '::1']);

export function withoutBrackets(host: string): string {
  return host.replace(/^\[(.*)\]$/, '$1');
}

export function isLoopback(host: string): boolean {
  return host === 'localhost' || isLoopbackAddress(withoutBrackets(host));
}
