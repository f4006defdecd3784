// Metro's dev server needs this, and Node 20 lacks it.
Promise.withResolvers ??= () => {
  const settlers = {};
  const promise = new Promise((resolve, reject) =>
    Object.assign(settlers, { resolve, reject }),
  );
  return { promise, ...settlers };
};

const { getDefaultConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './global.css',
  configPath: './tailwind.config.ts',
  // The browser's rem, so that the preview and the phone agree.
  inlineRem: 16,
});
