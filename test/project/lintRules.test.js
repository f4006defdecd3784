import { ESLint } from 'eslint';

const eslint = new ESLint();

test.each([
  [
    'src/components/a.tsx',
    "export const a = '#FFAA00';",
    'no-restricted-syntax',
  ],
  [
    'src/components/a.tsx',
    'export const a = `p-2 bg-white ${1}`;',
    'no-restricted-syntax',
  ],
  [
    'src/screens/a.tsx',
    "export const a = 'text-slate-500';",
    'no-restricted-syntax',
  ],
  [
    'src/evidence/a.ts',
    "export const a = new RegExp('\\\\p{L}', 'u');",
    'no-restricted-syntax',
  ],
  ['src/services/a.ts', "fetch('/');", 'no-restricted-globals'],
  ['src/services/a.ts', "console.log('text');", 'no-console'],
  ['src/evidence/a.ts', "import 'react';", 'no-restricted-imports'],
  [
    'src/evidence/a.ts',
    "import '../services/pacing';",
    'import/no-restricted-paths',
  ],
  [
    'src/hooks/a.ts',
    "import '../../specs/NativePdfText';",
    'import/no-restricted-paths',
  ],
  [
    'src/services/a.ts',
    "import '../../test/support/standInModel';",
    'import/no-restricted-paths',
  ],
])('%s may not hold %s', async (filePath, code, rule) => {
  const [{ messages }] = await eslint.lintText(`${code}\n`, { filePath });
  expect(messages.map(message => message.ruleId)).toEqual([rule]);
});
