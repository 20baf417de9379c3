/** A failure that the user can fix. `message` names the cause and the fix; no stack is printed. */
export class StartupError extends Error {}

export function createStorageError(path: string, cause: unknown): StartupError {
  return new StartupError(
    `Nibwire cannot use ${path}. Check its permissions and the free disk space. ${String(cause)}`,
  );
}
