import { formatPageUrl } from './controlClient';
import { createSecret } from './requestGuards';
import type { ControlAccess } from './types';

/**
 * Single-use links to the control page. The browser is started with one in place of the token,
 * because other users of the computer can read its command line.
 */
export class PageLinks {
  private readonly unusedCodes = new Set<string>();

  constructor(private readonly access: ControlAccess) {}

  createLink(): string {
    const code = createSecret();
    this.unusedCodes.add(code);
    return `${this.access.origin}/open/${code}`;
  }

  /** Returns the URL of the page, which has the token only on the first use of `code`. */
  redeemCode(code: string): string {
    return this.unusedCodes.delete(code) ? formatPageUrl(this.access) : this.access.origin;
  }
}
