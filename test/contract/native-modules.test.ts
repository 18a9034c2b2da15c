import { readFileSync } from 'node:fs';
import path from 'node:path';
import { KOTLIN_DIRECTORY, listFiles, MODULE_DIRECTORY, PHONE_DIRECTORY } from './support/android-paths';
import { findMatches, findSubclasses, kotlinSources, readKotlinModules } from './support/kotlin-modules';
import { readTypeScriptModules } from './support/typescript-modules';

const ROOT_PACKAGE = 'app.pcmousecontrol.platform';
const TOP_LEVEL_DECLARATION = /^(?:const |fun )?(?:class|interface|object|val|fun(?: <[^>]+>)?) (?:\w+\.)?(\w+)/gm;

const kotlinModules = readKotlinModules();

test('TypeScript and Kotlin declare the same modules, events, functions and parameter types', () => {
  expect(kotlinModules.AndroidScheduler).toEqual({
    functions: { startTimer: '(number, number)', cancelTimer: '(number)' },
    events: ['onTimeout'],
  });
  expect(readTypeScriptModules()).toEqual(kotlinModules);
});

test('expo-module.config.json lists every module class', () => {
  const config = JSON.parse(readFileSync(path.join(MODULE_DIRECTORY, 'expo-module.config.json'), 'utf8'));
  expect(config.android.modules.sort()).toEqual(findSubclasses('Module').sort());
});

test('Kotlin emits exactly the events that it declares', () => {
  const emittedNames = kotlinSources.flatMap(({ text }) =>
    findMatches(text, /(?:sendEvent|emit|emitEvent)\(\s*"(\w+)"/g),
  );
  expect(new Set(emittedNames)).toEqual(new Set(Object.values(kotlinModules).flatMap(({ events }) => events)));
});

test('the module of the native video view defines a view', () => {
  const adapterText = listFiles(path.join(PHONE_DIRECTORY, 'src/platform/android'), '.ts')
    .map((filePath) => readFileSync(filePath, 'utf8'))
    .join('');
  const viewModuleNames = kotlinSources
    .filter(({ text }) => /\bView\(\w+::class\)/.test(text))
    .flatMap(({ text }) => findMatches(text, /\bName\("(\w+)"\)/g));
  expect(findMatches(adapterText, /requireNativeView<\w+>\('(\w+)'\)/g)).toEqual(viewModuleNames);
});

test('each Kotlin file is in the directory of its package', () => {
  for (const { filePath, packageName } of kotlinSources) {
    const segments = path.relative(KOTLIN_DIRECTORY, filePath).split(path.sep).slice(0, -1);
    expect(packageName).toBe([ROOT_PACKAGE, ...segments].join('.'));
  }
});

test('every import from the module’s own packages names a public declaration', () => {
  const declaredNames = kotlinSources.flatMap(({ text, packageName }) =>
    findMatches(text, TOP_LEVEL_DECLARATION).map((name) => `${packageName}.${name}`),
  );
  const importedNames = kotlinSources.flatMap(({ text }) => findMatches(text, /^import (app\..+)/gm));
  expect(new Set(importedNames.filter((name) => !declaredNames.includes(name)))).toEqual(
    new Set([`${ROOT_PACKAGE}.R`]),
  );
});

test('the jvm package imports only Java, Kotlin, OkHttp and Okio', () => {
  const importRoots = kotlinSources
    .filter(({ packageName }) => packageName === `${ROOT_PACKAGE}.jvm`)
    .flatMap(({ text }) => findMatches(text, /^import (\w+)/gm));
  expect(new Set(importRoots)).toEqual(new Set(['java', 'javax', 'kotlin', 'okhttp3', 'okio']));
});

test('no Kotlin file writes to a log', () => {
  const loggingSources = kotlinSources.filter(({ text }) => /android\.util\.Log|println|printStackTrace/.test(text));
  expect(loggingSources.map(({ filePath }) => filePath)).toEqual([]);
});
