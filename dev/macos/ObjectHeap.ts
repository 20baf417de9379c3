import type { Reference } from '../../desktop/src/platform/macos/native/types';

type Owner = Reference | 'caller' | 'system';

/** The top bit is set, as in the tagged pointers of Apple silicon. */
const FIRST_ADDRESS = 0x8000_0000_0000_1000n;

/** Simulates Core Foundation's ownership rules, and throws where macOS would crash. */
export class ObjectHeap {
  private readonly objects = new Map<Reference, { value: unknown; owner: Owner }>();
  private readonly constants = new Map<string, Reference>();
  private nextAddress = FIRST_ADDRESS;

  /** Returns an object that the caller must release. */
  createObject(value: unknown): Reference {
    return this.addObject(value, 'caller');
  }

  /** Returns an object that is valid for as long as `owner` is. */
  addObject(value: unknown, owner: Owner): Reference {
    const reference = this.nextAddress++;
    this.objects.set(reference, { value, owner });
    return reference;
  }

  /** The value of a constant is its name. */
  getConstant(name: string): Reference {
    const reference = this.constants.get(name) ?? this.addObject(name, 'system');
    this.constants.set(name, reference);
    return reference;
  }

  getValue<Value>(reference: Reference): Value {
    const object = this.objects.get(reference);
    if (!object) throw new Error(`use of the released or invalid reference ${reference}`);
    if (typeof object.owner === 'bigint') this.getValue(object.owner);
    return object.value as Value;
  }

  releaseObject(reference: Reference): void {
    if (this.objects.get(reference)?.owner !== 'caller') {
      throw new Error(`release of the reference ${reference}, which the caller does not own`);
    }
    this.objects.delete(reference);
  }

  listUnreleasedValues(): unknown[] {
    return [...this.objects.values()]
      .filter(({ owner }) => owner === 'caller')
      .map(({ value }) => value);
  }
}
