import { vars } from 'nativewind';

/** Sets the variable behind NativeWind's `accent` colour. `hexColor` has the form #rrggbb. */
export function createAccentVariables(hexColor: string): ReturnType<typeof vars> {
  const channels = [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));
  return vars({ '--accent': channels.join(' ') });
}
