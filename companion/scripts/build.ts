import path from 'node:path';
import { buildCompanion, COMPANION_DIRECTORY } from './build-companion';

// "Start when I sign in" launches `dist/app/main.mjs`, so that path must not change.
const isDevBuild = process.argv.includes('--dev');
void buildCompanion(path.join(COMPANION_DIRECTORY, 'dist', isDevBuild ? 'dev' : 'app'), isDevBuild ? 'dev' : 'src');
