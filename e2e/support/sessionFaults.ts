import type { Page } from '@playwright/test';

import type { FakeComputer } from '../../dev/fakeComputer/startFakeComputer';
import { connectClient } from '../../dev/testing/connectClient';
import { pairDevice } from '../../dev/testing/pairDevice';

export function removePairedDevices({ companion }: FakeComputer) {
  for (const { deviceId } of companion.getState().pairedDevices) companion.removeDevice(deviceId);
}

/** Connects another device, which ends the app's session. */
export async function replaceSession({ companion }: FakeComputer) {
  const credentials = await pairDevice(companion);
  const { controller } = await connectClient({ credentials, port: companion.port });
  controller.disconnect();
}

export function stallCapture({ platform }: FakeComputer) {
  platform.capturer.setCaptureError(new Error('the screen is locked'));
  platform.capturer.reportChange({ x: 500, y: 500, width: 10, height: 10 });
}

/** From the next page load on, the companion receives another `protocolVersion` from the app. */
export async function changeProtocolVersion(page: Page) {
  await page.routeWebSocket(/socket\.io/, (socket) => {
    const server = socket.connectToServer();
    socket.onMessage((message) =>
      server.send(String(message).replace(/"protocolVersion":\d+/, '"protocolVersion":999')),
    );
  });
}
