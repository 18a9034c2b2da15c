import { build, type BuildOptions } from 'esbuild';
import { readdirSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { replaceFile } from '../src/storage/replace-file';

export const COMPANION_DIRECTORY = path.resolve(__dirname, '..');

/** Worker threads and child processes: `src/a/b.worker.ts` becomes `b.worker.mjs`, beside `main.mjs`. */
function findSecondaryEntryPoints(directoryName: 'src' | 'dev'): string[] {
  const sourceDirectory = path.join(COMPANION_DIRECTORY, directoryName);
  return readdirSync(sourceDirectory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => /\.(worker|process)\.ts$/.test(fileName))
    .map((fileName) => path.join(sourceDirectory, fileName));
}

/** Replaces each file atomically, because a running companion may load from `outputDirectory` meanwhile. */
async function writeBundle(options: BuildOptions, outputDirectory: string): Promise<void> {
  const { outputFiles } = await build({
    ...options,
    outdir: outputDirectory,
    bundle: true,
    format: 'esm',
    write: false,
  });
  await mkdir(outputDirectory, { recursive: true });
  for (const file of outputFiles) replaceFile(file.path, file.text, { fsync: false });
}

/** Bundles Node programs. `outputDirectory` must be inside the checkout, where koffi and node-av resolve. */
export function bundleNodePrograms(entryPoints: string[], outputDirectory: string): Promise<void> {
  const options: BuildOptions = {
    entryPoints,
    entryNames: '[name]',
    outExtension: { '.js': '.mjs' },
    splitting: true,
    platform: 'node',
    target: 'node20',
    external: ['koffi', 'node-av'],
    // The bundled CommonJS dependencies use `__filename`, and call `require` for Node's built-in modules.
    define: { __filename: 'import.meta.filename' },
    banner: { js: "const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);" },
  };
  return writeBundle(options, outputDirectory);
}

function bundleWindow(outputDirectory: string): Promise<void> {
  const entryPoints = ['main.tsx', 'index.html'].map((fileName) => path.join(COMPANION_DIRECTORY, 'ui', fileName));
  const options: BuildOptions = {
    entryPoints,
    loader: { '.html': 'copy', '.svg': 'file' },
    jsx: 'automatic',
    minify: true,
    target: 'es2022',
  };
  return writeBundle(options, path.join(outputDirectory, 'ui'));
}

/** Builds `main.mjs`, its workers and its window. The dev variant's `main.mjs` is `dev/main.ts`. */
export async function buildCompanion(outputDirectory: string, variant: 'src' | 'dev' = 'src'): Promise<void> {
  const entryPoints = [
    path.join(COMPANION_DIRECTORY, variant, 'main.ts'),
    ...findSecondaryEntryPoints('src'),
    ...(variant === 'dev' ? findSecondaryEntryPoints('dev') : []),
  ];
  await Promise.all([bundleNodePrograms(entryPoints, outputDirectory), bundleWindow(outputDirectory)]);
}
