import koffi, { type LibraryHandle } from 'koffi';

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
  ) => {
    let boundFunction: ((...values: Arguments) => Result) | undefined;
    return (...values: Arguments): Result => {
      library ??= koffi.load(libraryPath);
      boundFunction ??= library.func('__stdcall', name, resultType, parameterTypes);
      return boundFunction(...values);
    };
  };
}

/** A pointer through which the function returns a value of `type`. */
export function declareOutput(type: NativeType): NativeType {
  return koffi.out(koffi.pointer(type));
}
