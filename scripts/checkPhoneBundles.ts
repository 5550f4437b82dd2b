/** Exports the iOS and Android bundles into build/bundles and checks what they contain. */
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { before, test } from 'node:test';

import { PROJECT_ROOT, runExpo } from './runExpo';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build/bundles');

const DEVELOPMENT_MODULE_PATTERN =
  /^\/(dev|e2e|scripts|__tests__|node_modules\/(react-native-web|maplibre-gl))\//;

/** The app requests data from the first host. The others are attribution links. */
const ALLOWED_HOSTS = [
  'api.mapbox.com',
  'www.mapbox.com',
  'www.openstreetmap.org',
  'www.geonames.org',
];

interface SourceMap {
  /** Module paths from the project root, with a leading slash. */
  sources: string[];
  sourcesContent: string[];
}

function readSourceMap(platform: string): SourceMap {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.map'));
  assert.ok(fileName, `${directory} contains no source map`);
  return JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')) as SourceMap;
}

function listHostsInAppSources({ sources, sourcesContent }: SourceMap): string[] {
  return sourcesContent
    .filter((_content, index) => sources[index]?.startsWith('/src/'))
    .flatMap((content) => content.match(/(?<=https?:\/\/)[\w.-]+/g) ?? []);
}

before(() => {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // The Hermes compiler that React Native ships for Linux runs only on x64.
  const isCompilerMissing = process.platform === 'linux' && process.arch !== 'x64';
  runExpo([
    'export',
    ...platformArguments,
    ...(isCompilerMissing ? ['--no-bytecode'] : []),
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ]);
});

for (const platform of PLATFORMS) {
  test(`the ${platform} bundle contains the native adapters`, () => {
    assert.ok(readSourceMap(platform).sources.includes('/src/platform/native/nativeAdapters.ts'));
  });

  test(`the ${platform} bundle contains no development module`, () => {
    const { sources } = readSourceMap(platform);
    assert.deepEqual(
      sources.filter((source) => DEVELOPMENT_MODULE_PATTERN.test(source)),
      [],
    );
  });

  test(`the app's sources in the ${platform} bundle name only allowed hosts`, () => {
    const hosts = listHostsInAppSources(readSourceMap(platform));
    assert.deepEqual(
      hosts.filter((host) => !ALLOWED_HOSTS.includes(host)),
      [],
    );
  });
}
