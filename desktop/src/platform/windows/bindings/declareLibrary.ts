import koffi, { type LibraryHandle } from 'koffi';

import { bindLazily } from '../../bindLazily';

/** A C type, as koffi describes it. */
export type NativeType = Parameters<typeof koffi.sizeof>[0];

type FunctionDeclarer = <Arguments extends unknown[], Result>(
  name: string,
  resultType: NativeType,
  parameterTypes: NativeType[],
) => (...values: Arguments) => Result;

/** Each function is bound at its first call, so that its declaration can be imported on any OS. */
export function declareLibrary(libraryPath: string): FunctionDeclarer {
  let library: LibraryHandle | undefined;
  return <Arguments extends unknown[], Result>(
    name: string,
    resultType: NativeType,
    parameterTypes: NativeType[],
  ) =>
    bindLazily<Arguments, Result>(() => {
      library ??= koffi.load(libraryPath);
      return library.func('__stdcall', name, resultType, parameterTypes);
    });
}

/** A pointer through which the function returns a value of `type`. */
export function declareOutput(type: NativeType): NativeType {
  return koffi.out(koffi.pointer(type));
}
