/** The CGEventSourceStateID of the Mac's own keyboards and pointing devices. */
export const HID_SYSTEM_STATE = 1;

/** Values of CGEventType. `gesture` is undocumented. */
export const EventType = {
  leftMouseDown: 1,
  leftMouseUp: 2,
  rightMouseDown: 3,
  rightMouseUp: 4,
  mouseMoved: 5,
  leftMouseDragged: 6,
  rightMouseDragged: 7,
  tabletProximity: 24,
  otherMouseDown: 25,
  gesture: 29,
} as const;

/** Values of CGEventField. The `gesture` fields are undocumented. */
export const INTEGER_FIELDS = {
  // First, because the subtype decides whether a mouse event has the tablet fields.
  mouseSubtype: 7,
  mouseEventNumber: 0,
  mouseClickState: 1,
  mouseDeltaX: 4,
  mouseDeltaY: 5,
  tabletButtons: 18,
  tabletDeviceId: 24,
  proximityDeviceId: 31,
  proximityVendorPointerType: 33,
  proximityCapabilityMask: 36,
  proximityPointerType: 37,
  proximityEnter: 38,
  scrollIsContinuous: 88,
  scrollPhase: 99,
  gestureSubtype: 110,
  gesturePhase: 132,
} as const;

export const DOUBLE_FIELDS = {
  mousePressure: 2,
  tabletPressure: 19,
  tabletTiltX: 20,
  tabletTiltY: 21,
  gestureMagnification: 113,
  gestureRotation: 114,
} as const;

export type EventFields = Partial<
  Record<keyof typeof INTEGER_FIELDS | keyof typeof DOUBLE_FIELDS, number>
>;
