import type { Rectangle } from '@nibwire/protocol';
import koffi from 'koffi';

import type { Output } from './libraries';
import { EVENT_BYTE_COUNT, type XConnection } from './XConnection';
import { XDamageCreate, XDamageQueryExtension } from './xExtensions';
import { XConnectionNumber, XNextEvent, XPending } from './xlib';

/** Each event carries its rectangle, so no round trip is needed to fetch or reset the damage. */
const DAMAGE_REPORT_RAW_RECTANGLES = 0;

/** `offsetof(XDamageNotifyEvent, area)`. */
const AREA_OFFSET = 64;

/** Reports the regions that clients draw to, as soon as the X connection is readable. */
export class DamageWatcher {
  private readonly event = Buffer.alloc(EVENT_BYTE_COUNT);
  private readonly damageEventType: number;
  private readonly pollHandle: ReturnType<typeof koffi.node.poll>;
  private scheduledRead: NodeJS.Immediate | undefined;

  constructor(
    private readonly connection: XConnection,
    private readonly onChange: (regions: Rectangle[]) => void,
  ) {
    const { display, rootWindow } = connection;
    const eventBase: Output = [0];
    if (!XDamageQueryExtension(display, eventBase, [0])) {
      throw new Error('the X server has no DAMAGE extension');
    }
    this.damageEventType = eventBase[0];
    XDamageCreate(display, rootWindow, DAMAGE_REPORT_RAW_RECTANGLES);
    connection.flush();
    // Node runs no microtasks after a koffi poll callback, so `onChange` is not called from it.
    this.pollHandle = koffi.node.poll(XConnectionNumber(display), () => this.scheduleRead());
  }

  /** Call it after each round trip too: Xlib then queues events, and the socket is not readable. */
  scheduleRead(): void {
    this.scheduledRead ??= setImmediate(() => this.readEvents());
  }

  close(): void {
    clearImmediate(this.scheduledRead);
    this.pollHandle.close();
  }

  private readEvents(): void {
    this.scheduledRead = undefined;
    const { event } = this;
    const { display } = this.connection;
    const regions: Rectangle[] = [];
    for (let eventCount = XPending(display); eventCount > 0; eventCount--) {
      XNextEvent(display, event);
      if (event.readInt32LE(0) !== this.damageEventType) continue;
      regions.push({
        x: event.readInt16LE(AREA_OFFSET),
        y: event.readInt16LE(AREA_OFFSET + 2),
        width: event.readUInt16LE(AREA_OFFSET + 4),
        height: event.readUInt16LE(AREA_OFFSET + 6),
      });
    }
    if (regions.length > 0) this.onChange(regions);
  }
}
