import type { FrameMessage, FrameRectangle } from '@nibwire/protocol';

import { FlowController } from './FlowController';

/** Pen samples wait while the device's JavaScript thread decodes a message's base64. */
const MAX_MESSAGE_BYTE_COUNT = 16_000;
/** Upper bounds for the MessagePack fields, the cipher's tag and Socket.IO's framing. */
const MESSAGE_OVERHEAD_BYTE_COUNT = 300;
const RECTANGLE_OVERHEAD_BYTE_COUNT = 60;

/** The largest `data` that fits in a message. */
export const MAX_IMAGE_BYTE_COUNT =
  MAX_MESSAGE_BYTE_COUNT - MESSAGE_OVERHEAD_BYTE_COUNT - RECTANGLE_OVERHEAD_BYTE_COUNT;

/** A frame of this duration at the link's rate leaves a margin above 30 frames a second. */
const FRAME_DURATION_MS = 26;
const MIN_FRAME_BYTE_COUNT = 8_000;
/** The timing of a smaller frame says more about jitter than about capacity. */
const MIN_TIMED_FRAME_BYTE_COUNT = 4_000;

type Frame = Omit<FrameMessage, 'frameId' | 'isLast'>;

/** Numbers the frames of one session and packs them into messages. */
export class FrameSender {
  private readonly flowController = new FlowController();
  private nextFrameId = 0;

  constructor(private readonly onFrameMessage: (message: FrameMessage) => void) {}

  getFrameByteBudget(): number {
    return Math.max(this.flowController.getBytesPerMs() * FRAME_DURATION_MS, MIN_FRAME_BYTE_COUNT);
  }

  getSendDelayMs(): number {
    return this.flowController.getSendDelayMs(performance.now());
  }

  sendFrame({ rectangles, ...frame }: Frame): void {
    const frameId = this.nextFrameId++;
    const groups = groupIntoMessages(rectangles);
    // The acknowledgement of an empty message marks when the frame began to arrive.
    if (getMessageByteCount(rectangles) >= MIN_TIMED_FRAME_BYTE_COUNT) groups.unshift([]);
    for (const group of groups) {
      const isLast = group === groups.at(-1);
      this.flowController.recordMessage(frameId, getMessageByteCount(group), performance.now());
      this.onFrameMessage({ frameId, isLast, rectangles: group, ...frame });
    }
  }

  acknowledgeMessage(frameId: number, receivedAtMs: number): void {
    this.flowController.recordAcknowledgement(frameId, receivedAtMs);
  }
}

export function getMessageByteCount(rectangles: FrameRectangle[]): number {
  return rectangles.reduce(
    (total, { data }) => total + RECTANGLE_OVERHEAD_BYTE_COUNT + data.length,
    MESSAGE_OVERHEAD_BYTE_COUNT,
  );
}

function groupIntoMessages(rectangles: FrameRectangle[]): FrameRectangle[][] {
  const groups: FrameRectangle[][] = [];
  for (const rectangle of rectangles) {
    const group = groups.at(-1);
    if (group && getMessageByteCount([...group, rectangle]) <= MAX_MESSAGE_BYTE_COUNT) {
      group.push(rectangle);
    } else {
      groups.push([rectangle]);
    }
  }
  return groups;
}
