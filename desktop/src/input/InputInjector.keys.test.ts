import { DIGIT_KEYS, LETTER_KEYS } from '@nibwire/protocol';

import { createTestInjector } from '../../../dev/testing/createTestInjector';

function holdKeys(...codes) {
  const { injector, injected } = createTestInjector();
  for (const code of codes) injector.injectKey({ action: 'down', code });
  return { injector, injected };
}

it('presses a key that is already held only once', () => {
  const { injected } = holdKeys('Shift', 'Shift');
  expect(injected.keyEvents).toEqual([{ action: 'down', code: 'Shift' }]);
});

it('releases held keys in reverse order in releaseAll', () => {
  const { injector, injected } = holdKeys('Control', 'Z');
  injector.releaseAll();
  expect(injected.keyEvents.slice(2)).toEqual([
    { action: 'up', code: 'Z' },
    { action: 'up', code: 'Control' },
  ]);
});

it('refuses a 33rd held key', () => {
  const { injector } = holdKeys(...LETTER_KEYS, ...DIGIT_KEYS.slice(0, 6));
  expect(() => injector.injectKey({ action: 'down', code: 'F1' })).toThrow(
    'MAX_HELD_KEY_COUNT (32)',
  );
});

it('releases a held modifier for the duration of a text', () => {
  const { injector, injected } = holdKeys('Control');
  const events = [];
  injected.events.on('key', ({ action, code }) => events.push(`${code} ${action}`));
  injected.events.on('text', (text) => events.push(text));
  injector.injectText('Layer');
  expect(events).toEqual(['Control up', 'Layer', 'Control down']);
});

it('types CRLF as one line break', () => {
  const { injector, injected } = createTestInjector();
  injector.injectText('a\r\nb');
  expect(injected.texts).toEqual(['a\nb']);
});

describe('while the source is minimised', () => {
  it('drops key-down', () => {
    const { injector, injected } = createTestInjector();
    injector.setSource(null);
    injector.injectKey({ action: 'down', code: 'Delete' });
    expect(injected.keyEvents).toEqual([]);
  });

  it('drops text', () => {
    const { injector, injected } = createTestInjector();
    injector.setSource(null);
    injector.injectText('Layer');
    expect(injected.texts).toEqual([]);
  });

  it('still injects key-up', () => {
    const { injector, injected } = holdKeys('Shift');
    injector.setSource(null);
    injector.injectKey({ action: 'up', code: 'Shift' });
    expect(injected.heldKeys).toEqual([]);
  });
});
