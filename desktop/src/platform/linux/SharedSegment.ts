import type { Rectangle } from '@nibwire/protocol';
import koffi from 'koffi';

import { createSystemError, shmat, shmctl, shmdt, shmget } from './libc';
import type { Pointer } from './libraries';
import type { XConnection } from './XConnection';
import { XShmAttach, XShmCreateImage, XShmDetach, XShmGetImage } from './xExtensions';
import { XFree } from './xlib';

export const COLOR_DEPTH = 24;

const IPC_PRIVATE = 0;
const IPC_CREAT = 0o1000;
const IPC_RMID = 0;
const Z_PIXMAP = 2;
const ALL_PLANES = 0xffffffff;

const XShmSegmentInfo = koffi.struct({
  shmseg: 'ulong',
  shmid: 'int',
  shmaddr: 'void *',
  readOnly: 'int',
});

/** Memory that the X server writes pixels into (MIT-SHM). */
export class SharedSegment {
  readonly bytes: Buffer;
  private readonly address: Pointer;
  private readonly segmentInfo: Pointer;

  constructor(
    private readonly connection: XConnection,
    byteCount: number,
  ) {
    const shmid = shmget(IPC_PRIVATE, byteCount, IPC_CREAT | 0o600);
    if (shmid < 0) throw createSystemError(`shmget of ${byteCount} bytes`);
    try {
      this.address = shmat(shmid, null, 0);
      if (BigInt.asIntN(64, this.address) === -1n) throw createSystemError('shmat');
      this.bytes = Buffer.from(koffi.view(this.address, byteCount));
      this.segmentInfo = koffi.alloc(XShmSegmentInfo, 1) as Pointer;
      koffi.encode(this.segmentInfo, XShmSegmentInfo, {
        shmseg: 0,
        shmid,
        shmaddr: this.address,
        readOnly: 0,
      });
      // A refusal by the server is not in the result; it makes XShmGetImage fail.
      if (!XShmAttach(connection.display, this.segmentInfo)) {
        this.close();
        throw new Error('XShmAttach failed: the X server has no MIT-SHM extension');
      }
      connection.synchronize();
    } finally {
      // The kernel frees a removed segment at its last detach, also after a crash.
      shmctl(shmid, IPC_RMID, null);
    }
  }

  /** Writes the rows of `region` to the start of `bytes`, without padding, in one round trip. */
  readRegion({ x, y, width, height }: Rectangle): void {
    const { display, rootWindow } = this.connection;
    const { address, segmentInfo } = this;
    // prettier-ignore
    const image = XShmCreateImage(
      display, null, COLOR_DEPTH, Z_PIXMAP, address, segmentInfo, width, height,
    );
    const isCaptured = XShmGetImage(display, rootWindow, image, x, y, ALL_PLANES);
    XFree(image);
    if (!isCaptured) throw new Error(`XShmGetImage failed for ${width}x${height} at ${x},${y}`);
  }

  close(): void {
    XShmDetach(this.connection.display, this.segmentInfo);
    shmdt(this.address);
    koffi.free(this.segmentInfo);
  }
}
