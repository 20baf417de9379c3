import { HeldKeys } from './HeldKeys';

let sentKeys;
let heldKeys;
beforeEach(() => {
  sentKeys = [];
  heldKeys = new HeldKeys(({ action, code }) => sentKeys.push(`${code} ${action}`));
});

describe('HeldKeys', () => {
  it('presses modifiers first and releases them last', () => {
    const releaseKeys = heldKeys.holdKeys(['Z', 'Control']);
    releaseKeys();
    expect(sentKeys).toEqual(['Control down', 'Z down', 'Z up', 'Control up']);
  });

  it('keeps a key down until its last hold is released', () => {
    const releaseFirstHold = heldKeys.holdKeys(['Shift']);
    heldKeys.holdKeys(['Shift']);
    releaseFirstHold();
    releaseFirstHold();
    expect(sentKeys).toEqual(['Shift down']);
  });

  it('ignores the release of a hold that releaseAllKeys ended', () => {
    const releaseOldHold = heldKeys.holdKeys(['Shift']);
    heldKeys.releaseAllKeys();
    heldKeys.holdKeys(['Shift']);
    releaseOldHold();
    expect(sentKeys).toEqual(['Shift down', 'Shift up', 'Shift down']);
  });
});
