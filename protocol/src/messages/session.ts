import * as z from 'zod';

import { sourceRevisionSchema, timestampSchema } from './fields';

/** The app's first encrypted message. It proves that the handshake is not a replay. */
export const sessionStartMessageSchema = z.object({
  /** An automatic reconnection never replaces another device's session. */
  isReconnection: z.boolean(),
  /** The newest revision that the app has received, or 0. This session's revisions follow it. */
  lastSourceRevision: sourceRevisionSchema,
});
export type SessionStartMessage = z.infer<typeof sessionStartMessageSchema>;

export const sessionEndMessageSchema = z.object({
  /**
   * - `disconnected`: a user chose Disconnect, on either end.
   * - `replaced`: another device is streaming.
   * - `removed`: the device was removed on the computer.
   */
  reason: z.enum(['disconnected', 'replaced', 'removed']),
});
export type SessionEndMessage = z.infer<typeof sessionEndMessageSchema>;

/** `pong` returns the `timestamp` of its `ping`. */
export const pingMessageSchema = z.object({ timestamp: timestampSchema });

/** `screenRecording` and `accessibility` are macOS's; `uinput` is write access on Linux. */
export const permissionSchema = z.enum(['screenRecording', 'accessibility', 'uinput']);
export type Permission = z.infer<typeof permissionSchema>;

/** Sent at the start of a session and whenever a field changes. */
export const companionStatusSchema = z.object({
  missingPermissions: z.array(permissionSchema),
  isCaptureStalled: z.boolean(),
  isSourceMinimized: z.boolean(),
  /** Windows discards input to an elevated window. */
  isForegroundElevated: z.boolean(),
  /** The name of the application with the keyboard focus; null when unknown. */
  foregroundApplication: z.string().nullable(),
});
export type CompanionStatus = z.infer<typeof companionStatusSchema>;
