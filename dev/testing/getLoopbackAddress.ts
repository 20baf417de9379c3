import type { ComputerAddress, Link } from '@/domain/address';

export function getLoopbackAddress(port: number, link: Link = 'wifi'): ComputerAddress {
  return { host: '127.0.0.1', port, link };
}
