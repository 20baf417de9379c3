import type { Reference } from '../../desktop/src/platform/macos/native/types';
import type { ObjectHeap } from './ObjectHeap';
import type { FakeFunctions, MacState } from './types';

/** A CFString is a string, a CFArray an array and a CFDictionary an object. */
export function createFakeCoreFoundation(state: MacState, heap: ObjectHeap): FakeFunctions {
  const getElement = (value: unknown, container: Reference): Reference =>
    value === true ? heap.getConstant('kCFBooleanTrue') : heap.addObject(value, container);
  const readObjects = (references: NodeJS.TypedArray): string[] =>
    [...references].map((reference) => heap.getValue(BigInt(reference)));

  return {
    objc_autoreleasePoolPush: () => heap.createObject('autorelease pool'),
    objc_autoreleasePoolPop: (pool) => heap.releaseObject(pool),
    CFRelease: (reference) => heap.releaseObject(reference),
    CFArrayCreate: (_allocator, values, count, callbacks) =>
      heap.createObject(
        (callbacks ? readObjects(values) : [...values].map(Number)).slice(0, count),
      ),
    CFArrayGetCount: (array) => heap.getValue<unknown[]>(array).length,
    CFArrayGetValueAtIndex: (array, index) =>
      getElement(heap.getValue<unknown[]>(array)[index], array),
    CFDataGetBytePtr: (data) => heap.addObject(heap.getValue(data), data),
    CFDictionaryCreate(_allocator, keys, values) {
      const entries = readObjects(keys).map((key, index) => [key, readObjects(values)[index]]);
      return heap.createObject(Object.fromEntries(entries));
    },
    CFDictionaryGetValue(dictionary, key) {
      const value = heap.getValue<Record<string, unknown>>(dictionary)[heap.getValue<string>(key)];
      return value === undefined ? null : getElement(value, dictionary);
    },
    CFNumberGetValue(number, _type, output) {
      output[0] = heap.getValue(number);
      return true;
    },
    CFRunLoopRunInMode() {
      const [timedOut, handledSource] = [3, 4];
      const deliverNotification = state.pendingNotifications.shift();
      deliverNotification?.();
      return deliverNotification ? handledSource : timedOut;
    },
    CFStringCreateWithCString: (_allocator, text) => heap.createObject(text),
    CFStringGetCString(string, output, capacity) {
      const bytes = Buffer.from(`${heap.getValue<string>(string)}\0`);
      bytes.copy(output as Uint8Array);
      return bytes.length <= capacity;
    },
    CFStringGetLength: (string) => heap.getValue<string>(string).length,
    CFURLCreateWithString: (_allocator, string) => heap.createObject(heap.getValue(string)),
  };
}
