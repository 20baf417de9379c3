import type { CompanionStatus } from '@nibwire/protocol';

import { getCanvasStatus } from './getCanvasStatus';

function createSession(status: Partial<CompanionStatus>) {
  return {
    state: 'streaming' as const,
    endReason: null,
    status: {
      missingPermissions: [],
      isCaptureStalled: false,
      isSourceMinimized: false,
      isForegroundElevated: false,
      foregroundApplication: null,
      ...status,
    },
  };
}

it('names a missing permission instead of the stall that it causes', () => {
  const session = createSession({
    missingPermissions: ['screenRecording'],
    isCaptureStalled: true,
  });

  expect(getCanvasStatus(session, false)).toBe('screenRecording');
});

it('names a minimized source instead of waiting for its first frame', () => {
  expect(getCanvasStatus(createSession({ isSourceMinimized: true }), false)).toBe(
    'sourceMinimized',
  );
});

it('ignores the last companion status while reconnecting', () => {
  const session = { ...createSession({ isCaptureStalled: true }), state: 'reconnecting' as const };

  expect(getCanvasStatus(session, true)).toBe('reconnecting');
});

it('leaves the picture usable in front of an elevated window', () => {
  expect(getCanvasStatus(createSession({ isForegroundElevated: true }), true)).toBeNull();
});
