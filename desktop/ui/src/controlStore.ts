import type { PenSample } from '@nibwire/protocol';
import { io, type Socket } from 'socket.io-client';
import { create } from 'zustand';

import type { ControlCommand } from '../../src/control/commands';
import { sendControlCommand } from '../../src/control/controlClient';
import type { ControlEvents, ControlState } from '../../src/control/types';
import { appendInkSamples } from './ink';
import { readAccess } from './readAccess';

type Connection =
  | { status: 'connecting' | 'unauthorized' | 'stopped' }
  | { status: 'connected'; state: ControlState };

interface ControlStore {
  connection: Connection;
  hasCommandFailed: boolean;
  lastSample: PenSample | undefined;
  inkSamples: PenSample[];
}

export const useControlStore = create<ControlStore>(() => ({
  connection: { status: 'connecting' },
  hasCommandFailed: false,
  lastSample: undefined,
  inkSamples: [],
}));

const { setState } = useControlStore;

export function connectToCompanion(): void {
  const socket: Socket<ControlEvents> = io({
    transports: ['websocket'],
    auth: { token: readAccess().token },
    // Enough to resume after sleep. A restarted companion has another port and token.
    reconnectionAttempts: 5,
  });
  socket.on('state', (state) => {
    setState({ connection: { status: 'connected', state } });
    if (!state.connectedDevice) setState({ lastSample: undefined });
  });
  socket.on('penSamples', (samples) =>
    setState(({ inkSamples }) => ({
      lastSample: samples.at(-1),
      inkSamples: appendInkSamples(inkSamples, samples),
    })),
  );
  socket.on('disconnect', () => setState({ connection: { status: 'stopped' } }));
  // A socket that the server refused is inactive; after a network error it stays active.
  socket.on('connect_error', () =>
    setState({ connection: { status: socket.active ? 'stopped' : 'unauthorized' } }),
  );
}

export function sendCommand(command: ControlCommand): void {
  dismissCommandFailure();
  sendControlCommand(readAccess(), command).catch(() => setState({ hasCommandFailed: true }));
}

export function dismissCommandFailure(): void {
  setState({ hasCommandFailed: false });
}

export function clearInk(): void {
  setState({ inkSamples: [] });
}
