import koffi from 'koffi';

import { declareMethod, HRESULT, parseGuid } from './com';
import { declareLibrary, declareOutput } from './declareLibrary';
import { POINTER, type Output, type Pointer, type Rect } from './windef';

const declareD3d11 = declareLibrary('d3d11.dll');

export const IID_ID3D11Texture2D = parseGuid('6f15aaf2-d208-4e89-9ab4-489535d34f9c');

export const D3D_DRIVER_TYPE_UNKNOWN = 0;
export const D3D11_CPU_ACCESS_READ = 0x20000;
export const D3D11_MAP_READ = 1;
export const D3D11_SDK_VERSION = 7;
export const D3D11_USAGE_STAGING = 3;

interface TextureDescription {
  Width: number;
  Height: number;
  MipLevels: number;
  ArraySize: number;
  Format: number;
  SampleDesc: { Count: number };
  Usage: number;
  CPUAccessFlags: number;
}
const D3D11_TEXTURE2D_DESC = koffi.struct({
  Width: 'uint32',
  Height: 'uint32',
  MipLevels: 'uint32',
  ArraySize: 'uint32',
  Format: 'int32',
  SampleDesc: koffi.struct({ Count: 'uint32', Quality: 'uint32' }),
  Usage: 'int32',
  BindFlags: 'uint32',
  CPUAccessFlags: 'uint32',
  MiscFlags: 'uint32',
});

interface Box extends Rect {
  front: number;
  back: number;
}
const D3D11_BOX = koffi.struct({
  left: 'uint32',
  top: 'uint32',
  front: 'uint32',
  right: 'uint32',
  bottom: 'uint32',
  back: 'uint32',
});

interface MappedSubresource {
  pData: Pointer;
  RowPitch: number;
}
const D3D11_MAPPED_SUBRESOURCE = koffi.struct({
  pData: POINTER,
  RowPitch: 'uint32',
  DepthPitch: 'uint32',
});

export const D3D11CreateDevice = declareD3d11<
  [
    adapter: Pointer,
    driverType: number,
    software: null,
    flags: number,
    featureLevels: null,
    featureLevelCount: number,
    sdkVersion: number,
    device: Output<Pointer>,
    featureLevel: null,
    context: Output<Pointer>,
  ],
  number
>('D3D11CreateDevice', HRESULT, [
  POINTER,
  'int32',
  POINTER,
  'uint32',
  POINTER,
  'uint32',
  'uint32',
  declareOutput(POINTER),
  POINTER,
  declareOutput(POINTER),
]);

export const ID3D11Device = {
  CreateTexture2D: declareMethod<
    [description: TextureDescription, initialData: null, texture: Output<Pointer>]
  >(5, HRESULT, [koffi.pointer(D3D11_TEXTURE2D_DESC), POINTER, declareOutput(POINTER)]),
};

export const ID3D11DeviceContext = {
  Map: declareMethod<
    [
      resource: Pointer,
      subresource: number,
      mapType: number,
      flags: number,
      mapped: MappedSubresource,
    ]
  >(14, HRESULT, [POINTER, 'uint32', 'int32', 'uint32', declareOutput(D3D11_MAPPED_SUBRESOURCE)]),
  Unmap: declareMethod<[resource: Pointer, subresource: number], void>(15, 'void', [
    POINTER,
    'uint32',
  ]),
  CopySubresourceRegion: declareMethod<
    [
      target: Pointer,
      targetSubresource: number,
      x: number,
      y: number,
      z: number,
      source: Pointer,
      sourceSubresource: number,
      sourceBox: Box,
    ],
    void
  >(46, 'void', [
    POINTER,
    'uint32',
    'uint32',
    'uint32',
    'uint32',
    POINTER,
    'uint32',
    koffi.pointer(D3D11_BOX),
  ]),
};
