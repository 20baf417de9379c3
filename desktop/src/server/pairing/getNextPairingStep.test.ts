import { getNextPairingStep } from './getNextPairingStep';

describe('getNextPairingStep', () => {
  it.each([
    ['awaitingReveal', 'reveal', 'comparing'],
    ['comparing', 'confirm', 'confirmed'],
    ['comparing', 'allow', 'allowed'],
    ['confirmed', 'allow', 'approved'],
    ['allowed', 'confirm', 'approved'],
  ])('goes from %s with %s to %s', (step, action, expectedStep) => {
    expect(getNextPairingStep(step, action)).toBe(expectedStep);
  });

  it.each([
    ['awaitingReveal', 'confirm'],
    ['awaitingReveal', 'allow'],
    ['comparing', 'reveal'],
    ['confirmed', 'reveal'],
    ['confirmed', 'confirm'],
    ['allowed', 'reveal'],
    ['allowed', 'allow'],
    ['approved', 'reveal'],
    ['approved', 'confirm'],
    ['approved', 'allow'],
  ])('in %s rejects %s', (step, action) => {
    expect(getNextPairingStep(step, action)).toBeNull();
  });
});
