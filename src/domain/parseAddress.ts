import { DEFAULT_PORT } from '@nibwire/protocol';
import * as z from 'zod';

import type { ComputerAddress } from './address';

export type AddressError = 'empty' | 'invalidHost' | 'invalidPort';

const HOST_AND_PORT_PATTERN = /^(?:\[(.+)\]|([^:]*))(?::(.*))?$/;

// A name of only digits and dots is a mistyped IPv4 address.
const hostSchema = z.union([z.ipv4(), z.ipv6(), z.hostname().regex(/[a-z]/)]);
const portSchema = z.string().regex(/^\d+$/).transform(Number).pipe(z.int().min(1).max(65_535));

/** Parses an address as a user types or pastes it: the scheme, port and path are optional. */
export function parseAddress(text: string): { address: ComputerAddress } | { error: AddressError } {
  const authority = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/。/g, '.')
    .replace(/\s*([.:])\s*/g, '$1')
    .trim()
    .replace(/^[a-z]+:\/\//, '')
    .replace(/\/.*$/, '');
  if (authority === '') return { error: 'empty' };

  const { host, port = String(DEFAULT_PORT) } = splitAuthority(authority);
  if (!hostSchema.safeParse(host).success) return { error: 'invalidHost' };
  const parsedPort = portSchema.safeParse(port);
  if (!parsedPort.success) return { error: 'invalidPort' };
  return { address: { host, port: parsedPort.data, link: 'wifi' } };
}

function splitAuthority(authority: string): { host: string; port?: string } {
  if (z.ipv6().safeParse(authority).success) return { host: authority };
  const [, bracketedHost, plainHost, port] = HOST_AND_PORT_PATTERN.exec(authority) ?? [];
  return { host: bracketedHost ?? plainHost ?? '', port };
}
