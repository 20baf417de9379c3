import type { Page } from '@playwright/test';

/** Makes the app announce a protocol version that the companion does not have. */
export async function changeProtocolVersion(page: Page) {
  await page.routeWebSocket(/socket\.io/, (socket) => {
    const server = socket.connectToServer();
    socket.onMessage((message) =>
      server.send(String(message).replace(/"protocolVersion":\d+/, '"protocolVersion":99')),
    );
  });
}
