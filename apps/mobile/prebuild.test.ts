// Generates both native projects in a scratch copy, which needs no platform SDK, and reads what they declare.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { after, test } from 'node:test';
import plist from '@expo/plist';
import { SHORTCUTS } from './src/features/shell/shortcuts';

const scratch = mkdtempSync(join(tmpdir(), 'ruya-prebuild-'));
after(() => rmSync(scratch, { recursive: true }));

const app = join(scratch, 'mobile');
cpSync(__dirname, app, {
  recursive: true,
  filter: (file) => !/^(node_modules|dist|android|ios|\.expo)$/.test(basename(file)),
});
symlinkSync(join(__dirname, 'node_modules'), join(app, 'node_modules'));
symlinkSync(join(__dirname, '../../node_modules'), join(scratch, 'node_modules'));

const run = (command: string, cwd = app) =>
  execSync(`npx ${command}`, { cwd, encoding: 'utf8', env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' } });
const read = (file: string) => readFileSync(join(app, file), 'utf8');

run('expo prebuild --no-install');
const manifest = read('android/app/src/main/AndroidManifest.xml');
const info = plist.parse(read('ios/RyaDefteri/Info.plist'));

/** Gradle adds the libraries' own manifests to the app's. */
function libraryManifests(): string[] {
  const linked = (command: string) =>
    run(`expo-modules-autolinking ${command} --platform android --json`, __dirname);
  const folders = (linked('resolve') + linked('react-native-config')).matchAll(/"sourceDir":\s*"([^"]+)"/g);
  return [...folders]
    .map(([, folder]) => join(folder, 'src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map((file) => readFileSync(file, 'utf8'));
}

test('Android asks only for what the app uses', () => {
  const tags = [manifest, ...libraryManifests()].join().match(/<uses-permission[^>]+>/g)!;
  const nameOf = (tag: string) => tag.match(/android:name="[\w.]*?(\w+)"/)![1];
  const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);
  assert.deepEqual([...new Set(tags.map(nameOf))].filter((name) => !removed.includes(name)).sort(), [
    'DETECT_SCREEN_CAPTURE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECORD_AUDIO',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  assert.match(manifest, /WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="32"/);
});

test('iOS asks only for what the app uses, in Turkish', () => {
  const asked = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(asked.sort(), [
    'NSFaceIDUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
    'NSSpeechRecognitionUsageDescription',
  ]);
  for (const key of asked) assert.match(info[key], /için.*\.$/, key);
  assert.equal(info.CFBundleDevelopmentRegion, 'tr');
});

test('her journal stays out of Android’s backups, and off plain HTTP', () => {
  assert.match(manifest, /android:allowBackup="false"/);
  assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);
  assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
});

test('ruyadefteri:// opens the app', () => {
  assert.match(manifest, /BROWSABLE"\/>\s*<data android:scheme="ruyadefteri"\/>/);
  assert.ok(info.CFBundleURLTypes[0].CFBundleURLSchemes.includes('ruyadefteri'));
});

test('the icon’s shortcuts are the app’s, on iOS and in the installed web app', () => {
  const expected = SHORTCUTS.map(({ title, href }) => [title, href]);
  const onIos = info.UIApplicationShortcutItems.map((item) => [
    item.UIApplicationShortcutItemTitle,
    item.UIApplicationShortcutItemType,
  ]);
  const onWeb = JSON.parse(read('public/manifest.webmanifest')).shortcuts.map(({ name, url }) => [name, url]);
  assert.deepEqual([onIos, onWeb], [expected, expected]);
  assert.match(read('ios/RyaDefteri/AppDelegate.swift'), /forKey: "pickedShortcut"/);
});

test('the icons and the splash screen are ours', () => {
  assert.match(manifest, /default_notification_icon" android:resource="@drawable\/notification_icon"/);
  assert.match(read('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml'), /<monochrome /);
  for (const file of [
    'android/app/src/main/res/drawable-xxhdpi/splashscreen_logo.png',
    'ios/RyaDefteri/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png',
    'ios/RyaDefteri/Images.xcassets/SplashScreenLogo.imageset/image@3x.png',
  ])
    assert.ok(existsSync(join(app, file)), file);
});
