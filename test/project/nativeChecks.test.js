import { bundleProblems } from '../../dev/native/bundleContents';
import { runCodegen } from '../../dev/native/codegen';
import { iosBuildProblems } from '../../dev/native/iosBuild';
import { methodProblems } from '../../dev/native/methods';
import { readNativeSources } from '../../dev/native/sources';
import { syntaxProblems } from '../../dev/native/syntax';
import { wordProblems } from '../../dev/native/words';

// These checks stand where a compiler would, so each is shown to catch its fault.

const sources = readNativeSources();

function edited(file, from, to) {
  return sources.map(({ path, text }) => ({
    path,
    text: path.endsWith(`/${file}`) ? text.replace(from, to) : text,
  }));
}

test.each([
  ['PdfTextModule.swift', /\}\n$/, ''],
  ['LocalModelModule.swift', 'do {', 'do {{ )'],
  ['Layers.kt', /\}\n$/, ''],
  ['LocalModelModule.kt', 'val job =', 'val = job'],
])('a syntax error in %s is found', (file, from, to) => {
  expect(syntaxProblems(edited(file, from, to))).toContainEqual(
    expect.stringContaining(file),
  );
});

describe('against the generated specs', () => {
  let modules;
  beforeAll(() => {
    modules = runCodegen();
  });

  test.each([
    [
      'LocalModelModule.kt',
      'override fun cancel',
      '// $&',
      'NativeLocalModel on android lacks override fun cancel(requestId: String)',
    ],
    [
      'PdfTextModule.kt',
      'index: Double',
      'index: Int',
      'NativePdfText on android lacks override fun readPage(path: String, index: Double, promise: Promise)',
    ],
    [
      'CitelampPackage.kt',
      /NativePdfTextSpec\.NAME.*/,
      '',
      'NativePdfText on android lacks NativePdfTextSpec.NAME to',
    ],
    [
      'RCTNativeLocalModel.mm',
      '(void)cancel:',
      '(void)stop:',
      'NativeLocalModel on ios lacks - (void)cancel:(NSString *)requestId {',
    ],
    [
      'PdfTextModule.swift',
      'readPage:index:',
      'readPage:page:',
      'NativePdfText on ios lacks @objc(readPage:index:resolve:reject:)',
    ],
  ])('a mismatch in %s is found', (file, from, to, problem) => {
    expect(methodProblems(modules, edited(file, from, to))).toEqual([problem]);
  });
});

test.each([
  ['ModelErrorCode.swift', 'NativeLocalModel on ios', 'background'],
  ['ModelErrorCode.kt', 'NativeLocalModel on android', 'overflow'],
  ['PdfTextModule.swift', 'NativePdfText on ios', 'locked'],
  ['PdfTextModule.kt', 'NativePdfText on android', 'damaged'],
])('a misspelt code in %s is found', (file, module, code) => {
  expect(wordProblems(edited(file, `"${code}"`, '"typo"'))).toEqual([
    `${module} never sends "${code}"`,
    `${module} sends the unknown "typo"`,
  ]);
});

test('a file renamed outside Xcode is found', () => {
  const renamed = sources.map(source => ({
    ...source,
    path: source.path.replace('SceneDelegate', 'Scene'),
  }));
  expect(iosBuildProblems(renamed)).toEqual([
    "ios/Citelamp/Scene.swift is in neither the app's target nor its pod",
    "ios/Citelamp/SceneDelegate.swift is in the app's target but does not exist",
  ]);
});

test('a bundle with test or development code, or without styles, is refused', () => {
  const modules = [
    'src/services/device/phoneDevice.ts',
    'node_modules/some-library/dev/index.js',
    'test/support/standInModel.ts',
    'dev/models/localServer.ts',
  ];
  expect(bundleProblems({ modules, code: 'className: "bg-ground"' })).toEqual([
    'holds test/support/standInModel.ts',
    'holds dev/models/localServer.ts',
    'lacks its styles',
  ]);
});
