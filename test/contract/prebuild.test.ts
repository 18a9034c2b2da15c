import { cpSync, existsSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { MODULE_DIRECTORY, PHONE_DIRECTORY } from './support/android-paths';
import { findElements, findNames, readRootElement, type XmlElement } from './support/android-xml';
import { createOutputDirectory, EXPO_TIMEOUT_MS, runExpoTool } from './support/expo-cli';

/** The documented list. Adding a permission means adding it to the privacy documentation too. */
const EXPECTED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'CHANGE_WIFI_MULTICAST_STATE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_CONNECTED_DEVICE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'REQUEST_IGNORE_BATTERY_OPTIMIZATIONS',
  'TURN_SCREEN_ON',
  'WAKE_LOCK',
].map((name) => `android.permission.${name}`);

interface ExpoModules {
  modules: { projects: { sourceDir: string }[] }[];
}

interface ReactNativeConfig {
  reactNativePath: string;
  dependencies: Record<string, { platforms: { android?: { sourceDir: string } | null } }>;
}

let projectDirectory: string;
let manifest: XmlElement;
let libraryDirectories: string[];

async function listLibraryDirectories() {
  const runAutolinking = async (command: string) =>
    JSON.parse(await runExpoTool('autolinking', [command, '--platform', 'android', '--json']));
  const { modules }: ExpoModules = await runAutolinking('resolve');
  const { reactNativePath, dependencies }: ReactNativeConfig = await runAutolinking('react-native-config');
  return [
    path.join(reactNativePath, 'ReactAndroid'),
    ...modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android?.sourceDir ?? []),
  ].map((directory) => path.normalize(directory));
}

function readProjectFile(relativePath: string) {
  return readFileSync(path.join(projectDirectory, 'android', relativePath), 'utf8');
}

beforeAll(async () => {
  projectDirectory = createOutputDirectory('prebuild-');
  for (const name of ['package.json', 'app.json', 'assets', 'plugins']) {
    cpSync(path.join(PHONE_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  await runExpoTool('cli', ['prebuild', '--platform', 'android', '--no-install'], projectDirectory);
  manifest = await readRootElement(path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'));
  libraryDirectories = await listLibraryDirectories();
}, EXPO_TIMEOUT_MS);

afterAll(() => rmSync(projectDirectory, { recursive: true, force: true }));

test('the Android module is autolinked', () => {
  expect(libraryDirectories).toContain(path.join(MODULE_DIRECTORY, 'android'));
});

test('the licence list names every autolinked npm package', () => {
  const packageNames = libraryDirectories
    .filter((directory) => directory.includes('node_modules'))
    .map((directory) => JSON.parse(readFileSync(path.join(directory, '../package.json'), 'utf8')).name);
  const licensesPath = path.join(PHONE_DIRECTORY, 'src/features/settings/licenses.json');
  const libraries: { name: string }[] = JSON.parse(readFileSync(licensesPath, 'utf8'));
  expect(libraries.map(({ name }) => name)).toEqual(expect.arrayContaining(packageNames));
});

test('the app and its libraries request exactly the documented permissions', async () => {
  const libraryManifestPaths = libraryDirectories
    .map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'))
    .filter((filePath) => existsSync(filePath));
  const manifests = [manifest, ...(await Promise.all(libraryManifestPaths.map(readRootElement)))];
  const permissions = new Set(
    manifests.flatMap((root) => [...findNames(root, 'uses-permission'), ...findNames(root, 'uses-permission-sdk-23')]),
  );
  for (const { $ } of findElements(manifest, 'uses-permission')) {
    if ($['tools:node'] === 'remove') permissions.delete($['android:name']!);
  }
  expect([...permissions].sort()).toEqual(EXPECTED_PERMISSIONS);
});

test('backups and device-to-device transfer are off', () => {
  expect(findElements(manifest, 'application')[0]!.$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/pc_mouse_data_extraction_rules',
  });
});

test('a release build may open the plaintext connections of protocol version 1', () => {
  expect(findElements(manifest, 'application')[0]!.$['android:usesCleartextTraffic']).toBe('true');
});

test('the main activity follows the orientation of the phone', () => {
  expect(findElements(manifest, 'application', 'activity')[0]!.$['android:screenOrientation']).toBe('unspecified');
});

test('the app runs from API level 30, and targets 36, the last with implicit local network access', () => {
  expect(readProjectFile('gradle.properties').split(/\r?\n/)).toEqual(
    expect.arrayContaining(['android.minSdkVersion=30', 'android.targetSdkVersion=36']),
  );
});

test('native code builds with a CMake whose Ninja accepts Windows paths over 260 characters', () => {
  expect(readProjectFile('gradle.properties').split(/\r?\n/)).toContain('android.cmakeVersion=3.31.6');
});

test('a release build never reuses the JavaScript bundle of an earlier build', () => {
  expect(readProjectFile('app/build.gradle')).toMatch(
    /'createBundleReleaseJsAndAssets'\) \{\s+task\.outputs\.upToDateWhen \{ false \}/,
  );
});

test('the release workflow sets every variable that the signing configuration reads', () => {
  const workflow = readFileSync(path.join(PHONE_DIRECTORY, '../.github/workflows/build.yml'), 'utf8');
  const variableNames = new Set(readProjectFile('app/build.gradle').match(/ANDROID_KEY\w+/g));
  expect(variableNames.size).toBe(4);
  for (const name of variableNames) expect(workflow).toContain(` ${name}: `);
});
