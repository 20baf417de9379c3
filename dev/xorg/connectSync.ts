import koffi from 'koffi';

import { createSystemError, LIBC } from '../../desktop/src/platform/linux/libc';
import { bindFunction } from '../../desktop/src/platform/linux/libraries';

const AF_UNIX = 1;
const SOCK_STREAM = 1;

const SocketAddress = koffi.struct({ family: 'ushort', path: koffi.array('char', 108) });

const socket = bindFunction<[number, number, number], number>(LIBC, 'int socket(int, int, int)');
const connect = bindFunction<[number, Buffer, number], number>(
  LIBC,
  'int connect(int, void *, uint)',
);

/** Returns the descriptor of a blocking Unix socket, which `node:net` cannot create. */
export function connectSync(socketPath: string): number {
  const address = Buffer.alloc(SocketAddress.size);
  koffi.encode(address, SocketAddress, { family: AF_UNIX, path: socketPath });
  const fd = socket(AF_UNIX, SOCK_STREAM, 0);
  if (connect(fd, address, address.length) < 0) throw createSystemError(`connect to ${socketPath}`);
  return fd;
}
