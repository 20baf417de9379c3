import { on } from 'node:events';

import type { WebSocket } from 'ws';

interface RawMessage {
  event: string;
  payload: unknown;
}

/** A SecureChannel of either end, which here accepts any event and payload. */
interface UntypedChannel {
  encryptMessage(event: string, payload: unknown): Uint8Array;
  decryptMessage(event: string, ciphertext: Uint8Array): RawMessage;
}

/** One end of the link on a bare WebSocket, so that a test states each frame itself. */
export class RawPeer {
  /** Every frame received so far. */
  readonly frames: (string | Buffer)[] = [];
  channel: UntypedChannel | null = null;
  private readonly closeCode: Promise<number>;
  private readonly unreadFrames: AsyncIterator<unknown[], undefined>;

  constructor(private readonly socket: WebSocket) {
    this.closeCode = new Promise((resolve) => socket.on('close', resolve));
    this.unreadFrames = on(socket, 'message', { close: ['close'] });
    socket.on('error', () => socket.terminate());
    socket.on('message', (data: Buffer, isBinary) =>
      this.frames.push(isBinary ? data : String(data)),
    );
  }

  sendFrame(frame: string | Uint8Array): void {
    this.socket.send(frame);
  }

  sendEvent(event: string, data: Uint8Array): void {
    this.sendFrame(Buffer.concat([Buffer.of(event.length), Buffer.from(event), data]));
  }

  encryptMessage(event: string, payload: unknown): Uint8Array {
    return this.getChannel().encryptMessage(event, payload);
  }

  sendMessage(event: string, payload: unknown): void {
    this.sendEvent(event, this.encryptMessage(event, payload));
  }

  /** Skips frames of the other kind. */
  async receiveFrame(kind: 'text' | 'binary'): Promise<Buffer> {
    const { value } = await this.unreadFrames.next();
    if (!value) throw new Error(`closed before a ${kind} frame: ${this.frames.join(' ')}`);
    const [data, isBinary] = value as [Buffer, boolean];
    return isBinary === (kind === 'binary') ? data : this.receiveFrame(kind);
  }

  async receiveEvent(): Promise<{ event: string; data: Buffer }> {
    const frame = await this.receiveFrame('binary');
    const dataOffset = 1 + frame.readUInt8();
    return { event: frame.toString('ascii', 1, dataOffset), data: frame.subarray(dataOffset) };
  }

  /** Decrypts messages until one is `expectedEvent`, and resolves with its payload. */
  async receiveMessage(expectedEvent: string): Promise<unknown> {
    const { event, data } = await this.receiveEvent();
    const { payload } = this.getChannel().decryptMessage(event, data);
    return event === expectedEvent ? payload : this.receiveMessage(expectedEvent);
  }

  /** Resolves with the WebSocket close code. */
  waitForClose(): Promise<number> {
    return this.closeCode;
  }

  /** Waits for the close and resolves with the payload of `refused`; null without one. */
  async waitForRefusal(): Promise<unknown> {
    await this.closeCode;
    const refusal = /^42\["refused",(.*)\]$/.exec(String(this.frames.at(-1)))?.[1];
    return JSON.parse(refusal ?? 'null');
  }

  close(): void {
    this.socket.terminate();
  }

  private getChannel(): UntypedChannel {
    if (!this.channel) throw new Error('channel is null: no handshake has completed');
    return this.channel;
  }
}
