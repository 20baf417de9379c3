import type { FrameMessage, FrameRectangle } from '@nibwire/protocol';

import { FlowController } from './FlowController';

/** Pen samples wait while the device's JavaScript thread decodes a message's base64. */
const MAX_MESSAGE_BYTE_COUNT = 24_000;
/** Upper bounds for the MessagePack fields, the cipher's tag and Socket.IO's framing. */
const MESSAGE_OVERHEAD_BYTE_COUNT = 300;
const RECTANGLE_OVERHEAD_BYTE_COUNT = 60;

/** The largest `data` that fits in a message. */
export const MAX_IMAGE_BYTE_COUNT =
  MAX_MESSAGE_BYTE_COUNT - MESSAGE_OVERHEAD_BYTE_COUNT - RECTANGLE_OVERHEAD_BYTE_COUNT;

/** A frame of this duration at the link's rate leaves a margin above 30 frames a second. */
const FRAME_DURATION_MS = 26;
const MIN_FRAME_BYTE_COUNT = 8_000;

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

  sendFrame(frame: Frame): void {
    const frameId = this.nextFrameId++;
    const groups = groupIntoMessages(frame.rectangles);
    for (const rectangles of groups) {
      this.flowController.recordMessage(
        frameId,
        getMessageByteCount(rectangles),
        performance.now(),
      );
      this.onFrameMessage({ ...frame, frameId, rectangles, isLast: rectangles === groups.at(-1) });
    }
  }

  acknowledgeMessage(frameId: number): void {
    this.flowController.recordAcknowledgement(frameId, performance.now());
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
