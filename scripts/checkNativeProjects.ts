/** Generates the iOS and Android projects in a temporary directory and checks their permissions. */
import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { LANGUAGES } from '../src/i18n/languages';
import { PROJECT_ROOT, runExpo } from './runExpo';

const PREBUILD_INPUTS = ['package.json', 'app.json', 'app.config.ts', 'assets', 'src/i18n'];

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'runeline-prebuild-'));

function readIosFile(relativePath: string): string {
  return readFileSync(path.join(projectDirectory, 'ios/Runeline', relativePath), 'utf8');
}

function readPlist(relativePath: string): Record<string, unknown> {
  return plist.parse(readIosFile(relativePath));
}

async function readAndroidManifest() {
  const manifestPath = await AndroidConfig.Paths.getAndroidManifestAsync(projectDirectory);
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)).manifest;
}

async function listAndroidPermissions(state: 'requested' | 'removed'): Promise<string[]> {
  const elements = (await readAndroidManifest())['uses-permission'] ?? [];
  return elements
    .filter((element) => (element.$['tools:node'] === 'remove') === (state === 'removed'))
    .map((element) => element.$['android:name'].replace('android.permission.', ''));
}

before(() => {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, input), path.join(projectDirectory, input), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(projectDirectory, 'node_modules'));
  runExpo(['prebuild', '--no-install'], projectDirectory);
});

after(() => rmSync(projectDirectory, { recursive: true }));

test('iOS asks for location only while the app is in use', () => {
  const keys = Object.keys(readPlist('Info.plist'));
  assert.deepEqual(
    keys.filter((key) => key.endsWith('UsageDescription')),
    // expo-dev-client adds the local network key, and strips it from release builds.
    ['NSLocalNetworkUsageDescription', 'NSLocationWhenInUseUsageDescription'],
  );
});

test('iOS has no background mode', () => {
  assert.equal(readPlist('Info.plist').UIBackgroundModes, undefined);
});

test('iOS has a different location prompt in each language', () => {
  const prompts = LANGUAGES.map((language) =>
    readIosFile(`Supporting/${language}.lproj/InfoPlist.strings`),
  );
  prompts.forEach((prompt) => assert.match(prompt, /NSLocationWhenInUseUsageDescription = ".+"/));
  assert.equal(new Set(prompts).size, LANGUAGES.length);
});

test('the privacy manifest declares no tracking', () => {
  assert.equal(readPlist('PrivacyInfo.xcprivacy').NSPrivacyTracking, false);
});

test('Android requests only foreground location, network and vibration', async () => {
  assert.deepEqual(await listAndroidPermissions('requested'), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'VIBRATE',
  ]);
});

test('Android removes background location even if a library requests it', async () => {
  assert.ok((await listAndroidPermissions('removed')).includes('ACCESS_BACKGROUND_LOCATION'));
});

test('Android keeps app data out of cloud backups', async () => {
  const manifest = await readAndroidManifest();
  assert.equal(manifest.application?.[0]?.$['android:allowBackup'], 'false');
});
