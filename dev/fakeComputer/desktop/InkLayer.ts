import type { SKRSContext2D } from '@napi-rs/canvas';
import {
  intersectRectangles,
  type Point,
  type Rectangle,
  uniteRectangles,
} from '@nibwire/protocol';

import { fillCircle } from './drawing';
import { createSquare } from './geometry';

interface Segment {
  start: Point;
  end: Point;
  lineWidth: number;
  bounds: Rectangle;
}

interface Stroke {
  color: string;
  segments: Segment[];
}

function drawSegment(context: SKRSContext2D, segment: Segment, color: string): void {
  const { start, end, lineWidth } = segment;
  // A line of zero length draws nothing, not even its caps.
  if (start.x === end.x && start.y === end.y) {
    fillCircle(context, end, lineWidth / 2, color);
    return;
  }
  context.strokeStyle = color;
  context.lineWidth = lineWidth;
  context.lineCap = 'round';
  context.beginPath();
  context.moveTo(start.x, start.y);
  context.lineTo(end.x, end.y);
  context.stroke();
}

/** Strokes of varying width, with an undo history. */
export class InkLayer {
  private readonly strokes: Stroke[] = [];
  private undoneStrokes: Stroke[] = [];
  private openSegments: Segment[] = [];

  beginStroke(color: string): void {
    this.openSegments = [];
    this.undoneStrokes = [];
    this.strokes.push({ color, segments: this.openSegments });
  }

  /** Returns the bounds of the added segment. */
  extendStroke(end: Point, lineWidth: number): Rectangle {
    const start = this.openSegments.at(-1)?.end ?? end;
    // Antialiasing adds up to 1 px.
    const radius = lineWidth / 2 + 1;
    const bounds = uniteRectangles(createSquare(start, radius), createSquare(end, radius));
    this.openSegments.push({ start, end, lineWidth, bounds });
    return bounds;
  }

  undoStroke(): void {
    this.undoneStrokes.push(...this.strokes.splice(-1));
  }

  redoStroke(): void {
    this.strokes.push(...this.undoneStrokes.splice(-1));
  }

  drawStrokes(context: SKRSContext2D, region: Rectangle): void {
    for (const { color, segments } of this.strokes) {
      for (const segment of segments) {
        if (intersectRectangles(segment.bounds, region)) drawSegment(context, segment, color);
      }
    }
  }
}
