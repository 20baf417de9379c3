import type { Logger } from 'pino';

/** Returns the result of `action`, or null when it throws. */
export type RunGuarded = <Result>(operation: string, action: () => Result) => Result | null;

/** Logs an operation's error once, however often it repeats: pen injection runs at 240 Hz. */
export function createErrorGuard(logger: Logger): RunGuarded {
  const lastErrors = new Map<string, string>();
  return (operation, action) => {
    try {
      return action();
    } catch (error) {
      if (lastErrors.get(operation) !== String(error)) {
        logger.error({ err: error }, `${operation} failed`);
      }
      lastErrors.set(operation, String(error));
      return null;
    }
  };
}
