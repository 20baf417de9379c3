import fc from 'fast-check';

import { runCleanups } from '../../dev/testing/addCleanup';
import { installFakeClock } from '../../dev/testing/installFakeClock';
import { startTestSession } from '../../dev/testing/startTestSession';
import { FaultScenario } from './support/FaultScenario';

jest.mock('@noble/curves/ed25519.js', () => jest.requireActual('./support/fakeKeyExchange'));

const keys = fc.subarray(['Control', 'Shift', 'Space', 'Z'], { minLength: 1 });
const phases = fc.array(fc.constantFrom('hover', 'down', 'move', 'move', 'move', 'up', 'cancel'), {
  minLength: 1,
});
const source = fc.constantFrom(
  { kind: 'screen', targetId: 'display-1', label: '1' },
  { kind: 'window', targetId: 'paint', label: 'Mountain lake' },
  { kind: 'window', targetId: 'closed', label: 'Closed window' },
);
const shape = fc.record({
  bitsPerSecond: fc.constantFrom(2_000, 4_000, 100_000),
  delayMs: fc.constantFrom(20, 400),
});

/** Each step's relative frequency, its random argument and its effect. */
const STEPS = {
  stroke: {
    weight: 2,
    argument: fc.constantFrom(500, 2_000),
    run: (scenario, value) => scenario.drawStroke(value),
  },
  pen: { weight: 5, argument: phases, run: (scenario, value) => scenario.sendPen(value) },
  hold: { weight: 3, argument: keys, run: (scenario, value) => scenario.holdKeys(value) },
  release: { run: (scenario) => scenario.releaseOldestHold() },
  tap: { argument: keys, run: ({ session }, value) => session.controller.tapKeys(value) },
  source: { argument: source, run: ({ session }, value) => session.controller.setSource(value) },
  lifecycle: {
    weight: 2,
    argument: fc.constantFrom('background', 'foreground', 'foreground', 'blur'),
    run: ({ session }, value) => session.lifecycle.emitEvent(value),
  },
  network: {
    argument: fc.constantFrom({}, { type: 'lan' }, { type: 'other' }),
    run: ({ session }, value) => session.network.emitEvent(value),
  },
  closeLink: { run: ({ session }) => session.proxy.dropConnections() },
  stallLink: { run: ({ session }) => session.proxy.stallConnections() },
  silenceNetwork: { run: ({ session }) => session.proxy.stallNetwork() },
  slowNetwork: { argument: shape, run: ({ session }, value) => session.proxy.setShape(value) },
  restoreNetwork: { weight: 3, run: (scenario) => scenario.restoreNetwork() },
  wait: {
    weight: 6,
    argument: fc.constantFrom(0, 250, 1_000, 3_000),
    run: (scenario, value) => scenario.advanceClock(value),
  },
};

const ENDINGS = {
  async userReleasesInput(scenario) {
    scenario.releaseInput();
    scenario.restoreNetwork();
    scenario.session.lifecycle.emitEvent('foreground');
    await scenario.waitForRoundTrip();
  },
  async networkStaysSilent(scenario) {
    scenario.session.proxy.stallNetwork();
    await scenario.advanceClock(3_000);
  },
};

const step = fc.oneof(
  ...Object.entries(STEPS).map(([name, { weight = 1, argument = fc.constant(null) }]) => ({
    weight,
    arbitrary: fc.tuple(fc.constant(name), argument),
  })),
);
const sequence = fc.record({
  steps: fc.array(step, { minLength: 4, maxLength: 16 }),
  ending: fc.constantFrom(...Object.keys(ENDINGS)),
});

const results = [];

async function runSequence(session, { steps, ending }) {
  const scenario = new FaultScenario(session);
  await scenario.start();
  for (const [name, value] of steps) await STEPS[name].run(scenario, value);
  await ENDINGS[ending](scenario);
  const { heldKeys, penEvents } = session.platform.injected;
  const result = {
    description: JSON.stringify({ steps, ending }),
    heldKeyCount: heldKeys.length,
    lastPenAction: penEvents.at(-1)?.action,
    samples: scenario.samples,
    deliveredIndexes: scenario.deliveredIndexes,
    lastLinkId: scenario.linkId,
  };
  await scenario.stop();
  return result;
}

/** Returns the steps of the first sequence that `isViolation` selects. */
const findSequence = (isViolation) => results.find(isViolation)?.description;

beforeAll(async () => {
  installFakeClock();
  const session = await startTestSession();
  for (const value of fc.sample(sequence, { seed: 41735, numRuns: 1_000 })) {
    results.push(await runSequence(session, value));
  }
  await runCleanups();
}, 300_000);

describe('1,000 random sequences of input and link faults', () => {
  it('both deliver and drop over 1,000 samples', () => {
    const samples = results.flatMap((result) => result.samples);
    const droppedCount = samples.filter((sample) => sample.deliveredAtMs === null).length;
    expect(Math.min(droppedCount, samples.length - droppedCount)).toBeGreaterThan(1_000);
  });

  it('leave no key held', () => {
    expect(findSequence(({ heldKeyCount }) => heldKeyCount > 0)).toBeUndefined();
  });

  it('leave no pen contact', () => {
    expect(
      findSequence(({ lastPenAction }) => ['down', 'move'].includes(lastPenAction)),
    ).toBeUndefined();
  });

  it('deliver every sample of an unbroken link', () => {
    const hasLostSample = ({ samples, lastLinkId }) =>
      samples.some(({ linkId, deliveredAtMs }) => linkId === lastLinkId && deliveredAtMs === null);
    expect(findSequence(hasLostSample)).toBeUndefined();
  });

  it('deliver samples once and in order', () => {
    const isOutOfOrder = ({ deliveredIndexes }) =>
      deliveredIndexes.some((index, position) => index <= deliveredIndexes[position - 1]);
    expect(findSequence(isOutOfOrder)).toBeUndefined();
  });

  it('deliver no sample that was made without a link', () => {
    const hasQueuedSample = ({ samples }) =>
      samples.some(({ linkId, deliveredAtMs }) => linkId === null && deliveredAtMs !== null);
    expect(findSequence(hasQueuedSample)).toBeUndefined();
  });

  it('deliver no sample more than 3.5 s late', () => {
    const hasLateSample = ({ samples }) =>
      samples.some(({ sentAtMs, deliveredAtMs }) => deliveredAtMs > sentAtMs + 3_500);
    expect(findSequence(hasLateSample)).toBeUndefined();
  });
});
