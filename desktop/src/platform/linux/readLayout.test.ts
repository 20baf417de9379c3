import { readLayout } from './readLayout';
import { XkbGetState } from './xlib';

jest.mock('./xlib');

const BAD_ACCESS = 10;

it('throws when the keyboard state cannot be read', () => {
  XkbGetState.mockReturnValue(BAD_ACCESS);

  expect(() => readLayout(1n, 5)).toThrow('XkbGetState failed with status 10');
});
