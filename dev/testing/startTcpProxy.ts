import { once } from 'node:events';
import { connect, createServer, type AddressInfo } from 'node:net';

import { ProxyPipe, type LinkShape } from './ProxyPipe';

const LOOPBACK_HOST = '127.0.0.1';

export interface ProxyOptions {
  shape?: LinkShape;
  /** Observes the traffic as it enters the proxy. */
  onData?: (data: Buffer, direction: 'toServer' | 'toClient') => void;
}

export interface TcpProxy {
  port: number;
  /** Limits each direction of each connection; null removes the limit. */
  setShape(shape: LinkShape | null): void;
  /** Closes the open connections. Both ends notice. */
  dropConnections(): void;
  /** The open connections go silent: data and closes are held back. New connections work. */
  stallConnections(): void;
  /** Like `stallConnections`, and new connections are silent too. */
  stallNetwork(): void;
  /** Ends a stall and delivers what it held back. */
  resumeTraffic(): void;
  close(): Promise<void>;
}

/** Forwards a free loopback port to `targetPort` on loopback, with faults on demand. */
export async function startTcpProxy(
  targetPort: number,
  options: ProxyOptions = {},
): Promise<TcpProxy> {
  const pipes = new Set<ProxyPipe>();
  let shape = options.shape ?? null;
  let isNetworkStalled = false;

  const server = createServer({ noDelay: true }, (client) => {
    const target = connect({ host: LOOPBACK_HOST, port: targetPort, noDelay: true });
    const routes = [
      { source: client, destination: target, direction: 'toServer' },
      { source: target, destination: client, direction: 'toClient' },
    ] as const;
    for (const { source, destination, direction } of routes) {
      source.on('data', (data) => options.onData?.(data, direction));
      const pipe = new ProxyPipe(source, destination, () => shape);
      pipe.setStalled(isNetworkStalled);
      pipes.add(pipe);
      destination.on('close', () => pipes.delete(pipe));
    }
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  const dropConnections = (): void => pipes.forEach((pipe) => pipe.destroy());
  const stallConnections = (): void => pipes.forEach((pipe) => pipe.setStalled(true));

  return {
    port: (server.address() as AddressInfo).port,
    setShape(nextShape) {
      shape = nextShape;
    },
    dropConnections,
    stallConnections,
    stallNetwork() {
      isNetworkStalled = true;
      stallConnections();
    },
    resumeTraffic() {
      isNetworkStalled = false;
      pipes.forEach((pipe) => pipe.setStalled(false));
    },
    async close() {
      dropConnections();
      await once(server.close(), 'close');
    },
  };
}
