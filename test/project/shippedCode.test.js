import { parseSync, traverse } from '@babel/core';
import { buildSync } from 'esbuild';
import { ESLint } from 'eslint';

// Before adding a name, find it in Hermes or in React Native's InitializeCore.
const ON_PHONES = `
  AbortController Array ArrayBuffer Boolean DataView Date Error Float32Array
  Float64Array Infinity Int16Array Int32Array Int8Array Intl JSON Map Math NaN
  Number Object Promise Proxy RangeError Reflect RegExp Set String Symbol
  SyntaxError TextEncoder TypeError Uint16Array Uint32Array Uint8Array
  Uint8ClampedArray WeakMap WeakSet cancelAnimationFrame clearInterval
  clearTimeout decodeURIComponent encodeURIComponent isFinite isNaN parseFloat
  parseInt queueMicrotask requestAnimationFrame setInterval setTimeout undefined
`.match(/\w+/g);

function globalsUsedByTheApp() {
  const { outputFiles } = buildSync({
    entryPoints: ['index.js'],
    bundle: true,
    packages: 'external',
    format: 'esm',
    jsx: 'automatic',
    tsconfigRaw: {},
    loader: { '.js': 'jsx', '.css': 'empty' },
    write: false,
  });
  const names = [];
  traverse(parseSync(outputFiles[0].text, { configFile: false }), {
    Program({ scope }) {
      names.push(...Object.keys(scope.globals));
    },
  });
  return names;
}

test('the app uses no global that a phone lacks', () => {
  const used = globalsUsedByTheApp();
  expect(used).toContain('AbortController');
  expect(used.filter(name => !ON_PHONES.includes(name))).toEqual([]);
});

describe('lint refuses network calls in the source', () => {
  const eslint = new ESLint();

  test.each([
    "fetch('/')",
    "globalThis.fetch('/')",
    'new XMLHttpRequest()',
    "new WebSocket('/')",
  ])('%s', async call => {
    const [{ messages }] = await eslint.lintText(`export const x = ${call};`, {
      filePath: 'src/services/example.ts',
    });
    expect(messages).toContainEqual(
      expect.objectContaining({ ruleId: 'no-restricted-globals', severity: 2 }),
    );
  });
});
