import type { Permission } from '@nibwire/protocol';

import type { SessionEndReason, SessionSnapshot } from '@/api/types';

export type CanvasStatus =
  | 'connecting'
  | 'reconnecting'
  | 'waitingForFrame'
  | 'sourceMinimized'
  | 'captureStalled'
  | Permission
  | SessionEndReason;

/** Returns what keeps the user from drawing, causes before their effects; null when nothing does. */
export function getCanvasStatus(
  { state, endReason, status }: Pick<SessionSnapshot, 'state' | 'endReason' | 'status'>,
  hasFrame: boolean,
): CanvasStatus | null {
  if (state === 'connecting' || state === 'reconnecting') return state;
  if (state !== 'streaming') return endReason;
  const missingPermission = status?.missingPermissions[0];
  if (missingPermission) return missingPermission;
  if (status?.isSourceMinimized) return 'sourceMinimized';
  if (status?.isCaptureStalled) return 'captureStalled';
  return hasFrame ? null : 'waitingForFrame';
}
