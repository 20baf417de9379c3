import type { GestureMessage, PenSample, Point } from '@nibwire/protocol';

import type { FakeComputer } from '../../dev/fakeComputer/startFakeComputer';

/** Each key message that the companion received, as "down Control" or "up Z". */
export function listReceivedKeys({ inputMessages }: FakeComputer): string[] {
  return inputMessages.flatMap(({ event, payload }) =>
    event === 'key' ? `${payload.action} ${payload.code}` : [],
  );
}

export function listReceivedSamples({ inputMessages }: FakeComputer): PenSample[] {
  return inputMessages.flatMap(({ event, payload }) => (event === 'pen' ? payload.samples : []));
}

export function listReceivedGestures({ inputMessages }: FakeComputer): GestureMessage[] {
  return inputMessages.flatMap(({ event, payload }) => (event === 'gesture' ? payload : []));
}

/** Where each stroke began on the computer's desktop, in whole pixels. */
export function listStrokeStarts({ platform }: FakeComputer): Point[] {
  return platform.injected.penEvents
    .filter(({ action }) => action === 'down')
    .map(({ position }) => ({ x: Math.round(position.x), y: Math.round(position.y) }));
}
