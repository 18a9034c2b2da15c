import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PHONE_DIRECTORY = path.join(__dirname, '..');
const REPOSITORY_DIRECTORY = path.join(PHONE_DIRECTORY, '..');
const OUTPUT_PATH = path.join(PHONE_DIRECTORY, 'src/features/settings/licenses.json');
const PACKAGE_PATH_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;

/** Its paths are inlined, so the source map does not name it. */
const INLINED_PACKAGE_PATH = 'node_modules/@mdi/js';

interface Library {
  name: string;
  license: string;
  text: string;
}

const META = 'Meta Platforms, Inc. and affiliates';

/** Gradle dependencies and the libraries inside them, which no npm package describes. */
const NATIVE_LIBRARIES: Library[] = (
  [
    ['AndroidX', 'Apache-2.0', 'The Android Open Source Project'],
    ['Apache Commons Codec and IO', 'Apache-2.0', 'The Apache Software Foundation'],
    ['Boost', 'BSL-1.0', 'the Boost authors'],
    ['Brotli', 'MIT', 'the Brotli Authors'],
    ['double-conversion', 'BSD-3-Clause', 'the V8 project authors'],
    ['fast_float', 'MIT', 'the fast_float authors'],
    ['fbjni', 'Apache-2.0', META],
    ['fmt', 'MIT', 'Victor Zverovich and {fmt} contributors'],
    ['Folly', 'Apache-2.0', META],
    ['Fresco', 'MIT', META],
    ['GIFLIB', 'MIT', 'Eric S. Raymond'],
    ['glog', 'BSD-3-Clause', 'Google Inc.'],
    ['Gson', 'Apache-2.0', 'Google Inc.'],
    ['Hermes', 'MIT', META],
    ['Infer annotations', 'MIT', META],
    ['javax.inject', 'Apache-2.0', 'the JSR-330 Expert Group'],
    ['JSR 305', 'BSD-3-Clause', 'the JSR305 expert group'],
    ['Kotlin and kotlinx.coroutines', 'Apache-2.0', 'JetBrains s.r.o. and Kotlin Programming Language contributors'],
    ['libjpeg-turbo', 'IJG', 'the Independent JPEG Group and the libjpeg-turbo Project'],
    ['libwebp', 'BSD-3-Clause', 'Google Inc.'],
    ['Material Components for Android', 'Apache-2.0', 'The Android Open Source Project'],
    ['OkHttp and Okio', 'Apache-2.0', 'Square, Inc.'],
    ['Public Suffix List', 'MPL-2.0', 'the Public Suffix List maintainers'],
    ['SoLoader', 'Apache-2.0', META],
    ['Yoga', 'MIT', META],
    ['Zstandard', 'BSD-3-Clause', META],
    ['zstd-kmp', 'Apache-2.0', 'Square, Inc.'],
  ] as const
).map(([name, license, copyrightHolder]) => ({
  name,
  license,
  text: `Copyright ${copyrightHolder}\n\nLicensed under the ${license} licence: https://spdx.org/licenses/${license}.html`,
}));

/** Returns the directory of each npm package in the Android bundle, relative to the repository. */
function listBundledPackagePaths(): string[] {
  const exportDirectory = mkdtempSync(path.join(tmpdir(), 'android-bundle-'));
  const exportArguments = ['--platform', 'android', '--no-bytecode', '--source-maps', '--output-dir', exportDirectory];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...exportArguments], {
    cwd: PHONE_DIRECTORY,
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
    stdio: 'inherit',
  });
  const mapPath = readdirSync(exportDirectory, { recursive: true, encoding: 'utf8' }).find((name) =>
    name.endsWith('.map'),
  )!;
  const { sources } = JSON.parse(readFileSync(path.join(exportDirectory, mapPath), 'utf8')) as { sources: string[] };
  rmSync(exportDirectory, { recursive: true });
  return [...new Set(sources.flatMap((source) => PACKAGE_PATH_PATTERN.exec(source)?.[0] ?? []))];
}

/** Returns the directory of each autolinked Expo package, whose native code is in the APK even if nothing imports it. */
function listAutolinkedPackagePaths(): string[] {
  const toolArguments = [require.resolve('expo/bin/autolinking'), 'search', '--platform', 'android', '--json'];
  const output = execFileSync(process.execPath, toolArguments, { cwd: PHONE_DIRECTORY, encoding: 'utf8' });
  return Object.values(JSON.parse(output) as Record<string, { path: string }>)
    .map((linkedPackage) => path.relative(REPOSITORY_DIRECTORY, linkedPackage.path))
    .filter((packagePath) => packagePath.includes('node_modules'));
}

function readLibrary(packagePath: string): Library {
  const directory = path.join(REPOSITORY_DIRECTORY, packagePath);
  const { name, license } = JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8')) as Library;
  const fileName = readdirSync(directory).find((candidate) => /^licen[cs]e/i.test(candidate));
  const text = fileName
    ? readFileSync(path.join(directory, fileName), 'utf8')
    : `Licensed under the ${license} licence.`;
  // Joins hard-wrapped lines, so that paragraphs fit any screen width.
  return {
    name,
    license,
    text: text
      .replace(/\r/g, '')
      .trim()
      .replace(/(?<=\S) *\n *(?=\S)/g, ' '),
  };
}

const packagePaths = [...listBundledPackagePaths(), ...listAutolinkedPackagePaths(), INLINED_PACKAGE_PATH];
const libraries = [...packagePaths.map(readLibrary), ...NATIVE_LIBRARIES];
const uniqueLibraries = [...new Map(libraries.map((library) => [library.name, library])).values()];
uniqueLibraries.sort((first, second) => first.name.localeCompare(second.name, 'en'));
writeFileSync(OUTPUT_PATH, `${JSON.stringify(uniqueLibraries, null, 2)}\n`);
