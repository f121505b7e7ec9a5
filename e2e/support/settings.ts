import { join, resolve } from 'node:path';

import { DIST } from '../../scripts/support/paths';

const BUILD_DIR = resolve(process.env.E2E_BUILD_DIR ?? join(DIST, 'e2e'));

export const SITE_DIR = join(BUILD_DIR, 'site');
export const RESULTS_DIR = join(BUILD_DIR, 'results');

export const PHONE = { width: 390, height: 844 };
export const DESKTOP = { width: 1280, height: 800 };
