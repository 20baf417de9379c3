import type { ControlAccess } from '../../src/control/types';

const TOKEN_STORAGE_KEY = 'token';

/** Moves the token out of the address bar, where a screenshot shows it, and keeps it for reloads. */
export function readAccess(): ControlAccess {
  if (location.hash) {
    sessionStorage.setItem(TOKEN_STORAGE_KEY, location.hash.slice(1));
    history.replaceState(null, '', location.pathname);
  }
  return { origin: location.origin, token: sessionStorage.getItem(TOKEN_STORAGE_KEY) ?? '' };
}
