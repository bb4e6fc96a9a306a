import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

/** Returns the client's IPv4 address, or its IPv6 /64, all of which one subscriber controls. */
export function getClientNetwork({ ip }: Pick<FastifyRequest, 'ip'>): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  if (address.kind() === 'ipv4') return address.toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${ip}/64`).toString();
}
