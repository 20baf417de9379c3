import * as z from 'zod';

const LINKS = ['wifi', 'usb'] as const;
export type Link = (typeof LINKS)[number];

export const PREFERRED_LINKS = ['auto', ...LINKS] as const;
export type PreferredLink = (typeof PREFERRED_LINKS)[number];

export const computerAddressSchema = z.object({
  /** A host name or an IP address; IPv6 without brackets. */
  host: z.string(),
  port: z.int(),
  link: z.enum(LINKS),
});
export type ComputerAddress = z.infer<typeof computerAddressSchema>;

export function formatAddress({ host, port }: ComputerAddress): string {
  return host.includes(':') ? `[${host}]:${port}` : `${host}:${port}`;
}

/** Keeps the first occurrence of each address. */
export function deduplicateAddresses(addresses: ComputerAddress[]): ComputerAddress[] {
  const keys = addresses.map(formatAddress);
  return addresses.filter((address, index) => keys.indexOf(formatAddress(address)) === index);
}
