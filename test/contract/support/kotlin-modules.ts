import { readFileSync } from 'node:fs';
import { KOTLIN_DIRECTORY, listFiles } from './android-paths';

export interface ModuleSignature {
  /** Such as `async (number, string | null)`, by function name. */
  functions: Record<string, string>;
  events: string[];
}

const TYPESCRIPT_TYPES: Record<string, string> = {
  Boolean: 'boolean',
  ByteArray: 'Uint8Array',
  Double: 'number',
  Float: 'number',
  Int: 'number',
  Long: 'number',
  String: 'string',
};

const FUNCTION_PATTERN = /\b(Async)?Function\("(\w+)"\) \{(?:((?:\s*\w+: [\w<>?]+,?)+)\s*->)?/g;

export function formatSignature(isAsync: boolean, parameterTypes: string[]): string {
  return `${isAsync ? 'async ' : ''}(${parameterTypes.join(', ')})`;
}

function convertType(kotlinType: string): string {
  if (kotlinType.endsWith('?')) return `${convertType(kotlinType.slice(0, -1))} | null`;
  const elementType = /^List<(.+)>$/.exec(kotlinType)?.[1];
  return elementType ? `${convertType(elementType)}[]` : (TYPESCRIPT_TYPES[kotlinType] ?? kotlinType);
}

export function findMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match[1]!);
}

function parseModule(source: string): ModuleSignature {
  const functions = [...source.matchAll(FUNCTION_PATTERN)].map(([, asyncPrefix, name, parameters = '']) => {
    // Expo passes a trailing `Promise` itself.
    const types = findMatches(parameters, /: ([\w<>?]+)/g).filter((type) => type !== 'Promise');
    return [name, formatSignature(asyncPrefix !== undefined, types.map(convertType))];
  });
  const events = findMatches(/\bEvents\((.*)\)/.exec(source)?.[1] ?? '', /"(\w+)"/g);
  return { functions: Object.fromEntries(functions), events: events.sort() };
}

export const kotlinSources = listFiles(KOTLIN_DIRECTORY, '.kt').map((filePath) => {
  const text = readFileSync(filePath, 'utf8');
  return { filePath, text, packageName: /^package (.+)/m.exec(text)![1]! };
});

/** Returns the qualified names of the public top-level classes that extend `superclass`. */
export function findSubclasses(superclass: string): string[] {
  const pattern = new RegExp(`^class (\\w+) : ${superclass}\\(`, 'gm');
  return kotlinSources.flatMap(({ text, packageName }) =>
    findMatches(text, pattern).map((className) => `${packageName}.${className}`),
  );
}

export function readKotlinModules(): Record<string, ModuleSignature> {
  return Object.fromEntries(
    kotlinSources.flatMap(({ text }) =>
      findMatches(text, /\bName\("(\w+)"\)/g).map((name) => [name, parseModule(text)]),
    ),
  );
}
