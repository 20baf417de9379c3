import { type PenTool, RIGHT_CLICK_BUTTON } from '@nibwire/protocol';

import { applyPressureCurve, CONSTANT_PRESSURE } from '@/domain/pressure';

import { ToolType } from './motionEvent';
import type { PenButtons } from './PenButtons';
import type { PenReading, PenSampler } from './PenSampler';
import { isStylus, type PointerUpdate } from './pointerUpdate';
import { computeTilt, NO_TILT } from './tilt';
import type { InputContext, PointerCapabilities, RawPointerEvent, RawPointerSample } from './types';

/** Turns the updates of a stylus, or of a mouse, into pen readings. */
export class StylusTracker {
  private tool: PenTool = 'pen';
  private isInContact = false;

  constructor(
    private readonly context: InputContext,
    private readonly sampler: PenSampler,
    private readonly buttons: PenButtons,
  ) {}

  handleUpdate(update: PointerUpdate, event: RawPointerEvent): void {
    if (update.phase === 'hoverExit') return;
    const currentPhase = this.isInContact ? 'move' : 'hover';
    const phase = update.phase === 'button' ? currentPhase : update.phase;
    this.isInContact = phase === 'down' || phase === 'move';
    this.buttons.setButtonState(event.buttonState);
    // A stroke keeps the tool that it started with.
    if (phase === 'hover' || phase === 'down') this.tool = this.selectTool(update);

    const capabilities = getCapabilities(update, event);
    const readSample = (sample: RawPointerSample): PenReading =>
      this.createReading(sample, capabilities);
    const reading = readSample(update.current);

    switch (phase) {
      case 'hover':
        return this.sampler.moveHover(reading);
      case 'down':
        return this.sampler.startStroke(reading, capabilities);
      case 'move':
        return this.sampler.extendStroke([...update.history.map(readSample), reading]);
      case 'up':
        this.sampler.extendStroke(update.history.map(readSample));
        return this.sampler.endStroke(reading);
      case 'cancel':
        return this.sampler.leaveRange();
    }
  }

  private selectTool({ toolType }: PointerUpdate): PenTool {
    return toolType === ToolType.ERASER || this.buttons.isActionActive('eraser') ? 'eraser' : 'pen';
  }

  private createReading(
    sample: RawPointerSample,
    { hasPressure, hasTilt }: PointerCapabilities,
  ): PenReading {
    const settings = this.context.getSettings();
    const { tiltX, tiltY } = hasTilt && settings.tiltEnabled ? computeTilt(sample) : NO_TILT;
    return {
      tool: this.tool,
      x: sample.x,
      y: sample.y,
      pressure: hasPressure ? applyPressureCurve(sample.pressure, settings) : CONSTANT_PRESSURE,
      tiltX,
      tiltY,
      buttons: this.buttons.isActionActive('rightClick') ? RIGHT_CLICK_BUTTON : 0,
      timestamp: sample.timestamp,
    };
  }
}

// A mouse has a pressure axis, but it reports only 0 and 1.
function getCapabilities(update: PointerUpdate, event: RawPointerEvent): PointerCapabilities {
  return {
    kind: 'stylus',
    hasPressure: event.hasPressureAxis && isStylus(update),
    hasTilt: event.hasTiltAxis,
  };
}
