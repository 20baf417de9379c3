import type { Socket } from 'node:net';

/** A slow link delivers a large write in segments, not all at its end. */
const SEGMENT_BYTE_COUNT = 1_460;

export interface LinkShape {
  bitsPerSecond: number;
  /** One way; a round trip takes twice as long. */
  delayMs: number;
}

/** One direction of a proxied connection. */
export class ProxyPipe {
  /** `data` is null for the end of the stream. */
  private readonly queue: { data: Buffer | null; dueMs: number }[] = [];
  private busyUntilMs = 0;
  private isStalled = false;
  private timer: NodeJS.Timeout | undefined;

  constructor(
    source: Socket,
    private readonly destination: Socket,
    private readonly getShape: () => LinkShape | null,
  ) {
    source.on('data', (data) => this.enqueueData(data));
    source.on('error', () => source.destroy());
    source.on('close', () => {
      this.queue.push({ data: null, dueMs: 0 });
      this.flushQueue();
    });
    destination.on('close', () => clearTimeout(this.timer));
  }

  setStalled(isStalled: boolean): void {
    this.isStalled = isStalled;
    this.flushQueue();
  }

  destroy(): void {
    this.destination.destroy();
  }

  private enqueueData(data: Buffer): void {
    const shape = this.getShape();
    if (shape) this.enqueueSegments(data, shape);
    else this.queue.push({ data, dueMs: 0 });
    this.flushQueue();
  }

  private enqueueSegments(data: Buffer, { bitsPerSecond, delayMs }: LinkShape): void {
    for (let offset = 0; offset < data.length; offset += SEGMENT_BYTE_COUNT) {
      const segment = data.subarray(offset, offset + SEGMENT_BYTE_COUNT);
      const transmissionMs = (segment.length * 8 * 1_000) / bitsPerSecond;
      this.busyUntilMs = Math.max(this.busyUntilMs, performance.now()) + transmissionMs;
      this.queue.push({ data: segment, dueMs: this.busyUntilMs + delayMs });
    }
  }

  private flushQueue(): void {
    clearTimeout(this.timer);
    if (this.isStalled || !this.destination.writable) return;
    for (let next = this.queue[0]; next; next = this.queue[0]) {
      const remainingMs = next.dueMs - performance.now();
      if (remainingMs > 0) {
        this.timer = setTimeout(() => this.flushQueue(), Math.ceil(remainingMs));
        return;
      }
      this.queue.shift();
      if (next.data) this.destination.write(next.data);
      else this.destination.end();
    }
  }
}
