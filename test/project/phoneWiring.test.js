import { existsSync, readdirSync } from 'node:fs';
import { name as componentName } from '../../app.json';
import { appTargetFiles } from '../../dev/native/iosBuild';
import { holds, readNativeSources } from '../../dev/native/sources';
import { version } from '../../package.json';
import { APP_VERSION } from '../../src/constants/version';
import { fonts } from '../../src/constants/scales';
import {
  ANDROID_SRC,
  IOS_APP,
  readElements,
  readPlist,
  readText,
} from '../support/nativeProjects';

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

test('iOS offers "Open in Citelamp", and hands over a copy in the inbox folder', () => {
  expect(info.LSSupportsOpeningDocumentsInPlace).toBe(false);
  expect(info.CFBundleDocumentTypes).toMatchObject([
    {
      LSHandlerRank: 'Alternate',
      LSItemContentTypes: [
        'com.adobe.pdf',
        'public.plain-text',
        'net.daringfireball.markdown',
      ],
    },
  ]);
});

test('Android offers Open and Share, for content and never for a path', () => {
  const valuesOf = (tag, attribute) =>
    readElements(`${ANDROID_SRC}/main/AndroidManifest.xml`, tag).flatMap(
      element => element[`android:${attribute}`] ?? [],
    );
  expect(valuesOf('action', 'name')).toEqual(
    ['MAIN', 'VIEW', 'SEND', 'SEND_MULTIPLE'].map(
      name => `android.intent.action.${name}`,
    ),
  );
  expect(valuesOf('data', 'scheme')).toEqual(['content']);
  expect(valuesOf('data', 'mimeType')).toEqual(
    expect.arrayContaining(['application/pdf', 'text/plain', 'text/markdown']),
  );
});

test("the desktop check of the page reader uses the app's Kotlin and PdfBox", () => {
  const versions = readElements('dev/pdfbox/pom.xml', 'version').map(
    ({ text }) => text,
  );
  expect(versions).toEqual(
    expect.arrayContaining([
      readText('android/build.gradle').match(/kotlinVersion = "(.*)"/)[1],
      readText('android/app/build.gradle').match(/pdfbox-android:(.*)"/)[1],
    ]),
  );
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
