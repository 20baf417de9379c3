import { clamp } from '@nibwire/protocol';

/** Under 2 MB/s with room for framing: the device's JavaScript thread decodes base64. */
const MAX_BYTES_PER_MS = 1_900;
const MIN_BYTES_PER_MS = 30;
/** Sending below the measured capacity keeps the link's queues empty. */
const CAPACITY_FRACTION = 0.9;
const MAX_QUEUE_DELAY_MS = 30;
/** A frame starts this long before its turn, so it is encoded while the previous one is sent. */
const LEAD_TIME_MS = 26;
/** Each capacity sample multiplies the weight of the earlier ones by this. */
const SAMPLE_DECAY = 0.85;
const ROUND_TRIP_SAMPLE_COUNT = 256;

interface SentMessage {
  frameId: number;
  byteCount: number;
  sentAtMs: number;
}

/** Measures what the link and the device carry, from acknowledgements, and paces the stream. */
export class FlowController {
  private readonly unacknowledgedMessages: SentMessage[] = [];
  private unacknowledgedByteCount = 0;
  private readonly roundTripsMs: number[] = [];
  private minRoundTripMs = 0;
  private lastAcknowledgement = { frameId: -1, receivedAtMs: -Infinity };
  private sampledByteCount = 0;
  private sampledDurationMs = 0;
  /** When everything sent so far has left at the paced rate. */
  private drainedAtMs = 0;

  getBytesPerMs(): number {
    if (this.sampledDurationMs === 0) return MAX_BYTES_PER_MS;
    const capacity = this.sampledByteCount / this.sampledDurationMs;
    return clamp(capacity * CAPACITY_FRACTION, MIN_BYTES_PER_MS, MAX_BYTES_PER_MS);
  }

  /** Returns the time until the next frame may start: Infinity until an acknowledgement arrives. */
  getSendDelayMs(nowMs: number): number {
    const windowMs = this.minRoundTripMs + MAX_QUEUE_DELAY_MS;
    if (this.unacknowledgedByteCount >= this.getBytesPerMs() * windowMs) return Infinity;
    return Math.max(this.drainedAtMs - LEAD_TIME_MS - nowMs, 0);
  }

  recordMessage(frameId: number, byteCount: number, nowMs: number): void {
    this.unacknowledgedMessages.push({ frameId, byteCount, sentAtMs: nowMs });
    this.unacknowledgedByteCount += byteCount;
    this.drainedAtMs = Math.max(this.drainedAtMs, nowMs) + byteCount / this.getBytesPerMs();
  }

  /** Ignores a `frameId` that is not the oldest unacknowledged message's. */
  recordAcknowledgement(frameId: number, nowMs: number): void {
    const message = this.unacknowledgedMessages[0];
    if (message?.frameId !== frameId) return;
    this.unacknowledgedMessages.shift();
    this.unacknowledgedByteCount -= message.byteCount;

    // When a message follows another through the link, the interval between their
    // acknowledgements is what the link and the device took for it, whatever the round trip.
    const previous = this.lastAcknowledgement;
    const isFirstOfFrame = previous.frameId !== frameId;
    const isLastOfFrame = this.unacknowledgedMessages[0]?.frameId !== frameId;
    const wasQueued = message.sentAtMs + this.minRoundTripMs < previous.receivedAtMs;
    // Other traffic shows as a wait between frames. A frame of one message is too small to time.
    if (!isFirstOfFrame || (wasQueued && !isLastOfFrame)) {
      this.recordCapacity(message.byteCount, nowMs - previous.receivedAtMs);
    } else {
      this.recordRoundTrip(nowMs - message.sentAtMs);
    }
    this.lastAcknowledgement = { frameId, receivedAtMs: nowMs };
  }

  private recordRoundTrip(roundTripMs: number): void {
    this.roundTripsMs.push(roundTripMs);
    if (this.roundTripsMs.length > ROUND_TRIP_SAMPLE_COUNT) this.roundTripsMs.shift();
    this.minRoundTripMs = Math.min(...this.roundTripsMs);
  }

  private recordCapacity(byteCount: number, durationMs: number): void {
    this.sampledByteCount = this.sampledByteCount * SAMPLE_DECAY + byteCount;
    this.sampledDurationMs = this.sampledDurationMs * SAMPLE_DECAY + durationMs;
  }
}
