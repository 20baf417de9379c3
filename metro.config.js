const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './src/theme/global.css',
  // NativeWind's default of 14 would take the spacing classes off the 4 dp grid.
  inlineRem: 16,
});
