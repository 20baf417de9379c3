import type { Rectangle } from '@nibwire/protocol';

import type { SessionController } from '@/api/types';
import { FrameCompositor } from '@/stream/FrameCompositor';
import type { Graphics, PresentedFrame } from '@/stream/types';

import { startDesktopProcess, type DesktopProcess } from '../desktop/startDesktopProcess';
import { createNodeGraphics } from '../stream/createNodeGraphics';
import { readFramePixels } from '../stream/readFramePixels';
import { connectClient } from '../testing/connectClient';
import { completePairing } from '../testing/pairDevice';
import { parseEvents, type NativeEvents } from './nativeEvents';
import type { WineDesktop } from './WineDesktop';

/** The bundled companion in Windows Node, and the app's client, paired and connected to it. */
export class WineSession {
  private readonly compositor: FrameCompositor;
  private frame: PresentedFrame | null = null;

  private constructor(
    readonly companion: DesktopProcess,
    readonly controller: SessionController,
    private readonly graphics: Graphics,
  ) {
    this.compositor = new FrameCompositor(graphics, (frame) => (this.frame = frame));
    controller.setFrameSink(this.compositor);
  }

  static async start(desktop: WineDesktop): Promise<WineSession> {
    const graphics = await createNodeGraphics();
    const companion = await startDesktopProcess({
      command: desktop.createCommand('node.exe', [desktop.getPath('companion')]),
      environment: desktop.getEnvironment(['dwmapi']),
    });
    const { port, hostInfo } = companion;
    const credentials = await completePairing({
      port,
      hostId: hostInfo.hostId,
      allowPairing: () => companion.allowPairing(),
    });
    const { controller } = await connectClient({ credentials, port });
    return new WineSession(companion, controller, graphics);
  }

  /** Returns the pixels that the app displays in `bounds`, as 0xRRGGBB; none before a frame. */
  readPixels(bounds: Rectangle): number[] {
    return this.frame ? [...readFramePixels(this.graphics.skia, this.frame, bounds)] : [];
  }

  readPenFrames(): NativeEvents['pen'][] {
    return parseEvents(this.companion.readOutput(), 'pen');
  }

  async stop(): Promise<void> {
    this.controller.disconnect();
    this.compositor.dispose();
    await this.companion.stop('SIGKILL');
  }
}
