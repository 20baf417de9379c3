import koffi from 'koffi';

import { declareMethod, HRESULT, parseGuid } from './com';
import { declareLibrary, declareOutput } from './declareLibrary';
import { BOOL, POINT, POINTER, RECT, type Output, type Pointer, type Rect } from './windef';

const declareDxgi = declareLibrary('dxgi.dll');

export const IID_IDXGIFactory1 = parseGuid('770aae78-f26f-4dba-a829-253c83d1b387');
export const IID_IDXGIOutput1 = parseGuid('00cddea8-939b-4b83-a340-a685226666cc');

export const DXGI_ERROR_NOT_FOUND = 0x887a0002;
export const DXGI_ERROR_WAIT_TIMEOUT = 0x887a0027;
export const DXGI_FORMAT_B8G8R8A8_UNORM = 87;
export const DXGI_MODE_ROTATION_ROTATE90 = 2;
export const DXGI_MODE_ROTATION_ROTATE180 = 3;
export const DXGI_MODE_ROTATION_ROTATE270 = 4;

interface OutputDescription {
  DesktopCoordinates: Rect;
  Rotation: number;
}
const DXGI_OUTPUT_DESC = koffi.struct({
  DeviceName: koffi.array('char16', 32, 'String'),
  DesktopCoordinates: RECT,
  AttachedToDesktop: BOOL,
  Rotation: 'int32',
  Monitor: POINTER,
});

interface FrameInfo {
  /** 0 when only the cursor changed. */
  AccumulatedFrames: number;
  TotalMetadataBufferSize: number;
}
const DXGI_OUTDUPL_FRAME_INFO = koffi.struct({
  LastPresentTime: 'int64',
  LastMouseUpdateTime: 'int64',
  AccumulatedFrames: 'uint32',
  RectsCoalesced: BOOL,
  ProtectedContentMaskedOut: BOOL,
  PointerPosition: koffi.struct({ Position: POINT, Visible: BOOL }),
  TotalMetadataBufferSize: 'uint32',
  PointerShapeBufferSize: 'uint32',
});

export interface MoveRect {
  DestinationRect: Rect;
}
export const DXGI_OUTDUPL_MOVE_RECT = koffi.struct({ SourcePoint: POINT, DestinationRect: RECT });

export const CreateDXGIFactory1 = declareDxgi<
  [interfaceId: Buffer, factory: Output<Pointer>],
  number
>('CreateDXGIFactory1', HRESULT, [POINTER, declareOutput(POINTER)]);

export const IDXGIFactory1 = {
  EnumAdapters1: declareMethod<[index: number, adapter: Output<Pointer>]>(12, HRESULT, [
    'uint32',
    declareOutput(POINTER),
  ]),
  IsCurrent: declareMethod<[]>(13, BOOL, []),
};

export const IDXGIAdapter = {
  EnumOutputs: declareMethod<[index: number, output: Output<Pointer>]>(7, HRESULT, [
    'uint32',
    declareOutput(POINTER),
  ]),
};

export const IDXGIOutput1 = {
  GetDesc: declareMethod<[description: OutputDescription]>(7, HRESULT, [
    declareOutput(DXGI_OUTPUT_DESC),
  ]),
  DuplicateOutput: declareMethod<[device: Pointer, duplication: Output<Pointer>]>(22, HRESULT, [
    POINTER,
    declareOutput(POINTER),
  ]),
};

type MetadataArguments = [byteCount: number, buffer: Buffer, writtenByteCount: Output<number>];
const METADATA_PARAMETER_TYPES = ['uint32', POINTER, declareOutput('uint32')];

export const IDXGIOutputDuplication = {
  AcquireNextFrame: declareMethod<[timeoutMs: number, info: FrameInfo, resource: Output<Pointer>]>(
    8,
    HRESULT,
    ['uint32', declareOutput(DXGI_OUTDUPL_FRAME_INFO), declareOutput(POINTER)],
  ),
  GetFrameDirtyRects: declareMethod<MetadataArguments>(9, HRESULT, METADATA_PARAMETER_TYPES),
  GetFrameMoveRects: declareMethod<MetadataArguments>(10, HRESULT, METADATA_PARAMETER_TYPES),
  ReleaseFrame: declareMethod<[]>(14, HRESULT, []),
};
