import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { PHONE_DIRECTORY } from './support/android-paths';
import { createOutputDirectory, EXPO_TIMEOUT_MS, runExpoTool } from './support/expo-cli';

let outputDirectory: string;
let sourcePaths: string[];
let sourceTexts: string[];

beforeAll(async () => {
  outputDirectory = createOutputDirectory('bundle-');
  const mapPath = path.join(outputDirectory, 'index.map');
  // The command that Gradle runs for a release build.
  await runExpoTool('cli', [
    ...['export:embed', '--platform', 'android', '--dev', 'false', '--minify', 'false', '--max-workers', '2'],
    ...['--entry-file', path.join(PHONE_DIRECTORY, 'index.ts')],
    ...['--bundle-output', path.join(outputDirectory, 'index.bundle'), '--sourcemap-output', mapPath],
  ]);
  const { sources, sourcesContent }: Record<string, string[]> = JSON.parse(readFileSync(mapPath, 'utf8'));
  sourcePaths = sources.map((sourcePath) => sourcePath.replaceAll('\\', '/'));
  sourceTexts = sourcesContent.map((text) => text.replace(/^\s*(\/\/|\/?\*).*/gm, ''));
}, EXPO_TIMEOUT_MS);

afterAll(() => rmSync(outputDirectory, { recursive: true, force: true }));

test.each(['phone/src/app.tsx', 'phone/src/platform/android/android-platform.ts', 'protocol/src/handshake/cpace.ts'])(
  'the Android bundle holds %s',
  (expectedPath) => {
    expect(sourcePaths.filter((sourcePath) => sourcePath.endsWith(expectedPath))).toHaveLength(1);
  },
);

test('the Android bundle holds no fake, test, dev entry or Node code', () => {
  const ownPaths = sourcePaths.filter((sourcePath) => !sourcePath.includes('node_modules/'));
  const forbiddenPath = /fake|\.test\.|(^|\/)(phone\/dev|testing|test|node-adapters|companion)\//;
  expect(ownPaths.filter((sourcePath) => forbiddenPath.test(sourcePath))).toEqual([]);
});

test('the Android bundle holds none of the browser preview’s libraries', () => {
  expect(sourcePaths.filter((sourcePath) => /node_modules\/(sql\.js|react-native-web|ws)\//.test(sourcePath))).toEqual(
    [],
  );
});

function findModules(pattern: RegExp) {
  return sourcePaths.filter((sourcePath, index) => !sourcePath.endsWith('.json') && pattern.test(sourceTexts[index]));
}

test("the app's own code uses no network API of JavaScript, and no component that loads a URL", () => {
  const networkApi = /\b(fetch|XMLHttpRequest|WebSocket|EventSource|sendBeacon|Svg(Css)?Uri)\b/;
  expect(findModules(networkApi).filter((sourcePath) => !sourcePath.includes('node_modules/'))).toEqual([]);
});

test('the only libraries that make requests are the definitions of fetch and the unused SvgUri', () => {
  const request = /\bfetch\s*\(|\bnew\s+(\w+\.)?(XMLHttpRequest|WebSocket|EventSource)\b/;
  expect(
    findModules(request)
      .map((sourcePath) => sourcePath.split('node_modules/').at(-1))
      .sort(),
  ).toEqual([
    'expo/src/winter/fetch/fetch.ts',
    'react-native-svg/src/utils/fetchData.ts',
    'react-native-svg/src/xml.tsx',
    'whatwg-fetch/dist/fetch.umd.js',
  ]);
});
