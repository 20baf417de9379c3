import { FlowController } from './FlowController';

const EMPTY_MESSAGE_BYTE_COUNT = 300;

/** Sends frames of 25 ms at the paced rate, each after an empty message. Reports on seconds 3 to 6. */
function simulateLink({ getCapacity, roundTripMs, getJitterMs = () => 0, otherBytesPerMs = 0 }) {
  const controller = new FlowController();
  const acknowledgements = [];
  let frameId = 0;
  let linkFreeAtMs = 0;
  let sentByteCount = 0;
  let maxQueueDelayMs = 0;
  for (let nowMs = 0; nowMs < 6_000; nowMs++) {
    while (acknowledgements[0]?.dueAtMs <= nowMs) {
      controller.recordAcknowledgement(acknowledgements.shift().frameId, nowMs);
    }
    linkFreeAtMs = Math.max(linkFreeAtMs, nowMs) + otherBytesPerMs / getCapacity(nowMs);
    if (controller.getSendDelayMs(nowMs) > 0) continue;
    const frameByteCount = controller.getBytesPerMs() * 25;
    if (nowMs >= 3_000) {
      sentByteCount += frameByteCount;
      maxQueueDelayMs = Math.max(maxQueueDelayMs, linkFreeAtMs - nowMs);
    }
    for (const byteCount of [EMPTY_MESSAGE_BYTE_COUNT, frameByteCount]) {
      controller.recordMessage(frameId, byteCount, nowMs);
      linkFreeAtMs += byteCount / getCapacity(nowMs);
      acknowledgements.push({ frameId, dueAtMs: linkFreeAtMs + roundTripMs + getJitterMs(nowMs) });
    }
    frameId++;
  }
  return { bytesPerMs: sentByteCount / 3_000, maxQueueDelayMs };
}

// Capacities are in bytes per millisecond: 625 is 5 Mbit/s.
const SLOW_LINK = { getCapacity: () => 625, roundTripMs: 40 };

it('stays under 2 MB/s on a fast link', () => {
  const { bytesPerMs } = simulateLink({ getCapacity: () => 100_000, roundTripMs: 1 });

  expect(bytesPerMs).toBeLessThan(2_000);
});

it('queues less than 30 ms on a 5 Mbit/s link', () => {
  expect(simulateLink(SLOW_LINK).maxQueueDelayMs).toBeLessThan(30);
});

it('uses more than 80% of a 5 Mbit/s link', () => {
  expect(simulateLink(SLOW_LINK).bytesPerMs).toBeGreaterThan(500);
});

it('empties the queue after the capacity falls', () => {
  const getCapacity = (nowMs) => (nowMs < 2_000 ? 5_000 : 300);

  expect(simulateLink({ getCapacity, roundTripMs: 10 }).maxQueueDelayMs).toBeLessThan(30);
});

it('returns to its full rate after the capacity rises', () => {
  const getCapacity = (nowMs) => (nowMs < 2_000 ? 300 : 10_000);

  expect(simulateLink({ getCapacity, roundTripMs: 10 }).bytesPerMs).toBeGreaterThan(1_800);
});

it('keeps its full rate on a fast link with up to 20 ms of jitter', () => {
  const link = {
    getCapacity: () => 10_000,
    roundTripMs: 4,
    getJitterMs: (nowMs) => (nowMs * 13) % 21,
  };

  expect(simulateLink(link).bytesPerMs).toBeGreaterThan(1_800);
});

it('reaches its full rate on a fast link with a 150 ms round trip', () => {
  const link = { getCapacity: () => 10_000, roundTripMs: 150 };

  expect(simulateLink(link).bytesPerMs).toBeGreaterThan(1_800);
});

it('keeps the queue short when a busy device acknowledges the first messages late', () => {
  const link = { ...SLOW_LINK, getJitterMs: (nowMs) => (nowMs < 500 ? 50 : 0) };

  expect(simulateLink(link).maxQueueDelayMs).toBeLessThan(30);
});

it('queues less than 50 ms beside 2 Mbit/s of other traffic', () => {
  expect(simulateLink({ ...SLOW_LINK, otherBytesPerMs: 250 }).maxQueueDelayMs).toBeLessThan(50);
});

it('keeps its rate when a small frame is acknowledged late', () => {
  const controller = new FlowController();
  for (const frameId of [0, 1, 2]) controller.recordMessage(frameId, 900, frameId);

  controller.recordAcknowledgement(0, 4);
  controller.recordAcknowledgement(1, 20);
  controller.recordAcknowledgement(2, 60);

  expect(controller.getBytesPerMs()).toBe(1_900);
});

it('waits for an acknowledgement when a window of bytes is unacknowledged', () => {
  const controller = new FlowController();

  controller.recordMessage(0, 60_000, 0);

  expect(controller.getSendDelayMs(5_000)).toBe(Infinity);
});

it('ignores an acknowledgement of a frame that is not the oldest', () => {
  const controller = new FlowController();
  controller.recordMessage(0, 60_000, 0);

  controller.recordAcknowledgement(7, 10);

  expect(controller.getSendDelayMs(5_000)).toBe(Infinity);
});
