import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, renameSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { KOTLIN_DIRECTORY, REPOSITORY_DIRECTORY } from '../../../contract/support/android-paths';

const TOOLS_DIRECTORY = path.join(os.homedir(), '.cache', 'pc-mouse-control', 'tools');
const LIBRARY_JARS = ['/usr/share/java/okhttp.jar', '/usr/share/java/okio.jar'];

/** The Kotlin version of React Native's Gradle build. */
const KOTLIN_VERSION = '2.1';

export const TOOL_TIMEOUT_MS = 300_000;

export function getToolPath(name: string): string {
  return path.join(TOOLS_DIRECTORY, 'bin', name);
}

/** Runs a tool in the repository's root. Rejects with its output on a non-zero exit code. */
export async function runTool(name: string, toolArguments: string[]): Promise<void> {
  const environment = {
    ...process.env,
    CONDA_PREFIX: TOOLS_DIRECTORY,
    JAVA_HOME: path.join(TOOLS_DIRECTORY, 'lib', 'jvm'),
    PATH: `${getToolPath('')}${path.delimiter}${process.env.PATH}`,
  };
  await promisify(execFile)(getToolPath(name), toolArguments, { cwd: REPOSITORY_DIRECTORY, env: environment }).catch(
    (error) => Promise.reject(new Error(`${error.message}\n${error.stdout}`)),
  );
}

/** Compiles the `jvm` package and the bridge, unless these sources were compiled before, and returns the class path. */
export async function compileJvmPackage(): Promise<string> {
  const packageDirectory = path.join(KOTLIN_DIRECTORY, 'jvm');
  const sourcePaths = readdirSync(packageDirectory).map((fileName) => path.join(packageDirectory, fileName));
  sourcePaths.push(path.join(__dirname, 'JvmBridge.kt'));
  const hash = createHash('sha256');
  for (const sourcePath of sourcePaths) hash.update(readFileSync(sourcePath));
  const jarPath = path.join(__dirname, 'dist', `${hash.digest('hex')}.jar`);

  if (!existsSync(jarPath)) {
    const temporaryPath = `${jarPath}.${process.pid}.jar`;
    await runTool('kotlinc', [
      ...sourcePaths,
      ...['-Werror', '-language-version', KOTLIN_VERSION, '-api-version', KOTLIN_VERSION],
      ...['-classpath', LIBRARY_JARS.join(path.delimiter), '-include-runtime', '-d', temporaryPath],
    ]);
    renameSync(temporaryPath, jarPath);
  }
  return [jarPath, ...LIBRARY_JARS].join(path.delimiter);
}
