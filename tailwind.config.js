const path = require('node:path');

const { colors, fontSizes, radii } = require('./src/theme/tokens');

/** Converts each number in the values of `sizes` to a CSS length. */
function convertToPixels(sizes) {
  const entries = Object.entries(sizes).map(([name, size]) => [
    name,
    Array.isArray(size) ? size.map((value) => `${value}px`) : `${size}px`,
  ]);
  return Object.fromEntries(entries);
}

module.exports = {
  content: [path.join(__dirname, 'src/components/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Android selects a weight by font family, so `font-bold` names a family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: { ...colors, accent: 'rgb(var(--accent) / <alpha-value>)', transparent: 'transparent' },
    fontSize: convertToPixels(fontSizes),
    borderRadius: convertToPixels({ ...radii, none: 0, full: 9999 }),
    fontFamily: {
      regular: 'Inter_400Regular',
      medium: 'Inter_500Medium',
      semibold: 'Inter_600SemiBold',
      bold: 'Inter_700Bold',
    },
    // NativeWind's preset extends these, so only another extension overrides them.
    extend: {
      fontFamily: { mono: 'JetBrainsMono_600SemiBold' },
      // `border-hairline` is a colour. On Android the preset would also make it a width.
      borderWidth: { hairline: undefined },
    },
  },
};
