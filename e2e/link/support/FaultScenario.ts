import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { jest } from '@jest/globals';
import type { KeyCode, PenPhase } from '@nibwire/protocol';

import { waitForSessionState } from '../../../dev/testing/connectClient';
import { createPenMessage } from '../../../dev/testing/createPenMessage';
import type { TestSession } from '../../../dev/testing/startTestSession';

const CLOCK_STEP_MS = 250;

/** Enough turns of the event loop for a round trip through the proxy. */
const ROUND_TRIP_TURN_COUNT = 6;

interface SampleRecord {
  sentAtMs: number;
  /** null when the app was not streaming. */
  linkId: number | null;
  deliveredAtMs: number | null;
}

/** Plays the user and the network in one session, on Jest's fake clock. */
export class FaultScenario {
  /** A sample's `timestamp` is its index here. */
  readonly samples: SampleRecord[] = [];
  readonly deliveredIndexes: number[] = [];
  /** Changes whenever the app loses its link. */
  linkId = 0;
  private readonly releaseFunctions: (() => void)[] = [];
  private readonly unsubscribeFunctions: (() => void)[];

  constructor(readonly session: TestSession) {
    this.unsubscribeFunctions = [
      session.companion.events.on('input', ({ event, payload }) => {
        if (event === 'pen') {
          payload.samples.forEach(({ timestamp }) => this.recordDelivery(timestamp));
        }
      }),
      session.controller.events.on('change', ({ state }) => {
        if (state !== 'streaming') this.linkId += 1;
      }),
    ];
  }

  async start(): Promise<void> {
    this.session.controller.connect(this.session.target);
    await waitForSessionState(this.session.controller, 'streaming');
  }

  sendPen(phases: PenPhase[]): void {
    const { state, source } = this.session.controller.getSnapshot();
    const samples = phases.map((phase) => {
      const linkId = state === 'streaming' ? this.linkId : null;
      const record = { sentAtMs: performance.now(), linkId, deliveredAtMs: null };
      return { phase, timestamp: this.samples.push(record) - 1 };
    });
    const sourceRevision = source?.sourceRevision ?? 0;
    this.session.controller.sendPenSamples({ ...createPenMessage(samples), sourceRevision });
  }

  async drawStroke(durationMs: number): Promise<void> {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += CLOCK_STEP_MS) {
      this.sendPen([elapsedMs === 0 ? 'down' : 'move', 'move']);
      await this.advanceClock(CLOCK_STEP_MS);
    }
  }

  holdKeys(keys: KeyCode[]): void {
    this.releaseFunctions.push(this.session.controller.holdKeys(keys));
  }

  releaseOldestHold(): void {
    this.releaseFunctions.shift()?.();
  }

  releaseInput(): void {
    while (this.releaseFunctions.length > 0) this.releaseOldestHold();
    this.sendPen(['leave']);
  }

  restoreNetwork(): void {
    this.session.proxy.setShape(null);
    this.session.proxy.resumeTraffic();
  }

  async advanceClock(durationMs: number): Promise<void> {
    await deliverTraffic();
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += CLOCK_STEP_MS) {
      jest.advanceTimersByTime(CLOCK_STEP_MS);
      await deliverTraffic();
    }
  }

  /** Advances the clock until a round trip completes, or the session has ended. */
  async waitForRoundTrip(): Promise<void> {
    let isComplete = false;
    while (!isComplete && this.session.controller.getSnapshot().state !== 'ended') {
      this.session.waitForDelivery().then(
        () => (isComplete = true),
        () => {},
      );
      await this.advanceClock(CLOCK_STEP_MS);
    }
  }

  async stop(): Promise<void> {
    this.unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    this.session.controller.disconnect();
    this.session.lifecycle.emitEvent('foreground');
    this.session.proxy.dropConnections();
    this.restoreNetwork();
    await deliverTraffic();
  }

  private recordDelivery(index: number): void {
    this.deliveredIndexes.push(index);
    const sample = this.samples[index];
    if (sample) sample.deliveredAtMs = performance.now();
  }
}

async function deliverTraffic(): Promise<void> {
  for (let turn = 0; turn < ROUND_TRIP_TURN_COUNT; turn += 1) await yieldToEventLoop();
}
