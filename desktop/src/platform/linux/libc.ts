import { getSystemErrorName } from 'node:util';

import koffi from 'koffi';

import { bindFunction, type Pointer } from './libraries';

export const LIBC = 'libc.so.6';

export const ioctl = bindFunction<[fd: number, request: number, argument: Buffer | bigint], number>(
  LIBC,
  'int ioctl(int, ulong, void *)',
);
export const shmget = bindFunction<[key: number, byteCount: number, flags: number], number>(
  LIBC,
  'int shmget(int, size_t, int)',
);
export const shmat = bindFunction<[id: number, address: null, flags: number], Pointer>(
  LIBC,
  'void *shmat(int, void *, int)',
);
export const shmdt = bindFunction<[address: Pointer]>(LIBC, 'int shmdt(void *)');
export const shmctl = bindFunction<[id: number, command: number, status: null]>(
  LIBC,
  'int shmctl(int, int, void *)',
);

/** Call it directly after the failed function, before `errno` changes. */
export function createSystemError(call: string): Error {
  return new Error(`${call} failed with ${getSystemErrorName(-koffi.errno())}`);
}
