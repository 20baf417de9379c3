import { FakeLibrary } from '../../../../../dev/macos/FakeLibrary';
import { ObjectHeap } from '../../../../../dev/macos/ObjectHeap';
import { createNativeApi } from './createNativeApi';
import { FUNCTION_SIGNATURES } from './declarations';

const SAMPLE_VALUES = {
  void: undefined,
  bool: true,
  uint8: 0xff,
  uint16: 0xffff,
  int32: -25_204,
  uint32: 0xffff_ffff,
  int64: -(2 ** 40),
  uint64: 2 ** 40,
  float: 0.25,
  double: 0.1,
  str: 'é日😀',
  str16: 'é日😀',
  ref: 0x8000_0000_0000_0001n,
  nullableRef: null,
  buffer: new Uint32Array(1),
  CGPoint: { x: -1.5, y: 2.5 },
  CGRect: { x: -1.5, y: 2.5, width: 3.5, height: 4.5 },
};

const SIGNATURES = Object.values(FUNCTION_SIGNATURES).flatMap(Object.entries);

let library;

function createApi(functions) {
  library = new FakeLibrary(functions, new ObjectHeap());
  return createNativeApi(() => library);
}

afterEach(() => library.unload());

it.each(SIGNATURES)('koffi parses and marshals %s', (name, [resultType, parameterTypes]) => {
  const values = parameterTypes.map((type) => SAMPLE_VALUES[type]);
  const implementation = jest.fn(() => SAMPLE_VALUES[resultType]);

  const result = createApi({ [name]: implementation })[name](...values);

  expect(implementation.mock.calls).toEqual([values]);
  expect(result).toEqual(SAMPLE_VALUES[resultType]);
});

it('fails at the call, not at the start, for a function that macOS lacks', () => {
  const api = createApi({});
  expect(() => api.CGSMainConnectionID()).toThrow('cannot find function CGSMainConnectionID');
});
