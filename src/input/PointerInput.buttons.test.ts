import { createTestInput } from '../../dev/testing/createTestInput';
import { MotionAction, MotionButton, ToolType } from './motionEvent';

const HOLD_UNDO = { action: 'shortcut', keys: ['Control', 'Z'], mode: 'hold' } as const;

beforeEach(() => jest.useFakeTimers({ now: 0 }));

/** Returns a test input whose stylus hovers with button 1 pressed. */
function pressButtonOne(binding) {
  const testInput = createTestInput({ penButtons: { 1: binding } });
  testInput.stylus.buttonState = MotionButton.STYLUS_PRIMARY;
  testInput.stylus.emitHover();
  return testInput;
}

describe('eraser', () => {
  it('erases with the eraser end', () => {
    const { stylus, samples } = createTestInput();
    stylus.emitHover();
    stylus.emitHoverExit();
    jest.runAllTimers();
    stylus.emitHover({ toolType: ToolType.ERASER });
    stylus.emitDown({ toolType: ToolType.ERASER });
    expect(samples).toMatchObject([
      { phase: 'hover', tool: 'pen' },
      { phase: 'leave', tool: 'pen' },
      { phase: 'hover', tool: 'eraser' },
      { phase: 'down', tool: 'eraser' },
    ]);
  });

  it('erases only the stroke that is drawn with the eraser button held', () => {
    const { stylus, samples } = pressButtonOne({ action: 'eraser' });
    stylus.emitStroke();
    stylus.buttonState = 0;
    stylus.emitStroke();
    const strokeTools = samples.slice(1).map(({ tool }) => tool);
    expect(strokeTools).toEqual(['eraser', 'eraser', 'eraser', 'pen', 'pen', 'pen']);
  });

  it('keeps erasing when the button is released during the stroke', () => {
    const { stylus, samples } = pressButtonOne({ action: 'eraser' });
    stylus.emitDown();
    stylus.buttonState = 0;
    stylus.emitAction(MotionAction.BUTTON_RELEASE);
    expect(samples.at(-1)).toMatchObject({ phase: 'move', tool: 'eraser' });
  });
});

describe('right click', () => {
  it('sets the button bit of hover samples while the button is pressed', () => {
    const { stylus, samples } = pressButtonOne({ action: 'rightClick' });
    stylus.buttonState = 0;
    stylus.emitAction(MotionAction.BUTTON_RELEASE);
    expect(samples).toMatchObject([
      { phase: 'hover', buttons: 1 },
      { phase: 'hover', buttons: 0 },
    ]);
  });
});

describe('no action', () => {
  it('leaves the samples unchanged', () => {
    const { samples } = pressButtonOne({ action: 'none' });
    expect(samples).toMatchObject([{ tool: 'pen', buttons: 0 }]);
  });
});

describe('shortcut', () => {
  it('holds the keys once when only hover moves report the button', () => {
    const { stylus, keyCalls } = pressButtonOne(HOLD_UNDO);
    stylus.emitHover();
    expect(keyCalls).toEqual(['hold Control+Z']);
  });

  it('releases the keys with the button', () => {
    const { stylus, keyCalls } = pressButtonOne(HOLD_UNDO);
    stylus.buttonState = 0;
    stylus.emitHover();
    expect(keyCalls).toEqual(['hold Control+Z', 'release Control+Z']);
  });

  it('releases the keys when the stylus leaves range with the button held', () => {
    const { stylus, keyCalls } = pressButtonOne(HOLD_UNDO);
    stylus.emitHoverExit();
    jest.runAllTimers();
    expect(keyCalls).toEqual(['hold Control+Z', 'release Control+Z']);
  });

  it('releases the keys on cancel() until the button is pressed again', () => {
    const { input, stylus, keyCalls } = pressButtonOne(HOLD_UNDO);
    input.cancel();
    stylus.emitHover();
    expect(keyCalls).toEqual(['hold Control+Z', 'release Control+Z']);
  });

  it('taps the keys of a tap shortcut once for each press', () => {
    const { stylus, keyCalls } = pressButtonOne({ action: 'shortcut', keys: ['B'], mode: 'tap' });
    stylus.emitStroke();
    expect(keyCalls).toEqual(['tap B']);
  });

  it.each([
    { name: 'STYLUS_PRIMARY', button: 1 },
    { name: 'SECONDARY', button: 1 },
    { name: 'STYLUS_SECONDARY', button: 2 },
    { name: 'TERTIARY', button: 2 },
  ])('reads BUTTON_$name as button $button', ({ name, button }) => {
    const { stylus, keyCalls } = createTestInput({ penButtons: { [button]: HOLD_UNDO } });
    stylus.buttonState = MotionButton[name];
    stylus.emitHover();
    expect(keyCalls).toEqual(['hold Control+Z']);
  });

  it('ignores the button of a stylus that is not in range of the view', () => {
    const { stylus, keyCalls } = createTestInput({ penButtons: { 1: HOLD_UNDO } });
    stylus.buttonState = MotionButton.STYLUS_PRIMARY;
    stylus.emitAction(MotionAction.BUTTON_PRESS);
    expect(keyCalls).toEqual([]);
  });
});

describe('a toolbar hold whose finger was cancelled', () => {
  function cancelToolbarFinger() {
    const testInput = createTestInput();
    const release = jest.fn();
    testInput.input.deferHoldRelease(release);
    return { ...testInput, release };
  }

  it('is released after 100 ms without a stylus', () => {
    const { release } = cancelToolbarFinger();
    jest.advanceTimersByTime(100);
    expect(release).toHaveBeenCalledTimes(1);
  });

  it('is kept when a stylus sample follows within 100 ms', () => {
    const { stylus, release } = cancelToolbarFinger();
    jest.advanceTimersByTime(99);
    stylus.emitHover();
    jest.runAllTimers();
    expect(release).not.toHaveBeenCalled();
  });

  it('is released after the last sample of the next stroke', () => {
    const { stylus, phases, release } = cancelToolbarFinger();
    release.mockImplementation(() => [...phases]);
    stylus.emitStroke();
    expect(release).toHaveReturnedWith(['down', 'move', 'up']);
  });

  it('is released when the stylus leaves range', () => {
    const { stylus, release } = cancelToolbarFinger();
    stylus.emitHover();
    jest.runAllTimers();
    stylus.emitHoverExit();
    jest.runAllTimers();
    expect(release).toHaveBeenCalledTimes(1);
  });

  it('is released on cancel()', () => {
    const { input, stylus, release } = cancelToolbarFinger();
    stylus.emitHover();
    input.cancel();
    expect(release).toHaveBeenCalledTimes(1);
  });
});
