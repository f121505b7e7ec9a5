import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { runExpo } from './expo';
import { FRONTEND, ROOT } from './paths';

const CONFIGURATION = ['app.config.ts', 'package.json', 'assets', 'plugins'];

/** Generates both native projects in a scratch folder, from the template inside the `expo` package. */
export async function withNativeProjects(check: (app: string) => Promise<void>): Promise<void> {
  const scratch = mkdtempSync(join(tmpdir(), 'truckload-prebuild-'));
  const app = join(scratch, 'frontend');
  try {
    cpSync(join(ROOT, 'package.json'), join(scratch, 'package.json'));
    symlinkSync(join(ROOT, 'node_modules'), join(scratch, 'node_modules'));
    for (const name of CONFIGURATION) cpSync(join(FRONTEND, name), join(app, name), { recursive: true });
    await runExpo(['prebuild', app, '--no-install'], { EXPO_OFFLINE: '1', CI: '1' });
    await check(app);
  } finally {
    rmSync(scratch, { recursive: true });
  }
}

function autolinking<Answer>(command: string): Answer {
  const args = [require.resolve('expo/bin/autolinking'), command, '--platform', 'android', '--json'];
  return JSON.parse(execFileSync(process.execPath, args, { cwd: FRONTEND, encoding: 'utf8' }));
}

/** The manifests of the linked libraries, which Gradle merges into the app's. */
export function libraryManifests(): string[] {
  type Project = { sourceDir: string };
  const { modules } = autolinking<{ modules: { projects: Project[] }[] }>('resolve');
  const { dependencies } = autolinking<{ dependencies: Record<string, { platforms: { android: Project } }> }>(
    'react-native-config',
  );
  return [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ]
    .map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path));
}
