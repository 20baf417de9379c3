import type { Signature } from './types';

/** The result and parameter types of each function, by library. */
// prettier-ignore
export const FUNCTION_SIGNATURES = {
  objc: {
    objc_autoreleasePoolPush: ['ref', []],
    objc_autoreleasePoolPop: ['void', ['ref']],
  },
  CoreFoundation: {
    CFRelease: ['void', ['ref']],
    CFArrayCreate: ['nullableRef', ['nullableRef', 'buffer', 'int64', 'nullableRef']],
    CFArrayGetCount: ['int64', ['ref']],
    CFArrayGetValueAtIndex: ['ref', ['ref', 'int64']],
    CFDataGetBytePtr: ['ref', ['ref']],
    CFDictionaryCreate: ['nullableRef', ['nullableRef', 'buffer', 'buffer', 'int64', 'ref', 'ref']],
    CFDictionaryGetValue: ['nullableRef', ['ref', 'ref']],
    CFNumberGetValue: ['bool', ['ref', 'int64', 'buffer']],
    CFRunLoopRunInMode: ['int32', ['ref', 'double', 'bool']],
    CFStringCreateWithCString: ['nullableRef', ['nullableRef', 'str', 'uint32']],
    CFStringGetCString: ['bool', ['ref', 'buffer', 'int64', 'uint32']],
    CFStringGetLength: ['int64', ['ref']],
    CFURLCreateWithString: ['nullableRef', ['nullableRef', 'ref', 'nullableRef']],
  },
  CoreGraphics: {
    CGEventSourceCounterForEventType: ['uint32', ['int32', 'uint32']],
    CGEventSourceCreate: ['nullableRef', ['int32']],
    CGEventSourceKeyState: ['bool', ['int32', 'uint16']],
    CGEventCreate: ['nullableRef', ['ref']],
    CGEventCreateKeyboardEvent: ['nullableRef', ['ref', 'uint16', 'bool']],
    CGEventCreateMouseEvent: ['nullableRef', ['ref', 'uint32', 'CGPoint', 'uint32']],
    // CGEventCreateScrollWheelEvent is variadic, which has its own calling convention on arm64.
    CGEventCreateScrollWheelEvent2: ['nullableRef', ['ref', 'uint32', 'uint32', 'int32', 'int32', 'int32']],
    CGEventKeyboardSetUnicodeString: ['void', ['ref', 'uint64', 'str16']],
    CGEventSetDoubleValueField: ['void', ['ref', 'uint32', 'double']],
    CGEventSetIntegerValueField: ['void', ['ref', 'uint32', 'int64']],
    CGEventSetFlags: ['void', ['ref', 'uint64']],
    CGEventSetLocation: ['void', ['ref', 'CGPoint']],
    CGEventSetType: ['void', ['ref', 'uint32']],
    CGEventPost: ['void', ['uint32', 'ref']],

    CGGetOnlineDisplayList: ['int32', ['uint32', 'buffer', 'buffer']],
    CGMainDisplayID: ['uint32', []],
    CGDisplayBounds: ['CGRect', ['uint32']],
    CGDisplayCopyDisplayMode: ['nullableRef', ['uint32']],
    CGDisplayMirrorsDisplay: ['uint32', ['uint32']],
    CGDisplayModeGetPixelWidth: ['uint64', ['ref']],
    CGDisplayModeGetWidth: ['uint64', ['ref']],

    CGRectMakeWithDictionaryRepresentation: ['bool', ['ref', 'buffer']],
    CGWindowListCopyWindowInfo: ['nullableRef', ['uint32', 'uint32']],
    CGWindowListCreateDescriptionFromArray: ['nullableRef', ['ref']],

    CGBitmapContextCreate: ['nullableRef', ['buffer', 'uint64', 'uint64', 'uint64', 'uint64', 'ref', 'uint32']],
    CGColorSpaceCreateWithName: ['nullableRef', ['ref']],
    CGContextDrawImage: ['void', ['ref', 'CGRect', 'ref']],
    CGContextSetBlendMode: ['void', ['ref', 'int32']],
    CGWindowListCreateImage: ['nullableRef', ['CGRect', 'uint32', 'uint32', 'uint32']],
    CGPreflightScreenCaptureAccess: ['bool', []],
    CGRequestScreenCaptureAccess: ['bool', []],

    // Undocumented, and without a public equivalent.
    CGSCopySpacesForWindows: ['nullableRef', ['int32', 'int32', 'ref']],
    CGSMainConnectionID: ['int32', []],
  },
  ApplicationServices: {
    AXUIElementCopyAttributeValue: ['int32', ['ref', 'ref', 'buffer']],
    AXUIElementCreateApplication: ['nullableRef', ['int32']],
    AXUIElementCreateSystemWide: ['nullableRef', []],
    AXUIElementPerformAction: ['int32', ['ref', 'ref']],
    AXUIElementSetAttributeValue: ['int32', ['ref', 'ref', 'ref']],
    AXUIElementSetMessagingTimeout: ['int32', ['ref', 'float']],
    AXIsProcessTrusted: ['bool', []],
    AXIsProcessTrustedWithOptions: ['bool', ['ref']],
    // Undocumented, and without a public equivalent.
    _AXUIElementGetWindow: ['int32', ['ref', 'buffer']],
  },
  Carbon: {
    LMGetKbdType: ['uint8', []],
    TISCopyCurrentASCIICapableKeyboardLayoutInputSource: ['nullableRef', []],
    TISCopyCurrentKeyboardLayoutInputSource: ['nullableRef', []],
    TISGetInputSourceProperty: ['nullableRef', ['ref', 'ref']],
  },
  CoreServices: {
    UCKeyTranslate: [
      'int32',
      ['ref', 'uint16', 'uint16', 'uint32', 'uint32', 'uint32', 'buffer', 'uint64', 'buffer', 'buffer'],
    ],
    LSOpenCFURLRef: ['int32', ['ref', 'nullableRef']],
  },
  IOKit: {
    IOPMAssertionCreateWithName: ['int32', ['ref', 'uint32', 'ref', 'buffer']],
    IOPMAssertionDeclareUserActivity: ['int32', ['ref', 'uint32', 'buffer']],
    IOPMAssertionRelease: ['int32', ['uint32']],
  },
  SystemConfiguration: {
    SCDynamicStoreCopyComputerName: ['nullableRef', ['nullableRef', 'nullableRef']],
  },
} as const satisfies Record<string, Record<string, Signature>>;

/** The library of each global variable. */
export const VARIABLE_LIBRARIES = {
  kAXTrustedCheckOptionPrompt: 'ApplicationServices',
  kCFBooleanFalse: 'CoreFoundation',
  kCFBooleanTrue: 'CoreFoundation',
  kCFRunLoopDefaultMode: 'CoreFoundation',
  kCFTypeArrayCallBacks: 'CoreFoundation',
  kCFTypeDictionaryKeyCallBacks: 'CoreFoundation',
  kCFTypeDictionaryValueCallBacks: 'CoreFoundation',
  kCGColorSpaceSRGB: 'CoreGraphics',
  kCGWindowAlpha: 'CoreGraphics',
  kCGWindowBounds: 'CoreGraphics',
  kCGWindowIsOnscreen: 'CoreGraphics',
  kCGWindowLayer: 'CoreGraphics',
  kCGWindowName: 'CoreGraphics',
  kCGWindowNumber: 'CoreGraphics',
  kCGWindowOwnerName: 'CoreGraphics',
  kCGWindowOwnerPID: 'CoreGraphics',
  kTISPropertyUnicodeKeyLayoutData: 'Carbon',
} as const satisfies Record<string, keyof typeof FUNCTION_SIGNATURES>;
