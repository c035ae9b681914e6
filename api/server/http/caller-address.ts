import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

const IPV6_NETWORK_BYTES = 8;

/** The address that rates are counted by. An IPv6 subscriber has a whole /64 to choose from. */
export function callerAddress({ ip = '' }: Request): string {
  if (!ipaddr.isValid(ip)) return ip;
  return ipaddr.process(ip).toByteArray().slice(0, IPV6_NETWORK_BYTES).join('.');
}
