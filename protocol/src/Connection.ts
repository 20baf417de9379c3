import type * as z from 'zod';

import type { ChannelMessage, EventName, EventSchemas, SecureChannel } from './SecureChannel';

/** What Socket.IO's client and server sockets have in common. */
interface EventSocket {
  emit(event: string, data: unknown): unknown;
  onAny(listener: (event: string, data: unknown) => void): unknown;
}

export type SendMessage<Schemas extends EventSchemas> = <Event extends EventName<Schemas>>(
  event: Event,
  payload: z.output<Schemas[Event]>,
) => void;

/** Either end of a Socket.IO connection: handshake messages first, then encrypted events. */
export abstract class Connection<Socket extends EventSocket> {
  /** Once true, nothing is sent or delivered, not even events that Socket.IO has queued. */
  protected isClosed = false;
  private eventHandler: ((event: string, data: Uint8Array) => void) | null = null;

  constructor(protected readonly socket: Socket) {
    socket.onAny((event, data) => {
      if (!this.isClosed) this.handleEvent(event, data);
    });
  }

  sendHandshakeMessage(event: string, message: Uint8Array): void {
    this.socket.emit(event, message);
  }

  /** The next event must be `expectedEvent`, with a message on which `read` does not throw. */
  receiveHandshakeMessage<Result>(
    expectedEvent: string,
    read: (message: Uint8Array) => Result,
    onResult: (result: Result) => void,
  ): void {
    this.setEventHandler((event, data) => {
      if (event !== expectedEvent) throw new Error(`expected event ${expectedEvent}`);
      this.eventHandler = null;
      return read(data);
    }, onResult);
  }

  /** Decrypts every later event with `channel`. Returns the function that encrypts and sends. */
  bindChannel<Outbound extends EventSchemas, Inbound extends EventSchemas>(
    channel: SecureChannel<Outbound, Inbound>,
    onMessage: (message: ChannelMessage<Inbound>) => void,
  ): SendMessage<Outbound> {
    this.setEventHandler((event, data) => channel.decryptMessage(event, data), onMessage);
    return (event, payload) => {
      if (!this.isClosed) this.socket.emit(event, channel.encryptMessage(event, payload));
    };
  }

  /** Closes the connection after an event that is out of order, not authentic or not valid. */
  protected abstract rejectEvent(error: unknown): void;

  protected handleEvent(event: string, data: unknown): void {
    if (this.eventHandler && data instanceof Uint8Array) this.eventHandler(event, data);
    else this.rejectEvent(new Error('event is out of order or has no binary data'));
  }

  private setEventHandler<Result>(
    parse: (event: string, data: Uint8Array) => Result,
    onResult: (result: Result) => void,
  ): void {
    this.eventHandler = (event, data) => {
      let result: Result;
      try {
        result = parse(event, data);
      } catch (error) {
        this.rejectEvent(error);
        return;
      }
      onResult(result);
    };
  }
}
