const { execFileSync } = require('node:child_process');
const { createHash } = require('node:crypto');
const { dirname } = require('node:path');
const {
  cssToReactNativeRuntime,
} = require('react-native-css-interop/css-to-rn');

const modulesByPath = new Map();

function compile(path) {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli.js'), '--input', path],
    {
      cwd: dirname(path),
      env: { ...process.env, NATIVEWIND_OS: 'ios' },
      stdio: 'pipe',
    },
  );
  const styles = JSON.stringify(
    cssToReactNativeRuntime(css, { inlineRem: 16 }),
  );
  return `require('nativewind').StyleSheet.registerCompiled(${styles});`;
}

function moduleFor(path) {
  if (!modulesByPath.has(path)) {
    modulesByPath.set(path, compile(path));
  }
  return modulesByPath.get(path);
}

/** Turns the Tailwind sheet into NativeWind's styles, as Metro does. */
module.exports = {
  process: (_source, path) => ({ code: moduleFor(path) }),
  // The styles depend on the classes in every component, not on the sheet alone.
  getCacheKey: (_source, path) =>
    createHash('sha256').update(moduleFor(path)).digest('hex'),
};
