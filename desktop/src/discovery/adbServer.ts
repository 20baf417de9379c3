import { DEFAULT_PORT } from '@nibwire/protocol';
import { AdbServerClient } from '@yume-chan/adb';
import { AdbServerNodeTcpConnector } from '@yume-chan/adb-server-node-tcp';

export type AdbDevice = AdbServerClient.Device;

/** The library's device observer does not notice a connection reset, so this reports the close. */
class LoopbackConnector extends AdbServerNodeTcpConnector {
  constructor(
    port: number,
    private readonly onClose?: () => void,
  ) {
    super({ host: '127.0.0.1', port });
  }

  override async connect(
    options?: AdbServerClient.ServerConnectionOptions,
  ): Promise<AdbServerClient.ServerConnection> {
    const connection = await super.connect(options);
    void connection.closed.then(this.onClose);
    return connection;
  }
}

/** Reports the device list and each change. Resolves when the server is absent or has stopped. */
export function trackDevices(
  adbServerPort: number,
  signal: AbortSignal,
  onDeviceList: (devices: readonly AdbDevice[]) => void,
): Promise<void> {
  return new Promise((resolve) => {
    new AdbServerClient(new LoopbackConnector(adbServerPort, resolve))
      .trackDevices({ signal, unref: true })
      .then((observer) => observer.onListChange(onDeviceList))
      .catch(() => resolve());
  });
}

/** The equivalent of `adb reverse tcp:<DEFAULT_PORT> tcp:<companionPort>`. */
export async function addReversePort(
  adbServerPort: number,
  { transportId }: AdbDevice,
  companionPort: number,
): Promise<void> {
  const client = new AdbServerClient(new LoopbackConnector(adbServerPort));
  const adb = await client.createAdb({ transportId });
  try {
    await adb.reverse.addExternal(`tcp:${DEFAULT_PORT}`, `tcp:${companionPort}`);
  } finally {
    await adb.close();
  }
}
