import { utf8ToBytes } from '@noble/hashes/utils.js';

const encodedNames = new Map<string, Uint8Array>();

/** Each result is cached and shared, so `event` must be one of the protocol's own names. */
export function encodeEventName(event: string): Uint8Array {
  const bytes = encodedNames.get(event) ?? utf8ToBytes(event);
  encodedNames.set(event, bytes);
  return bytes;
}
