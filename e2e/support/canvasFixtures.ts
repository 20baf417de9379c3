import type { FakeComputer } from '../../dev/fakeComputer/startFakeComputer';
import { startTcpProxy, type TcpProxy } from '../../dev/testing/startTcpProxy';
import { Canvas } from './Canvas';
import { Fingers } from './Fingers';
import { test as base } from './fixtures';
import { Stylus } from './Stylus';

/** Without a GPU, the time of each frame grows with the area of the view. */
export const SMALL_VIEWPORT = { width: 640, height: 400 };
export const VIEW_CENTER = { x: 320, y: 200 };

interface CanvasFixtures {
  canvas: Canvas;
  stylus: Stylus;
  fingers: Fingers;
  /** Like `canvas.open`, through a proxy that can break or slow the link. */
  openThroughProxy: (computer: FakeComputer) => Promise<TcpProxy>;
}

export const test = base.extend<CanvasFixtures>({
  async canvas({ app }, provide) {
    await provide(new Canvas(app));
  },

  async stylus({ page, context }, provide) {
    await provide(new Stylus(await context.newCDPSession(page)));
  },

  async fingers({ page, context }, provide) {
    await provide(new Fingers(await context.newCDPSession(page)));
  },

  async openThroughProxy({ canvas }, provide) {
    let proxy: TcpProxy | undefined;
    await provide(async (computer) => {
      proxy = await startTcpProxy(computer.companion.port);
      await canvas.open({ ...computer, companion: { ...computer.companion, port: proxy.port } });
      return proxy;
    });
    await proxy?.close();
  },
});

export { expect } from './fixtures';
