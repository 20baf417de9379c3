import { getSystemErrorName } from 'node:util';

import koffi from 'koffi';

import { bindFunction, type Pointer } from './libraries';

export const LIBC = 'libc.so.6';

/** koffi takes each variadic argument as its C type, then its value. */
export const ioctl = bindFunction<
  [fd: number, request: number, argumentType: 'ulong' | 'void *', argument: Buffer | number],
  number
>(LIBC, 'int ioctl(int, ulong, ...)');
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
