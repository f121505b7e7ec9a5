import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { DIST, ROOT, WEB_DIR } from './paths';

const STAMP_FILE = join(DIST, 'web.stamp');
const SOURCES = ['package.json', 'package-lock.json', 'core/src', 'frontend', 'scripts/support'];
const NOT_SOURCES = new Set(['node_modules', '.expo', 'expo-env.d.ts', 'ios', 'android']);

function filesUnder(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter((name) => !NOT_SOURCES.has(name))
    .flatMap((name) => filesUnder(join(path, name)));
}

function stampOfSources(): string {
  const hash = createHash('sha256').update(process.env.EXPO_PUBLIC_API_URL ?? '');
  for (const file of SOURCES.flatMap((source) => filesUnder(join(ROOT, source)))) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** Builds the web app that `truckload serve` serves, unless it was built from today's sources. */
export async function ensureWebBuild(): Promise<void> {
  const stamp = stampOfSources();
  if (existsSync(WEB_DIR) && existsSync(STAMP_FILE) && readFileSync(STAMP_FILE, 'utf8') === stamp) return;
  rmSync(STAMP_FILE, { force: true });
  // The build tools take a second to load, which an unchanged app need not wait for.
  const { buildWeb } = await import('./web-build');
  await buildWeb(WEB_DIR);
  writeFileSync(STAMP_FILE, stamp);
}
