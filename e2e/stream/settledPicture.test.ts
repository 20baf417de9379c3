import { setImmediate as waitForImmediate } from 'node:timers/promises';

import fc from 'fast-check';

import { createFrameStream } from '../../desktop/src/stream/createFrameStream';
import { CapturedPicture } from '../../desktop/src/stream/CapturedPicture';
import { PictureLayout } from '../../desktop/src/stream/PictureLayout';
import { createNodeGraphics } from '../../dev/stream/createNodeGraphics';
import { createViewport } from '../../dev/stream/createViewport';
import { createNoisePattern, FakeScreen } from '../../dev/stream/FakeScreen';
import { StreamReceiver } from '../../dev/stream/StreamReceiver';

// Large enough for JPEG frames and for several of the compositor's tiles.
const SCREEN_SIZE = { width: 560, height: 320 };
const TIMEOUT_MS = 120_000;

const integer = (min, max) => fc.noBias(fc.integer({ min, max }));
const fraction = (minPercent, maxPercent) => integer(minPercent, maxPercent).map((n) => n / 100);
const rectangle = (maxWidth, maxHeight) =>
  fc.record({
    x: integer(-maxWidth / 2, SCREEN_SIZE.width - maxWidth / 2),
    y: integer(-maxHeight / 2, SCREEN_SIZE.height - maxHeight / 2),
    width: integer(1, maxWidth),
    height: integer(1, maxHeight),
  });
const step = (type, fields = {}) => fc.record({ type: fc.constant(type), ...fields });

const screenSteps = [
  step('drawNoise', { bounds: rectangle(160, 160), seed: integer(0, 99) }),
  step('drawLines', { bounds: rectangle(560, 320), color: integer(0, 0xffffff) }),
  step('drawLines', { color: integer(0, 0xffffff) }),
];
const linkSteps = [step('reconnect'), step('stallLink'), step('resumeLink')];
const layoutSteps = [
  step('setViewport', {
    viewport: fc.record({
      width: integer(1, 900),
      height: integer(1, 600),
      region: fc.record({
        x: fraction(0, 50),
        y: fraction(0, 50),
        width: fraction(12, 100),
        height: fraction(12, 100),
      }),
    }),
  }),
  step('setViewport', {
    viewport: fc
      .record({ width: integer(500, 560), height: integer(290, 320) })
      .map(createViewport),
  }),
  step('setSource', {
    bounds: fc.record({
      x: integer(0, 40),
      y: integer(0, 40),
      width: integer(1, 240),
      height: integer(1, 120),
    }),
  }),
];

class Simulation {
  constructor(graphics, { pixelRatio = 1, hasNotifications }) {
    this.screen = new FakeScreen(SCREEN_SIZE, pixelRatio);
    this.stream = createFrameStream(() => this.screen.createCapturer({ hasNotifications }));
    this.receiver = new StreamReceiver(this.stream, graphics);
    const size = { width: SCREEN_SIZE.width / pixelRatio, height: SCREEN_SIZE.height / pixelRatio };
    this.setSource({ bounds: { x: 0, y: 0, ...size } });
    this.setViewport({ viewport: createViewport(SCREEN_SIZE) });
  }

  drawNoise({ bounds, seed }) {
    this.screen.drawPattern(createNoisePattern(seed), bounds);
  }

  drawLines({ bounds, color }) {
    this.screen.drawPattern((x, y) => ((x + y) % 3 === 0 ? color : 0xffffff - color), bounds);
  }

  setViewport({ viewport }) {
    this.viewport = viewport;
    this.stream.setViewport(viewport);
  }

  setSource({ bounds }) {
    this.source = { bounds, pixelRatio: this.screen.pixelRatio, sourceRevision: 1 };
    this.stream.setSource(this.source);
  }

  reconnect() {
    this.receiver.startSession();
    this.stream.setSource(this.source);
    this.stream.setViewport(this.viewport);
  }

  stallLink() {
    this.receiver.withholdAcknowledgements();
  }

  resumeLink() {
    this.receiver.resumeAcknowledgements();
  }

  /** Each step is followed by some turns of the event loop, which varies what it interrupts. */
  async runSteps(steps) {
    for (const [{ type, ...fields }, turnCount] of steps) {
      this[type](fields);
      for (let turn = 0; turn < turnCount; turn++) await waitForImmediate();
    }
    this.resumeLink();
  }

  /** Captures and scales the visible part of the source in one piece. */
  readScaledSource() {
    const layout = new PictureLayout(this.source, this.viewport);
    const picture = new CapturedPicture(this.screen.createCapturer(), layout);
    picture.captureRegions([layout.captureBounds]);
    const { width, height, pixels } = picture.readPixels({ ...layout.picture, x: 0, y: 0 });
    return new Int32Array(width * height).map((_, index) => pixels.readUIntBE(index * 3, 3));
  }
}

async function assertSettledPicture({ stepKinds, options, readExpectedPixels }) {
  const graphics = await createNodeGraphics();
  const turnCount = fc.constantFrom(0, 1, 300, 3_000);
  const steps = fc.array(fc.tuple(fc.oneof(...stepKinds), turnCount), { minLength: 6 });
  const property = fc.asyncProperty(fc.record(options), steps, async (runOptions, runSteps) => {
    const simulation = new Simulation(graphics, runOptions);
    await simulation.runSteps(runSteps);
    const { receiver } = simulation;
    await receiver.waitForPixels(readExpectedPixels(simulation)).finally(() => receiver.close());
  });
  await fc.assert(property, { seed: 20_270_109, numRuns: 15, endOnFailure: true });
}

it(
  'equals the screen after any screen changes, stalls and reconnections',
  () =>
    assertSettledPicture({
      stepKinds: [...screenSteps, ...linkSteps],
      options: { hasNotifications: fc.boolean() },
      readExpectedPixels: ({ screen }) => screen.readPixels(),
    }),
  TIMEOUT_MS,
);

it(
  'equals the source scaled in one piece when viewports and sources change too',
  () =>
    assertSettledPicture({
      stepKinds: [...screenSteps, ...linkSteps, ...layoutSteps],
      options: { hasNotifications: fc.boolean(), pixelRatio: fc.constantFrom(1, 2) },
      readExpectedPixels: (simulation) => simulation.readScaledSource(),
    }),
  TIMEOUT_MS,
);
