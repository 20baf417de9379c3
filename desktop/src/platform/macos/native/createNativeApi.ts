import koffi, { type LibraryHandle, type TypeObject } from 'koffi';

import { bindLazily } from '../../bindLazily';
import { FUNCTION_SIGNATURES, VARIABLE_LIBRARIES } from './declarations';
import type { NativeFunctions, NativeType, Reference, Signature } from './types';

type Signatures = typeof FUNCTION_SIGNATURES;
export type VariableName = keyof typeof VARIABLE_LIBRARIES;

/** Everything that this platform calls in macOS. */
export interface NativeApi extends NativeFunctions<
  Signatures['objc'] &
    Signatures['CoreFoundation'] &
    Signatures['CoreGraphics'] &
    Signatures['ApplicationServices'] &
    Signatures['Carbon'] &
    Signatures['CoreServices'] &
    Signatures['IOKit'] &
    Signatures['SystemConfiguration']
> {
  getAddress(name: VariableName): Reference;
  /** Returns the object that the variable points to. */
  getConstant(name: VariableName): Reference;
}

type KoffiType = string | TypeObject;
type UntypedFunction = (...values: unknown[]) => unknown;

export interface Library extends Pick<LibraryHandle, 'symbol'> {
  func(name: string, result: KoffiType, parameters: KoffiType[]): UntypedFunction;
}

const KOFFI_TYPES: Partial<Record<NativeType, KoffiType>> = {
  ref: 'void *',
  nullableRef: 'void *',
  buffer: 'void *',
  CGPoint: koffi.struct({ x: 'double', y: 'double' }),
  // The origin and the size are flattened, which changes neither the layout nor the registers.
  CGRect: koffi.struct({ x: 'double', y: 'double', width: 'double', height: 'double' }),
};

function getKoffiType(type: NativeType): KoffiType {
  return KOFFI_TYPES[type] ?? type;
}

function loadSystemLibrary(name: string): Library {
  if (name === 'objc') return koffi.load('/usr/lib/libobjc.A.dylib');
  return koffi.load(`/System/Library/Frameworks/${name}.framework/${name}`);
}

function memoize<Key, Value>(createValue: (key: Key) => Value): (key: Key) => Value {
  const values = new Map<Key, Value>();
  return (key) => {
    const value = values.get(key) ?? createValue(key);
    values.set(key, value);
    return value;
  };
}

/** Binds at the first call, so that a function that macOS drops disables only its own feature. */
function bindFunction(library: Library, name: string, signature: Signature): UntypedFunction {
  const [result, parameters] = signature;
  return bindLazily(() => library.func(name, getKoffiType(result), parameters.map(getKoffiType)));
}

export function createNativeApi(loadLibrary = loadSystemLibrary): NativeApi {
  const getLibrary = memoize(loadLibrary);
  const getAddress = (name: VariableName): Reference =>
    getLibrary(VARIABLE_LIBRARIES[name]).symbol(name) as Reference;
  const getConstant = memoize(
    (name: VariableName) => koffi.decode(getAddress(name), 'void *') as Reference,
  );
  const functions = Object.entries(FUNCTION_SIGNATURES).flatMap(([libraryName, signatures]) =>
    Object.entries<Signature>(signatures).map(
      ([name, signature]) =>
        [name, bindFunction(getLibrary(libraryName), name, signature)] as const,
    ),
  );
  return { ...Object.fromEntries(functions), getAddress, getConstant } as NativeApi;
}
