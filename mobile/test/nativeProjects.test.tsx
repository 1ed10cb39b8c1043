import { fonts } from '@tidelane/theme';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { name as appName } from '../app.json';
import { version } from '../package.json';

const MOBILE_DIRECTORY = path.join(__dirname, '..');
const XCODE_PROJECT_PATH = 'ios/Tidelane.xcodeproj/project.pbxproj';
const FONT_FILE_NAMES = Object.values(fonts).map(fontFamily => `${fontFamily}.ttf`);

function readProjectFile(relativePath) {
  return readFileSync(path.join(MOBILE_DIRECTORY, relativePath), 'utf8');
}

test.each(FONT_FILE_NAMES)('the assets contain %s', fileName => {
  expect(existsSync(path.join(MOBILE_DIRECTORY, 'assets/fonts', fileName))).toBe(true);
});

test.each(FONT_FILE_NAMES)('the iOS project links %s', fileName => {
  expect(readProjectFile('ios/Tidelane/Info.plist')).toContain(`<string>${fileName}</string>`);
  expect(readProjectFile(XCODE_PROJECT_PATH)).toContain(`${fileName} in Resources`);
});

test('the iOS version equals the version in package.json', () => {
  const versionSettings = readProjectFile(XCODE_PROJECT_PATH).match(/MARKETING_VERSION = .*;/g);

  expect(new Set(versionSettings)).toEqual(new Set([`MARKETING_VERSION = ${version};`]));
});

test("the Fresco modules have React Native's Fresco version", () => {
  const catalog = readProjectFile('../node_modules/react-native/gradle/libs.versions.toml');
  const [, expectedVersion] = catalog.match(/^fresco = "(.+)"/m);

  const matches = readProjectFile('android/app/build.gradle').matchAll(/fresco:.+:([\d.]+)/g);

  expect(new Set([...matches].map(match => match[1]))).toEqual(new Set([expectedVersion]));
});

test.each([
  'ios/Tidelane/SceneDelegate.swift',
  'android/app/src/main/java/com/tidelane/app/MainActivity.kt',
])('%s starts the component that the entries register', relativePath => {
  expect(readProjectFile(relativePath)).toContain(`"${appName}"`);
});
