import type { Config } from 'tailwindcss';

import { accentColors, colors, fontSizes, radii } from '../../src/theme/tokens';

/** In rem, so that text follows the font size that the user set in the browser. */
const formatRem = (sizePx: number): string => `${sizePx / 16}rem`;

export default {
  content: { relative: true, files: ['./index.html', './src/**/*.tsx'] },
  theme: {
    colors: { ...colors, accent: accentColors.sky, current: 'currentColor' },
    fontFamily: { sans: 'Inter, system-ui, sans-serif', mono: '"JetBrains Mono", monospace' },
    fontSize: Object.fromEntries(
      Object.entries(fontSizes).map(([name, [size, lineHeight]]) => [
        name,
        [formatRem(size), formatRem(lineHeight)] as [string, string],
      ]),
    ),
    extend: {
      borderRadius: Object.fromEntries(
        Object.entries(radii).map(([name, radius]) => [name, formatRem(radius)]),
      ),
    },
  },
} satisfies Config;
