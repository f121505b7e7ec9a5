import { join, resolve } from 'node:path';

export const ROOT = resolve(__dirname, '../..');
export const FRONTEND = join(ROOT, 'frontend');
export const DIST = join(ROOT, 'dist');
export const WEB_DIR = join(DIST, 'web');
