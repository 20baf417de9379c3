import { isInContact, type PenSample } from '@nibwire/protocol';

import { accentColors } from '../../../src/theme/tokens';

const MAX_INK_SAMPLE_COUNT = 2_000;

// Line widths, as fractions of the canvas width.
const MIN_LINE_WIDTH = 0.002;
const FULL_PRESSURE_LINE_WIDTH = 0.032;

/** Keeps the newest samples. Hover samples are dropped, so that hovering removes no ink. */
export function appendInkSamples(inkSamples: PenSample[], samples: PenSample[]): PenSample[] {
  const strokeSamples = samples.filter(({ phase }) => phase !== 'hover' && phase !== 'leave');
  return [...inkSamples, ...strokeSamples].slice(-MAX_INK_SAMPLE_COUNT);
}

export function drawInk(context: CanvasRenderingContext2D, samples: PenSample[]): void {
  const { width, height } = context.canvas;
  context.clearRect(0, 0, width, height);
  context.strokeStyle = accentColors.sky;
  context.lineCap = 'round';

  samples.forEach((sample, index) => {
    if (!isInContact(sample)) return;
    const start = sample.phase === 'down' ? sample : (samples[index - 1] ?? sample);
    context.globalCompositeOperation = sample.tool === 'eraser' ? 'destination-out' : 'source-over';
    context.lineWidth =
      width * Math.max(MIN_LINE_WIDTH, sample.pressure * FULL_PRESSURE_LINE_WIDTH);
    context.beginPath();
    context.moveTo(start.x * width, start.y * height);
    context.lineTo(sample.x * width, sample.y * height);
    context.stroke();
  });
}
