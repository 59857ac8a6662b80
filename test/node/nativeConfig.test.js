import { execFileSync, spawnSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const EXPO_CLI = require.resolve('expo/bin/cli');
const EXPO_ENVIRONMENT = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_CATALOG_URL: '' };

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'nityadeep-'));
const readGenerated = (relativePath) => readFileSync(path.join(projectDirectory, relativePath), 'utf8');
const readAndroidManifest = () => readGenerated('android/app/src/main/AndroidManifest.xml');
const readInfoPlist = () => readGenerated('ios/Nityadeep/Info.plist');

// Prebuild writes the native projects' files from Expo's template; it needs no native toolchain.
beforeAll(() => {
  for (const name of ['package.json', 'app.config.js', 'plugins', 'assets']) {
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  execFileSync(process.execPath, [EXPO_CLI, 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: EXPO_ENVIRONMENT,
    stdio: 'pipe',
  });
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

/** Returns the permissions of the app's manifest and of its libraries' manifests, less those that the app removes. */
function listAndroidPermissions() {
  const { dependencies } = JSON.parse(readGenerated('package.json'));
  const libraryManifests = Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .map(readGenerated);
  const tags = [readAndroidManifest(), ...libraryManifests].join().match(/<uses-permission[^>]+>/g);
  const getName = (tag) => tag.match(/android\.permission\.(\w+)/)[1];
  const removedNames = tags.filter((tag) => tag.includes('tools:node="remove"')).map(getName);
  return [...new Set(tags.map(getName))].filter((name) => !removedNames.includes(name)).sort();
}

describe('Android', () => {
  test('asks only for the network, media playback and haptics', () => {
    expect(listAndroidPermissions()).toEqual([
      'ACCESS_NETWORK_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'INTERNET',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  test('backs nothing up', () => {
    expect(readAndroidManifest()).toContain('android:allowBackup="false"');
  });

  test('opens nityadeep:// links', () => {
    expect(readAndroidManifest()).toContain('<data android:scheme="nityadeep"/>');
  });
});

describe('iOS', () => {
  test('plays audio in the background', () => {
    expect(readInfoPlist()).toMatch(/<key>UIBackgroundModes<\/key>\s*<array>\s*<string>audio<\/string>\s*<\/array>/);
  });

  test("asks for no permission but the development launcher's", () => {
    expect(readInfoPlist().match(/NS\w+UsageDescription/g)).toEqual(['NSLocalNetworkUsageDescription']);
  });

  test('keeps the documents out of backups', () => {
    expect(readGenerated('ios/Nityadeep/AppDelegate.swift')).toContain('isExcludedFromBackup = true');
  });

  test('opens nityadeep:// links', () => {
    expect(readInfoPlist()).toMatch(/<key>CFBundleURLSchemes<\/key>\s*<array>\s*<string>nityadeep</);
  });
});

test.each([
  ['', 1],
  ['http://catalog.test', 1],
  ['https://catalog.test', 0],
])('a production build with the catalog URL "%s" exits with %i', (catalogUrl, expectedStatus) => {
  const env = { ...EXPO_ENVIRONMENT, EAS_BUILD_PROFILE: 'production', EXPO_PUBLIC_CATALOG_URL: catalogUrl };
  expect(spawnSync(process.execPath, ['app.config.js'], { env }).status).toBe(expectedStatus);
});
