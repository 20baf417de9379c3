import { z } from 'zod';

export const computerAddressSchema = z.object({
  /** A host name or an IP address; IPv6 without brackets. */
  host: z.string(),
  port: z.int(),
  link: z.enum(['wifi', 'usb']),
});
export type ComputerAddress = z.infer<typeof computerAddressSchema>;

export type Link = ComputerAddress['link'];
export type PreferredLink = 'auto' | Link;

export function formatAddress({ host, port }: ComputerAddress): string {
  return host.includes(':') ? `[${host}]:${port}` : `${host}:${port}`;
}

/** Keeps the first occurrence of each address. */
export function deduplicateAddresses(addresses: ComputerAddress[]): ComputerAddress[] {
  const keys = addresses.map(formatAddress);
  return addresses.filter((address, index) => keys.indexOf(formatAddress(address)) === index);
}
