import type { ObjectHeap } from './ObjectHeap';
import type { FakeFunctions, MacState } from './types';

export function createFakeSystemServices(state: MacState, heap: ObjectHeap): FakeFunctions {
  let assertionId = 0;

  function addAssertion(type: string, output: NodeJS.TypedArray): number {
    output[0] = ++assertionId;
    state.powerAssertions.set(assertionId, type);
    return 0;
  }

  return {
    AXIsProcessTrusted: () => state.accessibility === 'granted',
    AXIsProcessTrustedWithOptions(options) {
      const prompt = heap.getValue<Record<string, string>>(options).kAXTrustedCheckOptionPrompt;
      if (prompt === 'kCFBooleanTrue') state.userPrompts.push('accessibility prompt');
      return state.accessibility === 'granted';
    },
    CGPreflightScreenCaptureAccess: () => state.screenRecording === 'granted',
    CGRequestScreenCaptureAccess() {
      state.userPrompts.push('screen recording prompt');
      return state.screenRecording === 'granted';
    },
    LSOpenCFURLRef(url) {
      state.userPrompts.push(heap.getValue(url));
      return 0;
    },
    IOPMAssertionCreateWithName: (type, _level, _name, output) =>
      addAssertion(heap.getValue(type), output),
    IOPMAssertionDeclareUserActivity: (_name, _userType, output) =>
      addAssertion('UserIsActive', output),
    IOPMAssertionRelease(releasedId) {
      state.powerAssertions.delete(releasedId);
      return 0;
    },
    SCDynamicStoreCopyComputerName: () =>
      state.computerName ? heap.createObject(state.computerName) : null,
  };
}
