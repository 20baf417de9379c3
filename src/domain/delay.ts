export const DELAY_PING_COUNT = 20;
const DELAY_STEP_MS = 5;

/** Half the median of the last DELAY_PING_COUNT round trips, rounded to 5 ms; null without any. */
export function calculateDelayMs(roundTripsMs: readonly number[]): number | null {
  const sortedMs = roundTripsMs.slice(-DELAY_PING_COUNT).sort((first, second) => first - second);
  const lowerMs = sortedMs[Math.floor((sortedMs.length - 1) / 2)];
  const upperMs = sortedMs[Math.floor(sortedMs.length / 2)];
  if (lowerMs === undefined || upperMs === undefined) return null;
  const medianMs = (lowerMs + upperMs) / 2;
  return Math.round(medianMs / 2 / DELAY_STEP_MS) * DELAY_STEP_MS;
}
