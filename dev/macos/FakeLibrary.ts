import koffi from 'koffi';

import type { Library } from '../../desktop/src/platform/macos/native/createNativeApi';
import type { ObjectHeap } from './ObjectHeap';
import type { FakeFunctions } from './types';

type UntypedFunction = ReturnType<Library['func']>;

/** Exposes `functions` as C functions, so that koffi marshals each call as it does on a Mac. */
export class FakeLibrary implements Library {
  private readonly callbacks: bigint[] = [];
  private readonly variables: unknown[] = [];

  constructor(
    private readonly functions: FakeFunctions,
    private readonly heap: ObjectHeap,
  ) {}

  func(...[name, result, parameters]: Parameters<Library['func']>): UntypedFunction {
    const implementation = this.functions[name as keyof FakeFunctions] as
      UntypedFunction | undefined;
    if (!implementation) throw new Error(`cannot find function ${name}`);
    const prototype = koffi.proto(result, parameters);
    let callerValues: unknown[] = [];
    // A typed array arrives as an address; the implementation gets the array itself.
    const restoreArray = (value: unknown, index: number): unknown =>
      ArrayBuffer.isView(callerValues[index]) ? callerValues[index] : value;
    const callback = koffi.register(
      (...values: unknown[]) => implementation(...values.map(restoreArray)),
      koffi.pointer(prototype),
    );
    this.callbacks.push(callback);
    return (...values) => {
      callerValues = values;
      return koffi.call(callback, prototype, ...values) as unknown;
    };
  }

  symbol(name: string): unknown {
    const variable: unknown = koffi.alloc('void *', 1);
    koffi.encode(variable, 'void *', this.heap.getConstant(name));
    this.variables.push(variable);
    return variable;
  }

  unload(): void {
    for (const callback of this.callbacks.splice(0)) koffi.unregister(callback);
    for (const variable of this.variables.splice(0)) koffi.free(variable);
  }
}
