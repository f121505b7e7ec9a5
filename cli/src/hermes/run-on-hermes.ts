import { transformAsync } from '@babel/core';
import { build } from 'esbuild';
import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';

const require = createRequire(import.meta.url);

const VM_FOLDERS: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin',
  darwin: 'osx-bin',
  win32: 'win64-bin',
};

function hermesPath(): string {
  const folder = VM_FOLDERS[process.platform];
  if (!folder) throw new Error(`hermes-engine-cli has no VM for ${process.platform}.`);
  return join(dirname(require.resolve('hermes-engine-cli/package.json')), folder, 'hermes');
}

async function bundleForHermes(entryFile: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [entryFile],
    inject: [join(import.meta.dirname, 'app-globals.ts')],
    bundle: true,
    format: 'iife',
    target: 'es2020',
    write: false,
  });
  // Hermes 0.12 has no block scope, so without Babel the closures of a loop share one variable.
  const result = await transformAsync(outputFiles[0].text, {
    filename: 'bundle.js',
    babelrc: false,
    configFile: false,
    compact: false,
    sourceType: 'script',
    presets: [
      [
        require.resolve('babel-preset-expo'),
        { unstable_transformProfile: 'hermes-v0', enableBabelRuntime: false },
      ],
    ],
  });
  if (!result?.code) throw new Error(`Babel gave no code for ${entryFile}.`);
  return result.code;
}

/** Runs a TypeScript entry on the Hermes VM and returns what it printed. The entry reads `data` with `hostData`. */
export async function runOnHermes(entryFile: string, data: unknown, vmFlags: string[] = []): Promise<string> {
  const folder = await mkdtemp(join(tmpdir(), 'truckload-hermes-'));
  try {
    const script = join(folder, 'script.js');
    const dataLine = `var HOST_DATA_JSON = ${JSON.stringify(JSON.stringify(data ?? null))};\n`;
    await writeFile(script, dataLine + (await bundleForHermes(entryFile)));
    const { stdout } = await promisify(execFile)(hermesPath(), ['-O', '-w', ...vmFlags, script], {
      maxBuffer: 2 ** 30,
    });
    return stdout;
  } finally {
    await rm(folder, { recursive: true });
  }
}
