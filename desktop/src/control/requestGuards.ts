import { randomBytes, timingSafeEqual } from 'node:crypto';
import type { IncomingMessage } from 'node:http';

import type { ControlAccess } from './types';

const SECRET_BYTE_COUNT = 32;

export const SECURITY_HEADERS = {
  'Content-Security-Policy':
    "default-src 'self'; img-src 'self' data:; base-uri 'none'; form-action 'none'; frame-ancestors 'none'",
  'Cross-Origin-Opener-Policy': 'same-origin',
  'Cross-Origin-Resource-Policy': 'same-origin',
  'X-Content-Type-Options': 'nosniff',
  'X-Frame-Options': 'DENY',
  'Cache-Control': 'no-store',
};

export function createSecret(): string {
  return randomBytes(SECRET_BYTE_COUNT).toString('base64url');
}

/** The `Host` check stops DNS rebinding. Navigations and same-origin GETs have no `Origin`. */
export function isSameOrigin({ headers }: IncomingMessage, { origin }: ControlAccess): boolean {
  return `http://${headers.host}` === origin && (headers.origin ?? origin) === origin;
}

export function isValidToken(candidate: unknown, { token }: ControlAccess): boolean {
  if (typeof candidate !== 'string') return false;
  const candidateBytes = Buffer.from(candidate);
  const tokenBytes = Buffer.from(token);
  return candidateBytes.length === tokenBytes.length && timingSafeEqual(candidateBytes, tokenBytes);
}
