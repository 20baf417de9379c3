import type { Point } from '@nibwire/protocol';

import type { NativeApi } from '../native/createNativeApi';
import { ReleasePool, withReleasePool } from '../native/releasePool';
import type { Reference } from '../native/types';
import {
  DOUBLE_FIELDS,
  type EventFields,
  EventType,
  HID_SYSTEM_STATE,
  INTEGER_FIELDS,
} from './eventConstants';

const PRIVATE_SOURCE_STATE = -1;
const HID_EVENT_TAP = 0;
const PIXEL_SCROLL_UNIT = 0;
const SCROLL_AXIS_COUNT = 2;

export const MouseButton = { left: 0, right: 1 } as const;

interface EventValues {
  /** CGEventFlags. */
  flags: number;
  fields?: EventFields;
}

interface PointerEventValues extends EventValues {
  position: Point;
}

/** Creates and posts Quartz events. */
export class QuartzEventSource {
  private readonly pool: ReleasePool;
  private readonly source: Reference;
  private isClosed = false;

  constructor(private readonly api: NativeApi) {
    this.pool = new ReleasePool(api);
    this.source = this.pool.add('CGEventSource', api.CGEventSourceCreate(PRIVATE_SOURCE_STATE));
  }

  postMouseEvent(type: number, button: number, values: PointerEventValues): void {
    this.postEvent(values, (pool) =>
      pool.add(
        'CGEvent',
        this.api.CGEventCreateMouseEvent(this.source, type, values.position, button),
      ),
    );
  }

  /** `delta` is in whole points; positive values move the content right and down. */
  postScrollEvent(delta: Point, values: PointerEventValues): void {
    const { api, source } = this;
    this.postEvent(values, (pool) => {
      const event = pool.add(
        'CGEvent',
        api.CGEventCreateScrollWheelEvent2(
          source,
          PIXEL_SCROLL_UNIT,
          SCROLL_AXIS_COUNT,
          delta.y,
          delta.x,
          0,
        ),
      );
      api.CGEventSetLocation(event, values.position);
      return event;
    });
  }

  /** For the event types that have no Create function of their own. */
  postGenericEvent(type: number, values: PointerEventValues): void {
    const { api, source } = this;
    this.postEvent(values, (pool) => {
      const event = pool.add('CGEvent', api.CGEventCreate(source));
      api.CGEventSetType(event, type);
      api.CGEventSetLocation(event, values.position);
      return event;
    });
  }

  /** `text` replaces the characters that the layout assigns to `virtualKey`. */
  postKeyEvent(virtualKey: number, isDown: boolean, flags: number, text?: string): void {
    const { api, source } = this;
    this.postEvent({ flags }, (pool) => {
      const event = pool.add('CGEvent', api.CGEventCreateKeyboardEvent(source, virtualKey, isDown));
      if (text) api.CGEventKeyboardSetUnicodeString(event, text.length, text);
      return event;
    });
  }

  /** Returns the number of button presses since the window server started. */
  getSystemPressCount(): number {
    return [EventType.leftMouseDown, EventType.rightMouseDown, EventType.otherMouseDown]
      .map((type) => this.api.CGEventSourceCounterForEventType(HID_SYSTEM_STATE, type))
      .reduce((sum, pressCount) => sum + pressCount);
  }

  close(): void {
    this.isClosed = true;
    this.pool.releaseAll();
  }

  private postEvent(values: EventValues, createEvent: (pool: ReleasePool) => Reference): void {
    if (this.isClosed) throw new Error('cannot post an event: the CGEventSource is released');
    const { api } = this;
    withReleasePool(api, (pool) => {
      const event = createEvent(pool);
      this.setFields(event, values.fields ?? {});
      api.CGEventSetFlags(event, values.flags);
      api.CGEventPost(HID_EVENT_TAP, event);
    });
  }

  private setFields(event: Reference, fields: Record<string, number | undefined>): void {
    for (const [name, field] of Object.entries(INTEGER_FIELDS)) {
      if (fields[name] !== undefined) {
        this.api.CGEventSetIntegerValueField(event, field, fields[name]);
      }
    }
    for (const [name, field] of Object.entries(DOUBLE_FIELDS)) {
      if (fields[name] !== undefined) {
        this.api.CGEventSetDoubleValueField(event, field, fields[name]);
      }
    }
  }
}
