import type { Unsubscribe } from './types';

interface PollingOptions<Value> {
  /** The pause between one result and the next request. */
  intervalMs: number;
  fetchValue: () => Promise<Value>;
  onValue: (value: Value) => void;
}

/** Fetches at once, then repeatedly. `onValue` is never called after the returned function. */
export function startPolling<Value>({
  intervalMs,
  fetchValue,
  onValue,
}: PollingOptions<Value>): Unsubscribe {
  let isStopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function pollValue(): Promise<void> {
    const value = await fetchValue();
    if (isStopped) return;
    timer = setTimeout(() => void pollValue(), intervalMs);
    onValue(value);
  }

  void pollValue();
  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
}
