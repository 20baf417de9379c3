import { permissionSchema } from '@nibwire/protocol';
import * as z from 'zod';

import type { Companion } from '../types';

export const controlCommandSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['allowPairing', 'denyPairing']), pairingId: z.string() }),
  z.object({ type: z.literal('removeDevice'), deviceId: z.string() }),
  z.object({ type: z.literal('requestPermission'), permission: permissionSchema }),
  z.object({ type: z.enum(['disconnectDevice', 'quit']) }),
]);

/** The body of `POST /api/commands`. */
export type ControlCommand = z.infer<typeof controlCommandSchema>;

export function runCommand(
  command: ControlCommand,
  companion: Companion,
  onQuit: () => void,
): void {
  switch (command.type) {
    case 'allowPairing':
      return companion.allowPairing(command.pairingId);
    case 'denyPairing':
      return companion.denyPairing(command.pairingId);
    case 'removeDevice':
      return companion.removeDevice(command.deviceId);
    case 'requestPermission':
      return companion.requestPermission(command.permission);
    case 'disconnectDevice':
      return companion.disconnectDevice();
    case 'quit':
      return onQuit();
  }
}
