import { existsSync, readdirSync } from 'node:fs';
import { name as componentName } from '../../app.json';
import { appTargetFiles } from '../../dev/native/iosBuild';
import { holds, readNativeSources } from '../../dev/native/sources';
import { version } from '../../package.json';
import { APP_VERSION } from '../../src/constants/version';
import { fonts } from '../../src/constants/scales';
import { IOS_APP, readPlist, readText } from '../support/nativeProjects';

const info = readPlist(`${IOS_APP}/Info.plist`);

test('every font that the screens name has a file and is registered on iOS', () => {
  const files = Object.values(fonts).map(family => `${family}.ttf`);
  expect(readdirSync('assets/fonts')).toEqual(expect.arrayContaining(files));
  expect(new Set(info.UIAppFonts)).toEqual(new Set([...files, 'Ionicons.ttf']));
});

test('the iOS app carries the fonts, their licences and its privacy manifest', () => {
  const { resources } = appTargetFiles();
  expect(resources).toEqual(
    expect.arrayContaining([
      ...readdirSync('assets/fonts').map(file => `assets/fonts/${file}`),
      `${IOS_APP}/PrivacyInfo.xcprivacy`,
    ]),
  );
  expect(resources.filter(path => !existsSync(path))).toEqual([]);
});

test('iOS is told what a Markdown file is, so that the picker offers it', () => {
  expect(info.UTImportedTypeDeclarations).toMatchObject([
    {
      UTTypeIdentifier: 'net.daringfireball.markdown',
      UTTypeTagSpecification: {
        'public.filename-extension': ['md', 'markdown'],
      },
    },
  ]);
});

test("both apps and Settings have the package's version", () => {
  const gradle = readText('android/app/build.gradle');
  const xcode = readText('ios/Citelamp.xcodeproj/project.pbxproj');
  expect(APP_VERSION).toBe(version);
  expect(gradle.match(/(?<=versionName ").*(?=")/g)).toEqual([version]);
  expect(xcode.match(/(?<=MARKETING_VERSION = ).*(?=;)/g)).toEqual([
    version,
    version,
  ]);
});

test.each(['withModuleName:', 'getMainComponentName(): String ='])(
  '%s names the component that index.js registers',
  code => {
    expect(holds(readNativeSources(), `${code} "${componentName}"`)).toBe(true);
  },
);
