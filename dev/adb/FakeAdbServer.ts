import { once } from 'node:events';
import { type AddressInfo, createServer, type Socket } from 'node:net';

const LENGTH_DIGIT_COUNT = 4;
const SERVER_VERSION_HEX = '0029';

interface FakeAdbDevice {
  serial: string;
  /** With underscores for spaces, as adb reports it. */
  model: string;
  state: 'unauthorized' | 'device';
}

interface Transport extends FakeAdbDevice {
  transportId: number;
  /** Each as `tcp:<device port>;tcp:<computer port>`. */
  reversePorts: string[];
}

function encodeString(text: string): string {
  return Buffer.byteLength(text).toString(16).padStart(LENGTH_DIGIT_COUNT, '0') + text;
}

/** The device tracking and reverse port services of an adb server, on a loopback port. */
export class FakeAdbServer {
  port = 0;
  /** While false, every connection is reset, and the port stays reserved. */
  private isRunning = true;
  shouldRefuseReversePorts = false;
  private readonly server = createServer((socket) => this.acceptConnection(socket));
  private readonly sockets = new Set<Socket>();
  private readonly trackingSockets = new WeakSet<Socket>();
  private readonly selectedTransports = new WeakMap<Socket, Transport>();
  private readonly transports = new Map<string, Transport>();
  private nextTransportId = 1;

  static async start(): Promise<FakeAdbServer> {
    const adbServer = new FakeAdbServer();
    await once(adbServer.server.listen(0, '127.0.0.1'), 'listening');
    adbServer.port = (adbServer.server.address() as AddressInfo).port;
    return adbServer;
  }

  plugDevice(device: FakeAdbDevice): void {
    const transportId = this.nextTransportId++;
    this.transports.set(device.serial, { ...device, transportId, reversePorts: [] });
    this.broadcastDeviceList();
  }

  authorizeDevice(serial: string): void {
    const transport = this.transports.get(serial);
    if (transport) transport.state = 'device';
    this.broadcastDeviceList();
  }

  unplugDevice(serial: string): void {
    this.transports.delete(serial);
    this.broadcastDeviceList();
  }

  listReversePorts(serial: string): string[] {
    return this.transports.get(serial)?.reversePorts ?? [];
  }

  /** Behaves like a killed server until `restart`. */
  kill(): void {
    this.isRunning = false;
    this.transports.clear();
    this.nextTransportId = 1;
    for (const socket of this.sockets) socket.resetAndDestroy();
  }

  restart(): void {
    this.isRunning = true;
  }

  async close(): Promise<void> {
    for (const socket of this.sockets) socket.destroy();
    await once(this.server.close(), 'close');
  }

  private acceptConnection(socket: Socket): void {
    this.sockets.add(socket);
    socket.on('close', () => this.sockets.delete(socket));
    socket.on('error', () => socket.destroy());
    // A client writes one whole request and waits for its reply.
    socket.on('data', (data) =>
      this.handleRequest(socket, data.toString('utf8', LENGTH_DIGIT_COUNT)),
    );
    if (!this.isRunning) socket.resetAndDestroy();
  }

  private handleRequest(socket: Socket, request: string): void {
    const [, service = request, argument = ''] =
      /^(host:transport-id|reverse:forward|host-transport-id):(.*)$/.exec(request) ?? [];
    switch (service) {
      case 'host:version':
        socket.end(`OKAY${encodeString(SERVER_VERSION_HEX)}`);
        break;
      case 'host:features':
        socket.end(`OKAY${encodeString('shell_v2')}`);
        break;
      case 'host:devices-l':
        socket.end(`OKAY${this.encodeDeviceList()}`);
        break;
      case 'host:track-devices-l':
        this.trackingSockets.add(socket);
        socket.write(`OKAY${this.encodeDeviceList()}`);
        break;
      // Only used for wait-for-any-disconnect, which stays open.
      case 'host-transport-id':
        socket.write('OKAY');
        break;
      case 'host:transport-id':
        this.selectTransport(socket, Number(argument));
        break;
      case 'reverse:forward':
        this.addReversePort(socket, argument);
        break;
      default:
        socket.end(`FAIL${encodeString('unknown host service')}`);
    }
  }

  private selectTransport(socket: Socket, transportId: number): void {
    const transport = [...this.transports.values()].find(
      (entry) => entry.transportId === transportId,
    );
    if (transport?.state === 'device') {
      this.selectedTransports.set(socket, transport);
      socket.write('OKAY');
    } else {
      socket.end(`FAIL${encodeString(transport ? 'device unauthorized.' : 'no such device')}`);
    }
  }

  /** The first OKAY is the server's; the status after it is the device's. */
  private addReversePort(socket: Socket, ports: string): void {
    const transport = this.selectedTransports.get(socket);
    if (transport && !this.shouldRefuseReversePorts) {
      transport.reversePorts.push(ports);
      socket.end('OKAYOKAY');
    } else {
      socket.end(`OKAYFAIL${encodeString('cannot bind listener: Address already in use')}`);
    }
  }

  private encodeDeviceList(): string {
    const lines = [...this.transports.values()].map(({ serial, state, model, transportId }) => {
      const modelField = state === 'device' ? ` model:${model}` : '';
      return `${serial.padEnd(22)} ${state} usb:1-1${modelField} transport_id:${transportId}\n`;
    });
    return encodeString(lines.join(''));
  }

  private broadcastDeviceList(): void {
    for (const socket of this.sockets) {
      if (this.trackingSockets.has(socket)) socket.write(this.encodeDeviceList());
    }
  }
}
