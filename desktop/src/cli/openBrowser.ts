import { once } from 'node:events';

import open from 'open';

/** A computer without a browser launcher gets a message, and the companion keeps running. */
export async function openBrowser(url: string): Promise<void> {
  try {
    await once(await open(url), 'spawn');
  } catch {
    console.log('Could not open your browser. Paste the control page address into it.');
  }
}
