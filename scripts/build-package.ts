import { realpathSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { build } from 'esbuild';

import { dependencies } from '../package.json';
import { ensureWebBuild } from './support/current-web-build';
import { DIST, ROOT } from './support/paths';
import { runScript } from './support/run-script';

const BIN_DIR = join(DIST, 'bin');

// The CommonJS libraries in the bundle expect these, and an ES module has neither.
const COMMON_JS_GLOBALS = `import { createRequire as createRequireForBundle } from 'node:module';
const require = createRequireForBundle(import.meta.url);
const __dirname = import.meta.dirname;`;

/** One folder of JavaScript. The root package's dependencies stay outside it, since they have native code. */
async function bundleCommand(): Promise<void> {
  rmSync(BIN_DIR, { recursive: true, force: true });
  await build({
    entryPoints: { truckload: join(ROOT, 'cli/src/main.ts') },
    outdir: BIN_DIR,
    outExtension: { '.js': '.mjs' },
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
    banner: { js: `#!/usr/bin/env node\n${COMMON_JS_GLOBALS}` },
  });
}

/** npm's `prepare` is the only hook that an install from git runs, but it also follows every `npm ci`. */
function isInstallingTheCheckout(): boolean {
  const isInstall = ['ci', 'install'].includes(process.env.npm_command ?? '');
  return isInstall && realpathSync(process.env.npm_config_local_prefix ?? '.') === realpathSync(ROOT);
}

runScript(async () => {
  if (isInstallingTheCheckout()) return;
  await ensureWebBuild();
  await bundleCommand();
});
