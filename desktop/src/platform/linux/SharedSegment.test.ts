import koffi from 'koffi';

import { shmat, shmdt } from './libc';
import { SharedSegment } from './SharedSegment';
import { XShmAttach } from './xExtensions';

jest.mock('./libc');
jest.mock('./xExtensions');

const BYTE_COUNT = 16;
const createSegment = () => new SharedSegment({ display: 1n, synchronize() {} }, BYTE_COUNT);

describe('on an X server without MIT-SHM', () => {
  let address;

  beforeEach(() => {
    address = koffi.alloc('uint8', BYTE_COUNT);
    jest.resetAllMocks();
    shmat.mockReturnValue(address);
    XShmAttach.mockReturnValue(0);
  });

  afterEach(() => koffi.free(address));

  it('names the missing extension', () => {
    expect(createSegment).toThrow('the X server has no MIT-SHM extension');
  });

  it('detaches the memory', () => {
    expect(createSegment).toThrow();
    expect(shmdt).toHaveBeenCalledWith(address);
  });
});
