import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, describe, it } from 'node:test';
import { fileURLToPath } from 'node:url';

const ROOT = fileURLToPath(new URL('..', import.meta.url));
const NATIVE_INPUTS = ['package.json', 'app.config.ts', 'firebaseFiles.js', 'react-native.config.js', 'assets', 'modules'];
const FIREBASE_STUBS = {
  'google-services.json': '{}',
  'GoogleService-Info.plist': '<?xml version="1.0" encoding="UTF-8"?><plist version="1.0"><dict/></plist>',
};
const IOS_APP = 'ios/SecondhandAdAnalyser';
const MANIFEST = 'android/app/src/main/AndroidManifest.xml';

interface NativeProjects {
  read(path: string): string;
  /** What the native build would link, as Expo's autolinking lists it. */
  linked(command: 'resolve' | 'react-native-config', platform: string): string;
}

/** Works on a copy, because prebuild writes into the app's folder and edits its package.json. */
function prebuild(extraFiles: Record<string, string>): NativeProjects {
  const folder = mkdtempSync(join(tmpdir(), 'prebuild-'));
  after(() => rmSync(folder, { recursive: true }));
  const app = join(folder, 'app');
  symlinkSync(join(ROOT, 'node_modules'), join(folder, 'node_modules'));
  for (const name of NATIVE_INPUTS) cpSync(join(ROOT, 'app', name), join(app, name), { recursive: true });
  for (const [name, text] of Object.entries(extraFiles)) writeFileSync(join(app, name), text);

  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', PASSKEY_DOMAIN: 'analyser.example' };
  const run = (command: string, ...args: string[]): string =>
    execFileSync(join(ROOT, 'node_modules/.bin', command), args, { cwd: app, env, encoding: 'utf8', stdio: 'pipe' });
  run('expo', 'prebuild', '--no-install');
  return {
    read: path => readFileSync(join(app, path), 'utf8'),
    linked: (command, platform) => run('expo-modules-autolinking', command, '--platform', platform, '--json'),
  };
}

for (const hasFirebase of [true, false]) {
  describe(`prebuild ${hasFirebase ? 'with' : 'without'} Firebase's files`, () => {
    const { read, linked } = prebuild(hasFirebase ? FIREBASE_STUBS : {});

    it('adds an iOS share extension for text and links', () => {
      assert.match(read(`${IOS_APP}.xcodeproj/project.pbxproj`), /com\.apple\.product-type\.app-extension/);
      assert.match(read('ios/AdAnalyser/ShareExtension-Info.plist'), /SupportsText.*SupportsWebURL/s);
    });

    it('adds an Android intent filter for shared text', () => {
      assert.match(read(MANIFEST), /action\.SEND"\/>\s*<data android:mimeType="text\/\*"/);
    });

    it(hasFirebase ? 'links and starts Firebase' : 'leaves Firebase out', () => {
      assert.equal(read(`${IOS_APP}/AppDelegate.swift`).includes('FirebaseApp.configure()'), hasFirebase);
      assert.equal(read('android/app/build.gradle').includes('com.google.firebase.crashlytics'), hasFirebase);
      assert.equal(linked('react-native-config', 'ios').includes('@react-native-firebase'), hasFirebase);
      assert.equal(linked('react-native-config', 'android').includes('@react-native-firebase'), hasFirebase);
    });

    it('links the billing module', () => {
      assert.match(linked('resolve', 'apple'), /StoreBillingModule/);
      assert.match(linked('resolve', 'android'), /StoreBillingModule/);
    });

    it('explains the camera in both languages and asks for no microphone', () => {
      assert.match(read(`${IOS_APP}/Supporting/fr.lproj/InfoPlist.strings`), /NSCameraUsageDescription"? = "Photographiez /);
      assert.match(read(`${IOS_APP}/Supporting/en.lproj/InfoPlist.strings`), /NSCameraUsageDescription"? = "Photograph /);
      assert.doesNotMatch(read(`${IOS_APP}/Info.plist`), /NSMicrophoneUsageDescription/);
      assert.match(read(MANIFEST), /RECORD_AUDIO" tools:node="remove"/);
    });

    it('associates the passkey domain', () => {
      assert.match(read(`${IOS_APP}/SecondhandAdAnalyser.entitlements`), /webcredentials:analyser\.example/);
    });

    it("makes room for Android's offline cache", () => {
      assert.match(read('android/gradle.properties'), /AsyncStorage_db_size_in_MB=200/);
    });
  });
}
