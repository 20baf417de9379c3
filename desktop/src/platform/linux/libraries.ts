import koffi, { type LibraryHandle } from 'koffi';

import { StartupError } from '../../StartupError';
import { bindLazily } from '../bindLazily';

export type Pointer = bigint;

/** An output parameter: the call replaces its element. */
export type Output<Value = number> = [Value];

// koffi unloads a library whose handle is garbage-collected, while Xlib still points into it.
const libraries = new Map<string, LibraryHandle>();

export function loadLibrary(fileName: string): LibraryHandle {
  try {
    const library = libraries.get(fileName) ?? koffi.load(fileName);
    libraries.set(fileName, library);
    return library;
  } catch (cause) {
    throw new StartupError(
      `Nibwire needs the system library ${fileName}. Install the package that provides it, then start Nibwire again.`,
      { cause },
    );
  }
}

/** Loads the library at the first call, so that importing a binding works on every OS. */
export function bindFunction<Arguments extends unknown[], Result = void>(
  fileName: string,
  prototype: string,
): (...args: Arguments) => Result {
  return bindLazily<Arguments, Result>(() => loadLibrary(fileName).func(prototype));
}
