import { readdirSync } from 'node:fs';
import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../../..');
export const PHONE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'phone');
export const MODULE_DIRECTORY = path.join(PHONE_DIRECTORY, 'modules/android-platform');
export const MODULE_MAIN_DIRECTORY = path.join(MODULE_DIRECTORY, 'android/src/main');
export const KOTLIN_DIRECTORY = path.join(MODULE_MAIN_DIRECTORY, 'java/app/pcmousecontrol/platform');

export function listFiles(directory: string, extension: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith(extension))
    .map((fileName) => path.join(directory, fileName));
}
