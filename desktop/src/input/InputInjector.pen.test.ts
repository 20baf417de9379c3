import { RIGHT_CLICK_BUTTON } from '@nibwire/protocol';
import fc from 'fast-check';

import { createPenMessage } from '../../../dev/testing/createPenMessage';
import { createTestInjector } from '../../../dev/testing/createTestInjector';

describe('pen state', () => {
  it('lifts the pen once and keeps later hover samples out of contact', () => {
    const { injectSamples, getPenActions } = createTestInjector();
    injectSamples({ phase: 'down' }, { phase: 'move' }, { phase: 'up' });
    injectSamples(...Array(20).fill({ phase: 'hover' }));
    expect(getPenActions()).toBe(`enter down move up${' hover'.repeat(20)}`);
  });

  it('lifts with pressure 0, whatever the sample reports', () => {
    const { injectSamples, injected } = createTestInjector();
    injectSamples({ phase: 'down', pressure: 0.3 }, { phase: 'up', pressure: 0.3 });
    expect(injected.penEvents.at(-1)).toMatchObject({ action: 'up', pressure: 0 });
  });

  it('gives a contact with pressure 0 enough pressure to draw a dot', () => {
    const { injectSamples, injected } = createTestInjector();
    injectSamples({ phase: 'down', pressure: 0 });
    expect(injected.penEvents.at(-1)).toMatchObject({ action: 'down', pressure: 0.01 });
  });

  it('passes pressure, tilt and the timestamp unchanged', () => {
    const { injectSamples, injected } = createTestInjector();
    const values = { pressure: 0.435, tiltX: 45, tiltY: -30, timestamp: 120 };
    injectSamples({ phase: 'down', ...values });
    expect(injected.penEvents.at(-1)).toMatchObject(values);
  });

  it('injects every sample of consecutive batches in order', () => {
    const { injectSamples, injected } = createTestInjector();
    injectSamples({ phase: 'down', timestamp: 0 }, { phase: 'move', timestamp: 4 });
    injectSamples({ phase: 'move', timestamp: 8 }, { phase: 'up', timestamp: 12 });
    expect(injected.penEvents.slice(1).map(({ timestamp }) => timestamp)).toEqual([0, 4, 8, 12]);
  });

  it.each([
    ['move move', 'enter down move'],
    ['up', 'enter hover'],
    ['down down', 'enter down up down'],
    ['down hover', 'enter down up hover'],
    ['down cancel', 'enter down up leave'],
    ['down leave', 'enter down up leave'],
    ['leave cancel', ''],
  ])('converts the phases "%s" to the actions "%s"', (phases, expectedActions) => {
    const { injectSamples, getPenActions } = createTestInjector();
    injectSamples(...phases.split(' ').map((phase) => ({ phase })));
    expect(getPenActions()).toBe(expectedActions);
  });

  it('lifts a cancelled stroke at its last position', () => {
    const { injectSamples, injected } = createTestInjector();
    injectSamples({ phase: 'down', x: 0.5, y: 0.5 }, { phase: 'cancel', x: 0, y: 0 });
    expect(injected.penEvents[2]).toMatchObject({ action: 'up', position: { x: 960, y: 540 } });
  });

  it('takes the pen out of range before the eraser enters', () => {
    const { injectSamples, injected } = createTestInjector();
    injectSamples({ phase: 'hover', tool: 'pen' }, { phase: 'down', tool: 'eraser' });
    expect(injected.penEvents.map(({ tool, action }) => `${tool} ${action}`)).toEqual([
      'pen enter',
      'pen hover',
      'pen leave',
      'eraser enter',
      'eraser down',
    ]);
  });

  it('yields a valid sequence for any samples', () => {
    const sampleArbitrary = fc.record({
      phase: fc.constantFrom('hover', 'down', 'move', 'up', 'cancel', 'leave'),
      tool: fc.constantFrom('pen', 'pen', 'pen', 'eraser'),
      buttons: fc.constantFrom(0, RIGHT_CLICK_BUTTON),
    });
    const property = fc.property(fc.array(sampleArbitrary, { maxLength: 40 }), (samples) => {
      const { injector, injectSamples, getPenActions } = createTestInjector();
      injectSamples(...samples);
      injector.releaseAll();
      expect(getPenActions()).toMatch(
        /^(enter( hover| down( move)* up| rightDown( rightMove)* rightUp)* leave ?)*$/,
      );
    });
    fc.assert(property, { seed: 1, numRuns: 1_000 });
  });
});

describe('right click', () => {
  const buttons = RIGHT_CLICK_BUTTON;

  it('clicks once when the button is pressed while hovering', () => {
    const { injectSamples, getPenActions } = createTestInjector();
    injectSamples({ phase: 'hover', buttons }, { phase: 'hover', buttons }, { phase: 'hover' });
    expect(getPenActions()).toBe('enter rightDown rightMove rightUp hover');
  });

  it('leaves no ink when the button is released during its contact', () => {
    const { injectSamples, getPenActions } = createTestInjector();
    injectSamples({ phase: 'down', buttons }, { phase: 'move' }, { phase: 'up' });
    expect(getPenActions()).toBe('enter rightDown rightUp hover hover');
  });

  it('does not interrupt an open stroke', () => {
    const { injectSamples, getPenActions } = createTestInjector();
    injectSamples({ phase: 'down' }, { phase: 'move', buttons }, { phase: 'up' });
    expect(getPenActions()).toBe('enter down move up');
  });
});

describe('coordinates', () => {
  it.each([
    [1920, { x: 2880, y: 540 }],
    [-1920, { x: -960, y: 540 }],
  ])('maps the centre of a display at x = %d to %j', (x, expectedPosition) => {
    const { injectSamples, injected } = createTestInjector({
      bounds: { x, y: 0, width: 1920, height: 1080 },
    });
    injectSamples({ phase: 'hover', x: 0.5, y: 0.5 });
    expect(injected.penEvents[0].position).toEqual(expectedPosition);
  });

  it('keeps the bottom-right corner inside the source', () => {
    const { injectSamples, injected } = createTestInjector();
    injectSamples({ phase: 'hover', x: 1, y: 1 });
    expect(injected.penEvents[0].position).toEqual({ x: 1919, y: 1079 });
  });

  it('reports the last sample to the stream', () => {
    const { injectSamples } = createTestInjector();
    const activity = injectSamples(
      { phase: 'down' },
      { phase: 'move', x: 0.25, y: 0, timestamp: 8 },
    );
    expect(activity).toEqual({ position: { x: 480, y: 0 }, isInContact: true, timestamp: 8 });
  });
});

describe('source', () => {
  const bounds = { x: 0, y: 0, width: 800, height: 600 };

  it('lifts the pen at a new revision and drops the rest of the stroke', () => {
    const { injector, injectSamples, getPenActions } = createTestInjector();
    injectSamples({ phase: 'down' });
    injector.setSource({ bounds, pixelRatio: 1, sourceRevision: 2 });
    injectSamples({ phase: 'move' });
    expect(getPenActions()).toBe('enter down up leave');
  });

  it('drops samples while the source is minimised', () => {
    const { injector, injectSamples, injected } = createTestInjector();
    injector.setSource(null);
    injectSamples({ phase: 'down' });
    expect(injected.penEvents).toEqual([]);
  });

  it('does not inject test pad samples', () => {
    const { injector, injected } = createTestInjector();
    injector.injectPen({ ...createPenMessage([{ phase: 'down' }]), target: 'testPad' });
    expect(injected.penEvents).toEqual([]);
  });
});
