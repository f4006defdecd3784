import { existsSync } from 'node:fs';
import { readNativeSources } from '../../dev/native/sources';
import { dependencies } from '../../package.json';
import {
  ANDROID_RES,
  ANDROID_SRC,
  IOS_APP,
  readElements,
  readPlist,
  readText,
} from '../support/nativeProjects';

const MAIN_MANIFEST = `${ANDROID_SRC}/main/AndroidManifest.xml`;
const RELEASE_MANIFEST = `${ANDROID_SRC}/release/AndroidManifest.xml`;

function inLibraries(...paths) {
  return Object.keys(dependencies)
    .flatMap(name => paths.map(path => `node_modules/${name}/${path}`))
    .filter(existsSync);
}

function permissions(manifests, mergeRule) {
  return manifests
    .flatMap(path => readElements(path, 'uses-permission'))
    .filter(permission => permission['tools:node'] === mergeRule)
    .map(permission => permission['android:name'].split('.').pop());
}

describe('Android', () => {
  test('the release removes every permission that the app or an npm library asks for', () => {
    const libraries = inLibraries('android/src/main/AndroidManifest.xml');
    const asked = permissions([MAIN_MANIFEST, RELEASE_MANIFEST, ...libraries]);
    const removed = permissions([MAIN_MANIFEST, RELEASE_MANIFEST], 'remove');
    expect(asked).toContain('WRITE_EXTERNAL_STORAGE');
    expect(removed).toEqual(expect.arrayContaining([...asked, 'INTERNET']));
  });

  test.each(['cloud-backup', 'device-transfer'])(
    'nothing goes into a %s',
    route => {
      const [application] = readElements(MAIN_MANIFEST, 'application');
      expect(application).toMatchObject({
        'android:allowBackup': 'false',
        'android:dataExtractionRules': '@xml/data_extraction_rules',
      });
      const excluded = readElements(
        `${ANDROID_RES}/xml/data_extraction_rules.xml`,
        'exclude',
      )
        .filter(rule => rule.parent === route && rule.path === '.')
        .map(rule => rule.domain);
      expect(excluded).toEqual([
        'root',
        'file',
        'database',
        'sharedpref',
        'external',
      ]);
    },
  );
});

describe('iOS', () => {
  test.each([
    `${IOS_APP}/PrivacyInfo.xcprivacy`,
    ...inLibraries('ios/PrivacyInfo.xcprivacy', 'apple/PrivacyInfo.xcprivacy'),
  ])('%s declares no tracking and no collected data', path => {
    const { NSPrivacyTracking = false, NSPrivacyCollectedDataTypes = [] } =
      readPlist(path);
    expect(NSPrivacyTracking).toBe(false);
    expect(NSPrivacyCollectedDataTypes).toEqual([]);
  });

  test('declares only the permission that linked libraries force, and shares no folder', () => {
    const keys = Object.keys(readPlist(`${IOS_APP}/Info.plist`));
    expect(
      keys.filter(key =>
        /UsageDescription|FileSharing|DocumentBrowser/.test(key),
      ),
    ).toEqual(['NSPhotoLibraryUsageDescription']);
  });

  test("has no entitlements, which iCloud and Apple's server model would need", () => {
    expect(readText('ios/Citelamp.xcodeproj/project.pbxproj')).not.toContain(
      'CODE_SIGN_ENTITLEMENTS',
    );
  });
});

test.each([
  ["Apple's server model", /PrivateCloudCompute/],
  ['the network', /URLSession|URLConnection|okhttp|java\.net\./],
  [
    'a log',
    /\b(print|println|printStackTrace|debugPrint|NSLog|RCTLog\w*|os_log|Logger|F?Log\.\w+)\(/,
  ],
])('no native source uses %s', (_, pattern) => {
  const users = readNativeSources().filter(({ text }) => pattern.test(text));
  expect(users.map(({ path }) => path)).toEqual([]);
});
