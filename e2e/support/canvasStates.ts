import type { FakeComputer, FakeComputerOptions } from '../../dev/fakeComputer/startFakeComputer';
import { connectClient } from '../../dev/testing/connectClient';
import { pairDevice } from '../../dev/testing/pairDevice';
import type { App } from './App';
import type { Canvas } from './Canvas';

interface CanvasState {
  name: string;
  heading: string;
  buttons: string[];
  computerOptions?: FakeComputerOptions;
  /** Starts on Canvas, with the window "Mountain lake" as its source. */
  enter?: (context: { app: App; canvas: Canvas; computer: FakeComputer }) => unknown;
}

const MAC = { name: 'Design MacBook', os: 'mac' } as const;

export function removePairedDevice({ companion }: FakeComputer) {
  companion.removeDevice(companion.getState().pairedDevices[0]!.deviceId);
}

/** Each state that keeps the user from drawing, and how to cause it. */
export const CANVAS_STATES: CanvasState[] = [
  {
    name: 'connecting',
    heading: 'Connecting…',
    buttons: ['Cancel'],
    async enter({ app, canvas, computer }) {
      await app.page.routeWebSocket(/socket\.io/, () => {});
      await canvas.reopen(computer);
    },
  },
  {
    name: 'waiting-for-frame',
    heading: 'Waiting for the picture…',
    buttons: ['Switch source', 'Disconnect'],
    computerOptions: { shouldSendFrames: false },
  },
  {
    name: 'reconnecting',
    heading: 'Reconnecting…',
    buttons: ['Disconnect'],
    async enter({ app, canvas }) {
      await canvas.waitForPicture();
      await app.setInBackground(true);
    },
  },
  {
    name: 'unreachable',
    heading: 'Computer unreachable',
    buttons: ['Reconnect', 'Back to computers'],
    async enter({ canvas, computer }) {
      await computer.companion.close();
      await canvas.reopen(computer);
    },
  },
  {
    name: 'version-mismatch',
    heading: 'Update the desktop companion',
    buttons: ['Reconnect', 'Back to computers'],
    async enter({ app, canvas, computer }) {
      await app.page.routeWebSocket(/socket\.io/, (socket) => {
        const server = socket.connectToServer();
        socket.onMessage((message) =>
          server.send(String(message).replace(/"protocolVersion":\d+/, '"protocolVersion":999')),
        );
      });
      await canvas.reopen(computer);
    },
  },
  {
    name: 'key-refused',
    heading: 'This pairing no longer works',
    buttons: ['Pair again', 'Back to computers'],
    async enter({ canvas, computer }) {
      removePairedDevice(computer);
      await canvas.reopen(computer);
    },
  },
  {
    name: 'removed',
    heading: 'This device was removed',
    buttons: ['Pair again', 'Back to computers'],
    enter: ({ computer }) => removePairedDevice(computer),
  },
  {
    name: 'replaced',
    heading: 'Another device took over',
    buttons: ['Reconnect', 'Back to computers'],
    async enter({ computer: { companion } }) {
      const credentials = await pairDevice(companion);
      const { controller } = await connectClient({ credentials, port: companion.port });
      controller.disconnect();
    },
  },
  {
    name: 'disconnected',
    heading: 'Disconnected by the computer',
    buttons: ['Reconnect', 'Back to computers'],
    enter: ({ computer }) => computer.companion.disconnectDevice(),
  },
  {
    name: 'source-minimized',
    heading: 'The window is minimised',
    buttons: ['Bring to front', 'Switch source', 'Disconnect'],
    enter: ({ computer }) => computer.platform.windowSystem.minimizeWindow('paint'),
  },
  {
    name: 'capture-stalled',
    heading: 'The picture is paused',
    buttons: ['Switch source', 'Disconnect'],
    enter({ computer: { platform } }) {
      platform.capturer.setCaptureError(new Error('the screen is locked'));
      platform.capturer.reportChange({ x: 500, y: 500, width: 10, height: 10 });
    },
  },
  {
    name: 'screen-recording',
    heading: 'Allow Screen Recording',
    buttons: ['Disconnect'],
    computerOptions: MAC,
    enter: ({ computer }) => computer.platform.permissions.setPermission('screenRecording', false),
  },
  {
    name: 'accessibility',
    heading: 'Allow Accessibility',
    buttons: ['Disconnect'],
    computerOptions: MAC,
    enter: ({ computer }) => computer.platform.permissions.setPermission('accessibility', false),
  },
  {
    name: 'uinput',
    heading: 'Allow pen input',
    buttons: ['Disconnect'],
    computerOptions: { os: 'linux' },
    enter: ({ computer }) => computer.platform.permissions.setPermission('uinput', false),
  },
];
