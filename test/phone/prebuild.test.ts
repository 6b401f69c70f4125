import { existsSync } from 'node:fs';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { packages } from '../../package-lock.json';
import { APP_DIR, expo } from '../../scripts/expo';
import { startTestServer } from '../support/test-server';

const ROOT = join(APP_DIR, '..');
const LEFT_OUT = ['node_modules', 'android', 'ios', '.expo'];
const { readAndroidManifestAsync } = AndroidConfig.Manifest;

let copy, info, manifest;

const readIos = (file) => readFile(join(copy, 'ios/MovieTV', file), 'utf8');
const readPlist = async (file) => plist.parse(await readIos(file));
const attributesOf = (elements = []) => elements.map(({ $ }) => $);
const nameOf = (attributes) => attributes['android:name'].replace(/^android\.(permission|hardware)\./, '');

beforeAll(async () => {
  copy = await mkdtemp(join(tmpdir(), 'movietv-prebuild-'));
  await cp(APP_DIR, copy, { recursive: true, filter: (path) => !LEFT_OUT.includes(basename(path)) });
  await symlink(join(ROOT, 'node_modules'), join(copy, 'node_modules'));
  const env = { EXPO_PUBLIC_SERVER_URL: 'https://tv.example.com' };
  await expo(['prebuild', '--no-install'], { cwd: copy, env });
  info = await readPlist('Info.plist');
  ({ manifest } = await readAndroidManifestAsync(join(copy, 'android/app/src/main/AndroidManifest.xml')));
}, 180_000);

afterAll(() => rm(copy, { recursive: true }));

test('iOS asks for the camera, the microphone, photos and speech, in both languages', async () => {
  const asked = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  expect(asked.toSorted()).toEqual(
    ['Camera', 'Microphone', 'PhotoLibrary', 'SpeechRecognition'].map((name) => `NS${name}UsageDescription`),
  );
  for (const key of asked) {
    expect(await readIos('Supporting/en.lproj/InfoPlist.strings')).toContain(info[key]);
    expect(await readIos('Supporting/ko.lproj/InfoPlist.strings')).toMatch(new RegExp(`${key}"? = "[가-힣]`));
  }
});

test('Android asks only for what the app uses, with the manifests of its libraries merged in', async () => {
  const libraries = await Promise.all(
    Object.keys(packages)
      .map((folder) => join(ROOT, folder, 'android/src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .map(async (file) => (await readAndroidManifestAsync(file)).manifest),
  );
  const declared = [manifest, ...libraries].flatMap((each) => attributesOf(each['uses-permission']));
  const removed = declared.filter((each) => each['tools:node'] === 'remove').map(nameOf);
  const asked = new Set(declared.map(nameOf).filter((name) => !removed.includes(name)));

  expect([...asked].toSorted()).toEqual([
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'INTERNET',
    'RECORD_AUDIO',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(declared.find((each) => nameOf(each) === 'WRITE_EXTERNAL_STORAGE')).toMatchObject({
    'android:maxSdkVersion': '28',
    'tools:replace': 'android:maxSdkVersion',
  });
  const optional = attributesOf(manifest['uses-feature']).filter(
    (each) => each['android:required'] === 'false',
  );
  expect(optional.map(nameOf)).toEqual(['camera', 'camera.autofocus', 'microphone']);
});

test('video turns, and plays in the background and in a small window', () => {
  expect(info.UIBackgroundModes).toEqual(['audio']);
  expect(info.UISupportedInterfaceOrientations).toContain('UIInterfaceOrientationLandscapeLeft');
  // Without it, a screen cannot hide the status bar.
  expect(info.UIViewControllerBasedStatusBarAppearance).toBe(true);
  const [{ activity, service }] = manifest.application;
  expect(activity[0].$).toMatchObject({
    'android:screenOrientation': 'unspecified',
    'android:supportsPictureInPicture': 'true',
  });
  expect(service[0].$['android:foregroundServiceType']).toBe('mediaPlayback');
});

test('a release allows neither plain HTTP nor backups', () => {
  expect(info.NSAppTransportSecurity).toEqual({ NSAllowsLocalNetworking: false });
  expect(manifest.application[0].$).not.toHaveProperty('android:usesCleartextTraffic');
  expect(manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    // From Android 12, only these keep the token out of a transfer to a new phone.
    'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
  });
});

test('the app claims its scheme and title links, and the server vouches for it', async () => {
  const fingerprint = Array(32).fill('AB').join(':');
  const server = await startTestServer({
    env: { APPLE_TEAM_ID: 'ABCDE12345', ANDROID_CERT_SHA256: fingerprint.toLowerCase() },
  });
  onTestFinished(server.close);
  const wellKnown = async (name) => (await fetch(`${server.origin}/.well-known/${name}`)).json();
  const gradle = await readFile(join(copy, 'android/app/build.gradle'), 'utf8');
  const [, androidId] = /applicationId\W+([\w.]+)/.exec(gradle);
  const [, iosId] = /BUNDLE_IDENTIFIER\W+([\w.]+)/.exec(
    await readIos('../MovieTV.xcodeproj/project.pbxproj'),
  );

  expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('movietv');
  expect(await readPlist('MovieTV.entitlements')).toEqual({
    'com.apple.developer.associated-domains': ['applinks:tv.example.com'],
  });
  expect((await wellKnown('apple-app-site-association')).applinks.details).toEqual([
    { appIDs: [`ABCDE12345.${iosId}`], components: [{ '/': '/title/*' }] },
  ]);

  const filters = manifest.application[0].activity[0]['intent-filter'];
  expect(filters.flatMap(({ data }) => attributesOf(data))).toEqual([
    { 'android:scheme': 'movietv' },
    { 'android:scheme': 'https', 'android:host': 'tv.example.com', 'android:pathPrefix': '/title/' },
  ]);
  expect(await wellKnown('assetlinks.json')).toMatchObject([
    { target: { package_name: androidId, sha256_cert_fingerprints: [fingerprint] } },
  ]);
});

test.each([
  ['', 'A phone build needs EXPO_PUBLIC_SERVER_URL'],
  ['http://tv.example.com', 'must start with https://'],
])('a release bundle for the server "%s" is refused', async (EXPO_PUBLIC_SERVER_URL, reason) => {
  const words = ['export', '--platform', 'android', '--output-dir', join(copy, 'dist')];
  await expect(expo(words, { env: { EXPO_PUBLIC_SERVER_URL } })).rejects.toThrow(reason);
});
