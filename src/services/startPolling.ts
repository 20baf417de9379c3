import type { Unsubscribe } from './types';

interface PollingOptions<Value> {
  /** The pause between one result and the next request. */
  intervalMs: number;
  /** `signal` is aborted when the polling stops. */
  fetchValue: (signal: AbortSignal) => Promise<Value>;
  onValue?: (value: Value) => void;
}

/** Fetches at once, then repeatedly. `onValue` is never called after the returned function. */
export function startPolling<Value>({
  intervalMs,
  fetchValue,
  onValue,
}: PollingOptions<Value>): Unsubscribe {
  const cancellation = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function pollValue(): Promise<void> {
    const value = await fetchValue(cancellation.signal);
    if (cancellation.signal.aborted) return;
    timer = setTimeout(() => void pollValue(), intervalMs);
    onValue?.(value);
  }

  void pollValue();
  return () => {
    cancellation.abort();
    clearTimeout(timer);
  };
}
