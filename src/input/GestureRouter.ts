import { clamp, containsPoint, type Rectangle } from '@nibwire/protocol';

import type { Settings } from '@/domain/settings';

import type { InputContext, SourceGesture, ViewGesture } from './types';
import { normalizePoint } from './viewGeometry';

// The range that `gestureMessageSchema` accepts.
const MIN_PINCH = 0.01;
const MAX_PINCH = 100;

type GestureAmounts = Pick<SourceGesture, 'pinch' | 'pan' | 'rotate'>;

/** Directs each two-finger gesture either to the local zoom or to the computer. */
export class GestureRouter {
  private isLocal = false;
  /** null when the gesture began outside the source. */
  private sourceBounds: Rectangle | null = null;
  private hasSentBegin = false;

  constructor(private readonly context: InputContext) {}

  handleGesture(gesture: ViewGesture): void {
    if (gesture.phase === 'begin') {
      const bounds = this.context.getSourceBounds();
      this.sourceBounds = bounds && containsPoint(bounds, gesture.centroid) ? bounds : null;
      this.isLocal = this.context.isLocalZoomEnabled();
      this.hasSentBegin = false;
    }
    if (this.isLocal) this.context.emitter.emit('viewGesture', gesture);
    else if (this.sourceBounds && gesture.phase !== 'begin') {
      this.emitSourceGesture(gesture, this.sourceBounds);
    }
  }

  // `begin` waits for the first enabled amount: the computer reads stationary contacts as a tap.
  private emitSourceGesture(gesture: ViewGesture, bounds: Rectangle): void {
    const centroid = normalizePoint(bounds, gesture.centroid);
    const amounts = selectEnabledAmounts(gesture, bounds, this.context.getSettings());
    if (!this.hasSentBegin) {
      if (Object.keys(amounts).length === 0) return;
      this.hasSentBegin = true;
      this.context.emitter.emit('gesture', { phase: 'begin', centroid });
    }
    this.context.emitter.emit('gesture', { phase: gesture.phase, centroid, ...amounts });
  }
}

function selectEnabledAmounts(
  { scale, translation, rotationDegrees }: ViewGesture,
  { width, height }: Rectangle,
  settings: Settings,
): GestureAmounts {
  const amounts: GestureAmounts = {};
  if (settings.pinch) amounts.pinch = clamp(scale, MIN_PINCH, MAX_PINCH);
  if (settings.pan) amounts.pan = { x: translation.x / width, y: translation.y / height };
  if (settings.rotate && rotationDegrees !== null) amounts.rotate = rotationDegrees;
  return amounts;
}
