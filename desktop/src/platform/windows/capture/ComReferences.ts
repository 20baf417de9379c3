import { checkResult, IUnknown } from '../bindings/com';
import type { Output, Pointer } from '../bindings/windef';

/** Owns COM references that share one lifetime. */
export class ComReferences {
  private readonly objects: Pointer[] = [];

  adoptObject(object: Pointer): Pointer {
    this.objects.push(object);
    return object;
  }

  /** Adopts the object that `callFunction` writes to its parameter. Throws on a failure HRESULT. */
  createObject(functionName: string, callFunction: (object: Output<Pointer>) => number): Pointer {
    const object: Output<Pointer> = [0n];
    checkResult(functionName, callFunction(object));
    return this.adoptObject(object[0]);
  }

  queryInterface(object: Pointer, interfaceId: Buffer): Pointer {
    return this.createObject('QueryInterface', (result) =>
      IUnknown.QueryInterface(object, interfaceId, result),
    );
  }

  releaseAll(): void {
    for (const object of this.objects.splice(0).reverse()) IUnknown.Release(object);
  }
}
