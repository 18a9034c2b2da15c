import { build } from 'esbuild';
import { readdirSync } from 'node:fs';
import path from 'node:path';

const COMPANION_DIRECTORY = path.resolve(__dirname, '..');

/** Worker threads and child processes: `src/a/b.worker.ts` becomes `b.worker.mjs`, beside `main.mjs`. */
function findSecondaryEntryPoints(): string[] {
  const sourceDirectory = path.join(COMPANION_DIRECTORY, 'src');
  return readdirSync(sourceDirectory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => /\.(worker|process)\.ts$/.test(fileName))
    .map((fileName) => path.join(sourceDirectory, fileName));
}

/** Bundles Node programs. `outputDirectory` must be inside the checkout, where koffi and node-av resolve. */
export async function bundleNodePrograms(entryPoints: string[], outputDirectory: string): Promise<void> {
  await build({
    entryPoints,
    outdir: outputDirectory,
    entryNames: '[name]',
    outExtension: { '.js': '.mjs' },
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: ['koffi', 'node-av'],
    // The bundled CommonJS dependencies call `require` for Node's built-in modules.
    banner: { js: "const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);" },
  });
}

export async function buildCompanion(outputDirectory: string): Promise<void> {
  await bundleNodePrograms(
    [path.join(COMPANION_DIRECTORY, 'src/main.ts'), ...findSecondaryEntryPoints()],
    outputDirectory,
  );
}
