import { createTestInjector } from '../../../dev/testing/createTestInjector';

function getLastContacts(injected) {
  return injected.gestureEvents.at(-1).contacts.map(({ x, y }) => [Math.round(x), Math.round(y)]);
}

describe('on a touchscreen', () => {
  // prettier-ignore
  it.each([
    ['starts two contacts around the centroid', {}, [[840, 540], [1080, 540]]],
    ['spreads the contacts for a pinch', { pinch: 2 }, [[720, 540], [1200, 540]]],
    ['moves both contacts for a pan', { pan: { x: 0.1, y: -0.1 } }, [[1032, 432], [1272, 432]]],
    ['turns the contacts clockwise for a rotation', { rotate: 90 }, [[960, 420], [960, 660]]],
    ['keeps their distance when a pan reaches the edge', { pan: { x: 1, y: 0 } }, [[1679, 540], [1919, 540]]],
    ['stops spreading at the edges of the source', { pinch: 50, rotate: 90 }, [[960, 0], [960, 1079]]],
  ])('%s', (_name, totals, expectedContacts) => {
    const { injectGestures, injected } = createTestInjector();
    injectGestures({ phase: 'begin' }, totals);
    expect(getLastContacts(injected)).toEqual(expectedContacts);
  });

  it('lifts the contacts at their last positions', () => {
    const { injectGestures, injected } = createTestInjector();
    injectGestures({ phase: 'begin' }, { pinch: 2 }, { phase: 'end' });
    expect(injected.gestureEvents.at(-1)).toMatchObject({
      phase: 'end',
      contacts: [{ x: 720 }, { x: 1200 }],
    });
  });

  it('ignores an update without a begin', () => {
    const { injectGestures, injected } = createTestInjector();
    injectGestures({ pinch: 2 }, { phase: 'end' });
    expect(injected.gestureEvents).toEqual([]);
  });

  it('takes the pen out of range when a gesture begins', () => {
    const { injectGestures, injectSamples, getPenActions } = createTestInjector();
    injectSamples({ phase: 'down' });
    injectGestures({ phase: 'begin' });
    expect(getPenActions()).toBe('enter down up leave');
  });

  it('ends the gesture when the pen comes into range', () => {
    const { injectGestures, injectSamples, injected } = createTestInjector();
    injectGestures({ phase: 'begin' });
    injectSamples({ phase: 'hover' });
    injectGestures({ pinch: 2 });
    expect(injected.gestureEvents.map(({ phase }) => phase)).toEqual(['begin', 'end']);
  });

  it('ends the gesture in releaseAll', () => {
    const { injector, injectGestures, injected } = createTestInjector();
    injectGestures({ phase: 'begin' });
    injector.releaseAll();
    expect(injected.gestureEvents.map(({ phase }) => phase)).toEqual(['begin', 'end']);
  });
});

describe('on a trackpad', () => {
  function injectUpdates(...updates) {
    const { injectGestures, injected } = createTestInjector({ os: 'mac' });
    injectGestures({ phase: 'begin' }, ...updates, { phase: 'end' });
    return injected.gestureEvents;
  }

  it('scrolls by the change of the pan', () => {
    const events = injectUpdates({ pan: { x: 0.25, y: 0 } }, { pan: { x: 0.25, y: 0.5 } });
    expect(events.map(({ delta }) => `${delta.x},${delta.y}`)).toEqual([
      '0,0',
      '480,0',
      '0,540',
      '0,0',
    ]);
  });

  it('magnifies by the ratio of consecutive scales', () => {
    const events = injectUpdates({ pinch: 2 }, { pinch: 3 });
    expect(events.map(({ magnification }) => magnification)).toEqual([0, 1, 0.5, 0]);
  });

  it('rotates by the change of the angle', () => {
    const events = injectUpdates({ rotate: 4 }, { rotate: 10 });
    expect(events.map(({ clockwiseDegrees }) => clockwiseDegrees)).toEqual([0, 4, 6, 0]);
  });

  it('begins each kind when it becomes active, and ends only those', () => {
    const events = injectUpdates({ pinch: 1.1 }, { rotate: 4 });
    expect(events.map(({ kind, phase }) => `${kind} ${phase}`)).toEqual([
      'magnify begin',
      'magnify update',
      'rotate begin',
      'rotate update',
      'magnify end',
      'rotate end',
    ]);
  });
});
