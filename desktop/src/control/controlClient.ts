import type { ControlCommand } from './commands';
import type { ControlAccess } from './types';

const REQUEST_TIMEOUT_MS = 10_000;

/** Browsers do not send the fragment, so the token appears in no request line. */
export function formatPageUrl({ origin, token }: ControlAccess): string {
  return `${origin}/#${token}`;
}

export async function callControlApi(
  { origin, token }: ControlAccess,
  endpoint: 'commands' | 'page-links',
  body: object,
): Promise<Response> {
  const response = await fetch(`${origin}/api/${endpoint}`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`/api/${endpoint} returned status ${response.status}`);
  return response;
}

export async function sendControlCommand(
  access: ControlAccess,
  command: ControlCommand,
): Promise<void> {
  await callControlApi(access, 'commands', command);
}
