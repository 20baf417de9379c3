import type { Reference } from '../../desktop/src/platform/macos/native/types';
import type { ObjectHeap } from './ObjectHeap';
import type { FakeFunctions, KeyboardLayout, MacState, PostedEvent } from './types';

const KEY_DOWN_TYPE = 10;
const KEY_UP_TYPE = 11;
const SCROLL_TYPE = 22;
const SUBTYPE_FIELD = 7;
const TABLET_POINT_FIELDS = [18, 19, 20, 21, 24];

export function createFakeEventFunctions(state: MacState, heap: ObjectHeap): FakeFunctions {
  function createEvent(source: Reference, event: PostedEvent): Reference {
    heap.getValue(source);
    return heap.createObject(event);
  }

  function updateEvent(event: Reference, values: Partial<PostedEvent>): void {
    Object.assign(heap.getValue<PostedEvent>(event), values);
  }

  function setField(event: Reference, field: number, value: number): void {
    const { fields } = heap.getValue<PostedEvent>(event);
    // macOS discards a tablet field that is set before the subtype.
    if (TABLET_POINT_FIELDS.includes(field) && !fields?.[SUBTYPE_FIELD]) return;
    // Adding 0 converts -0, which `toEqual` distinguishes, to 0.
    updateEvent(event, { fields: { ...fields, [field]: value + 0 } });
  }

  return {
    CGEventSourceCounterForEventType: (_stateId, type) => state.physicalEventCounts[type] ?? 0,
    CGEventSourceCreate: () => heap.createObject('event source'),
    CGEventSourceKeyState: (_stateId, virtualKey) => state.physicalKeysDown.includes(virtualKey),
    CGEventCreate: (source) => createEvent(source, { type: 0 }),
    CGEventCreateKeyboardEvent: (source, virtualKey, isDown) =>
      createEvent(source, { type: isDown ? KEY_DOWN_TYPE : KEY_UP_TYPE, virtualKey }),
    CGEventCreateMouseEvent: (source, type, position, button) =>
      createEvent(source, { type, position, button }),
    CGEventCreateScrollWheelEvent2: (source, unit, _axisCount, vertical, horizontal) =>
      createEvent(source, { type: SCROLL_TYPE, scroll: { unit, vertical, horizontal } }),
    CGEventKeyboardSetUnicodeString: (event, length, text) =>
      updateEvent(event, { text: text.slice(0, length) }),
    CGEventSetDoubleValueField: setField,
    CGEventSetIntegerValueField: setField,
    CGEventSetFlags: (event, flags) => updateEvent(event, { flags }),
    CGEventSetLocation: (event, position) => updateEvent(event, { position }),
    CGEventSetType: (event, type) => updateEvent(event, { type }),
    CGEventPost(_tap, event) {
      state.postedEvents.push({ ...heap.getValue<PostedEvent>(event) });
    },
  };
}

export function createFakeLayoutFunctions(state: MacState, heap: ObjectHeap): FakeFunctions {
  return {
    LMGetKbdType: () => 0,
    TISCopyCurrentASCIICapableKeyboardLayoutInputSource: () => heap.createObject(state.latinLayout),
    TISCopyCurrentKeyboardLayoutInputSource: () => heap.createObject(state.activeLayout),
    TISGetInputSourceProperty: (source) => heap.addObject(heap.getValue(source), source),
    UCKeyTranslate(...values) {
      const [layout, virtualKey, , modifierState, , , , , length, codeUnits] = values;
      const text = heap.getValue<KeyboardLayout>(layout)[modifierState]?.[virtualKey] ?? '';
      length[0] = BigInt(text.length);
      if (text) codeUnits[0] = text.charCodeAt(0);
      return 0;
    },
  };
}
