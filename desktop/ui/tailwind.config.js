const { accentColors, colors } = require('../../src/theme/tokens');
const { theme: appTheme } = require('../../tailwind.config');

module.exports = {
  content: { relative: true, files: ['./index.html', './src/**/*.tsx'] },
  theme: {
    colors: { ...colors, accent: accentColors.sky },
    fontFamily: { sans: 'Inter, system-ui, sans-serif', mono: '"JetBrains Mono", monospace' },
    fontSize: appTheme.fontSize,
    borderRadius: appTheme.borderRadius,
  },
};
