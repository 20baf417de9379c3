import { NodeWebSocket } from 'engine.io-client';

/**
 * Socket.IO's default WebSocket transport, which despite its name uses the runtime's own WebSocket
 * outside Node. Engine.IO throws on a malformed `open` packet; uncaught, that would end the app.
 */
export class GuardedWebSocket extends NodeWebSocket {
  protected override onData(data: unknown): void {
    try {
      super.onData(data);
    } catch (error) {
      this.onError('malformed packet', error);
    }
  }
}
