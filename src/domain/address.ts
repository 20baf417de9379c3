export type Link = 'wifi' | 'usb';
export type PreferredLink = 'auto' | Link;

export interface ComputerAddress {
  /** A host name or an IP address; IPv6 without brackets. */
  host: string;
  port: number;
  link: Link;
}

export function formatAddress({ host, port }: ComputerAddress): string {
  return host.includes(':') ? `[${host}]:${port}` : `${host}:${port}`;
}

/** Keeps the first occurrence of each address. */
export function deduplicateAddresses(addresses: ComputerAddress[]): ComputerAddress[] {
  const keys = addresses.map(formatAddress);
  return addresses.filter((address, index) => keys.indexOf(formatAddress(address)) === index);
}
