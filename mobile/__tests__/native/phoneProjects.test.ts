import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { DOMParser } from '@xmldom/xmldom';
import plist from 'plist';
import { displayName, name as appName } from '../../app.json';
import logoGeometry from '../../src/components/common/logoGeometry.json';
import { FULL_ACCURACY_PURPOSE_KEY } from '../../src/native/permissions';
import { TYPOGRAPHY } from '../../src/styles/theme';

const resolvePath = (...segments) => path.join(__dirname, '../..', ...segments);
const readText = (relativePath) => readFileSync(resolvePath(relativePath), 'utf8');

describe('Android', () => {
  const manifest = new DOMParser().parseFromString(
    readText('android/app/src/main/AndroidManifest.xml'),
    'text/xml',
  );
  const listAttributes = (tagName) =>
    [...manifest.getElementsByTagName(tagName)].map((element) =>
      Object.fromEntries([...element.attributes].map(({ localName, value }) => [localName, value])),
    );

  test.each([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_BACKGROUND_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'POST_NOTIFICATIONS',
  ])('declares %s', (name) => {
    expect(listAttributes('uses-permission')).toContainEqual({
      name: `android.permission.${name}`,
    });
  });

  test("overrides the type of Notifee's service and ships its small icon", () => {
    expect(listAttributes('service')).toEqual([
      {
        name: 'app.notifee.core.ForegroundService',
        exported: 'false',
        foregroundServiceType: 'location',
        replace: 'android:foregroundServiceType',
      },
    ]);
    expect(
      existsSync(resolvePath('android/app/src/main/res/drawable-mdpi/ic_notification.png')),
    ).toBe(true);
  });

  test('excludes local data from backups', () => {
    expect(listAttributes('application')).toMatchObject([
      { allowBackup: 'false', dataExtractionRules: '@xml/data_extraction_rules' },
    ]);
  });

  test.each(['settings.gradle', 'build.gradle', 'app/build.gradle'])(
    '%s refers only to paths that exist',
    (filename) => {
      const paths = [
        ...readText(`android/${filename}`).matchAll(/"(\$rootDir\/)?(\.\.\/\.\.\/[^"%]+)/g),
      ].map(([, rootPrefix, relativePath]) =>
        resolvePath('android', rootPrefix ? '' : path.dirname(filename), relativePath),
      );
      expect(paths).not.toHaveLength(0);
      expect(paths.filter((candidate) => !existsSync(candidate))).toEqual([]);
    },
  );
});

describe('iOS', () => {
  const info = plist.parse(readText('ios/Goodspoke/Info.plist'));

  test('declares background location and each purpose string', () => {
    const purpose = expect.stringContaining(displayName);
    expect(info).toMatchObject({
      UIBackgroundModes: ['location'],
      NSLocationWhenInUseUsageDescription: purpose,
      NSLocationAlwaysAndWhenInUseUsageDescription: purpose,
      NSLocationTemporaryUsageDescriptionDictionary: { [FULL_ACCURACY_PURPOSE_KEY]: purpose },
    });
  });

  test("registers and copies the theme's font", () => {
    const filename = `${TYPOGRAPHY.title.fontFamily}.ttf`;
    expect(info.UIAppFonts).toEqual([filename, 'MaterialDesignIcons.ttf']);
    expect(readText('ios/Goodspoke.xcodeproj/project.pbxproj')).toContain(
      `../src/assets/fonts/${filename}`,
    );
    expect(existsSync(resolvePath('src/assets/fonts', filename))).toBe(true);
  });
});

test('both projects start the component that index.js registers', () => {
  expect(readText('ios/Goodspoke/AppDelegate.swift')).toContain(`withModuleName: "${appName}"`);
  expect(readText('android/app/src/main/java/org/goodspoke/app/MainActivity.kt')).toContain(
    `getMainComponentName(): String = "${appName}"`,
  );
});

test('the output of npm run icons matches brand/logo.svg', () => {
  const { viewBox, ...shapes } = logoGeometry;
  for (const value of [viewBox, ...Object.values(shapes).flatMap(Object.values)]) {
    expect(readText('../brand/logo.svg')).toContain(`="${value}"`);
  }
});
