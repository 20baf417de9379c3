import type { Shortcut } from './shortcut';
import { toggleKey, validateShortcut } from './shortcutDraft';

const SAVED: Shortcut = { id: 'saved', label: 'Café', keys: ['B'], mode: 'tap' };

function validateDraft(fields: Partial<Shortcut>) {
  return validateShortcut({ id: 'draft', label: 'Zoom', keys: ['Z'], mode: 'tap', ...fields }, [
    SAVED,
  ]);
}

describe('validateShortcut', () => {
  it.each([
    ['   ', 'empty'],
    ['Thirteen long', 'tooLong'],
    ['CAFÉ', 'duplicate'],
    ['  Café ', 'duplicate'],
    ['Cafe\u0301', 'duplicate'],
  ])('rejects the label %j as %s', (label, error) => {
    expect(validateDraft({ label }).label).toBe(error);
  });

  it('counts an emoji as one character', () => {
    expect(validateDraft({ label: '🎨'.repeat(12) }).label).toBeNull();
  });

  it('lets a shortcut keep its own label', () => {
    expect(validateDraft({ id: 'saved', label: 'Café' }).label).toBeNull();
  });

  it('rejects a shortcut without keys', () => {
    expect(validateDraft({ keys: [] }).keys).toBe('empty');
  });

  it('rejects five keys', () => {
    expect(validateDraft({ keys: ['Control', 'Alt', 'Shift', 'Meta', 'Z'] }).keys).toBe('tooMany');
  });

  it('rejects a tap of modifiers alone', () => {
    expect(validateDraft({ keys: ['Control'], mode: 'tap' }).keys).toBe('onlyModifiers');
  });

  it('accepts a hold of modifiers alone', () => {
    expect(validateDraft({ keys: ['Control'], mode: 'hold' }).keys).toBeNull();
  });
});

describe('toggleKey', () => {
  it('puts a modifier before the other key', () => {
    expect(toggleKey(['Z'], 'Control')).toEqual(['Control', 'Z']);
  });

  it('replaces the non-modifier key', () => {
    expect(toggleKey(['Control', 'Z'], 'Y')).toEqual(['Control', 'Y']);
  });

  it('removes a selected key', () => {
    expect(toggleKey(['Control', 'Z'], 'Control')).toEqual(['Z']);
  });
});
