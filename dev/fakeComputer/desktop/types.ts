import type { SKRSContext2D } from '@napi-rs/canvas';
import type { KeyCode, Point, Rectangle } from '@nibwire/protocol';

import type { PenEvent } from '../../../desktop/src/platform/types';
import type { InkLayer } from './InkLayer';

export interface WindowColors {
  background: string;
  foreground: string;
}

/** Scales and rotates around `pivot`, then moves by `translation`. */
export interface ViewChange {
  pivot: Point;
  translation?: Point;
  scale?: number;
  clockwiseDegrees?: number;
}

/** The content of one window. Positions and regions are relative to its top-left corner. */
export interface Application {
  colors: WindowColors;
  ink: InkLayer;
  /** Only the pixels inside `region` are used. */
  drawContent(context: SKRSContext2D, region: Rectangle): void;
  /** Receives `down` and `move`. Each handler returns the region that it changed, or null. */
  handlePenEvent(event: PenEvent): Rectangle | null;
  handleKeyPress(code: KeyCode): Rectangle | null;
  handleText?(text: string): Rectangle;
  handleViewChange?(change: ViewChange): Rectangle;
}
